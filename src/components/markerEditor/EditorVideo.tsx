import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { useGoBack } from '@/hooks/useGoBack';

import { EditorButtons } from './EditorButtons';
import { useEditorContext } from './EditorContext';
import { GuideLineButton } from './GuideLineButton';
import { GuideLineOverlay } from './GuideLineOverlay';
import { MarkerBadge } from './MarkerBadge';
import { useVideoZoom } from '../player/useVideoZoom';
import { VideoToolButton } from '../player/VideoToolButton';
import { ZoomableVideo } from '../player/ZoomableVideo';
import { ZoomButton } from '../player/ZoomButton';

type EditorVideoProps = {
  /** Adds the header's buttons, for a layout without a header. */
  hasNavigationButtons: boolean;
  /** Further VideoToolButtons. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
};

export function EditorVideo({
  hasNavigationButtons,
  children,
  style,
}: EditorVideoProps): ReactNode {
  const { video, player } = useEditorContext();
  const isReady = useTransportState(player, (state) => state.status === 'ready');
  const videoZoom = useVideoZoom(video.width / video.height);
  const goBack = useGoBack();

  return (
    <ZoomableVideo player={player} videoZoom={videoZoom} testID="editor-video" style={style}>
      <View style={styles.toolbar}>
        {hasNavigationButtons && (
          <VideoToolButton icon="chevron-back" label="Back" testID="back" onPress={goBack} />
        )}
        <View style={styles.badgeContainer}>
          <MarkerBadge />
        </View>
        {isReady && <GuideLineButton videoZoom={videoZoom} />}
        {isReady && <ZoomButton videoZoom={videoZoom} />}
        {children}
        {hasNavigationButtons && <EditorButtons isOverVideo />}
      </View>
      {/* Above the toolbar, so that a handle dropped on a button can be dragged off it. */}
      {isReady && video.guideLine && (
        <GuideLineOverlay videoId={video.id} guideLine={video.guideLine} videoZoom={videoZoom} />
      )}
    </ZoomableVideo>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: 2, pointerEvents: 'box-none' },
  badgeContainer: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});

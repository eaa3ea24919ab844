import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { EditorHeader } from './EditorHeader';
import { EditorVideo } from './EditorVideo';
import { LandscapeControls } from './LandscapeControls';
import { PortraitControls } from './PortraitControls';
import { StartRequestNotice } from './StartRequestNotice';
import { PlaybackBar } from '../player/PlaybackBar';
import { VideoToolButton } from '../player/VideoToolButton';
import { Screen } from '../ui/Screen';

const COMPACT_VIDEO_ASPECT_RATIO = 16 / 9;

/** The video has the same position in the tree in every layout, so a rotation does not remount it. */
export const EditorLayout = memo(function EditorLayout({
  isStartRequested,
}: {
  isStartRequested: boolean;
}): ReactNode {
  const { video, player, ticks } = useEditorContext();
  const isLandscape = useIsLandscape();
  const { width } = useWindowDimensions();
  const [isVideoExpanded, setIsVideoExpanded] = useState(
    video.height > video.width || isStartRequested,
  );
  const compactVideoStyle = { height: width / COMPACT_VIDEO_ASPECT_RATIO, flexShrink: 1 };

  return (
    <Screen style={styles.screen}>
      <View style={styles.mainColumn}>
        {!isLandscape && <EditorHeader />}
        <EditorVideo
          hasNavigationButtons={isLandscape}
          style={isLandscape || isVideoExpanded ? styles.expandedVideo : compactVideoStyle}
        >
          {!isLandscape && (
            <VideoToolButton
              icon={isVideoExpanded ? 'contract' : 'expand'}
              label={isVideoExpanded ? 'Shrink video' : 'Enlarge video'}
              onPress={() => setIsVideoExpanded(!isVideoExpanded)}
            />
          )}
        </EditorVideo>
        {isStartRequested && <StartRequestNotice />}
        {isLandscape ? (
          <View style={styles.playbackBar}>
            <PlaybackBar transport={player} ticks={ticks} />
          </View>
        ) : (
          <PortraitControls
            areResultsCollapsed={isVideoExpanded}
            onExpandResults={() => setIsVideoExpanded(false)}
          />
        )}
      </View>
      {isLandscape && <LandscapeControls />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  screen: { flexDirection: 'row' },
  mainColumn: { flex: 1 },
  expandedVideo: { flex: 1 },
  playbackBar: { padding: spacing.sm, paddingRight: 0 },
});

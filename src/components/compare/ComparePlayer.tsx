import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createMarkerTicks } from '@/components/markerEditor/createMarkerTicks';
import { useTransportState } from '@/components/player/useTransportState';
import { type CompareClip, getFrameElapsedMs } from '@/domain/compare/compareClip';
import { formatTime } from '@/domain/format/formatTime';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors, radii, spacing } from '@/theme';

import { FrameButton } from '../player/FrameButton';
import type { FramePlayer } from '../player/FramePlayer';
import { PlaybackBar } from '../player/PlaybackBar';
import { useVideoZoom } from '../player/useVideoZoom';
import { ZoomableVideo } from '../player/ZoomableVideo';
import { ZoomButton } from '../player/ZoomButton';
import { AppText } from '../ui/AppText';

type ClipProps = { clip: CompareClip; player: FramePlayer };

function ElapsedTime({ clip, player }: ClipProps): ReactNode {
  const frameIndex = useTransportState(player, (state) => state.frameIndex);
  return (
    <AppText variant="time" testID="elapsed-time">
      {formatTime(getFrameElapsedMs(clip, frameIndex))}
    </AppText>
  );
}

export function ComparePlayer({
  clip,
  player,
  sideName,
  hasControls,
}: ClipProps & { sideName: string; hasControls: boolean }): ReactNode {
  const { video, markers } = clip;
  const videoZoom = useVideoZoom(video.width / video.height);
  const isLandscape = useIsLandscape();
  const [width, setWidth] = useState(0);
  const ticks = useMemo(() => createMarkerTicks(markers), [markers]);

  return (
    <View
      testID={`compare-player-${sideName}`}
      style={isLandscape ? styles.sideBySide : styles.shrinkable}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ZoomableVideo
        player={player}
        videoZoom={videoZoom}
        style={[styles.shrinkable, { height: (width * video.height) / video.width }]}
      >
        <View style={styles.toolbar}>
          <View style={[styles.badge, styles.title]}>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
            >{`${sideName} · ${video.title}`}</AppText>
          </View>
          <ZoomButton videoZoom={videoZoom} />
        </View>
        <View style={[styles.badge, styles.time]}>
          <ElapsedTime clip={clip} player={player} />
        </View>
      </ZoomableVideo>
      {hasControls && (
        <View style={styles.controls}>
          <View style={styles.fill}>
            <PlaybackBar transport={player} ticks={ticks} />
          </View>
          <FrameButton transport={player} direction="back" style={styles.frameButton} />
          <FrameButton transport={player} direction="forward" style={styles.frameButton} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  sideBySide: { flex: 1, justifyContent: 'center' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 2,
    paddingLeft: spacing.sm,
    pointerEvents: 'box-none',
  },
  badge: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  time: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  controls: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  frameButton: { minWidth: 48, height: 44 },
});

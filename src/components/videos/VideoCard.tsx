import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '@/domain/format/formatDate';
import { formatCount } from '@/domain/format/formatQuantity';
import { formatTime } from '@/domain/format/formatTime';
import { getFilmedFps } from '@/domain/video/frameRate';
import type { VideoSummary } from '@/domain/video/types';
import { colors, sizes, spacing, textVariants } from '@/theme';

import { VideoThumbnail } from './VideoThumbnail';
import { BackupBadge } from '../backup/BackupBadge';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const CARD_PADDING = 10;

type VideoCardProps = {
  video: VideoSummary;
  onPress(video: VideoSummary): void;
  /** Adds a menu button, and a long press that does the same. */
  onOpenMenu?(video: VideoSummary): void;
  isSelected?: boolean;
  /** Replaces the backup badge. */
  badge?: ReactNode;
};

function formatDetails(video: VideoSummary): string {
  const details = `${formatTimeOfDay(video.createdAt)} · ${getFilmedFps(video)} fps`;
  return video.soloSessionId === null ? details : `${details} · Solo`;
}

function describeResult({ winningTimeMs, hasStart }: VideoSummary): string {
  if (winningTimeMs !== null) return formatTime(winningTimeMs);
  return hasStart ? 'Add a finish' : 'Set the start';
}

export const VideoCard = memo(function VideoCard({
  video,
  onPress,
  onOpenMenu,
  isSelected,
  badge = <BackupBadge video={video} />,
}: VideoCardProps): ReactNode {
  const [badgeWidth, setBadgeWidth] = useState(0);
  const isTimed = video.winningTimeMs !== null;
  const details = formatDetails(video);
  const result = describeResult(video);
  const marks = video.markerCount === 0 ? 'No marks' : formatCount(video.markerCount, 'mark');

  // A screen reader cannot reach a button inside another, so the controls are siblings of the card.
  return (
    <View>
      <TouchableCard
        aria-label={`${video.title}, ${details}, ${result}, ${marks}`}
        aria-selected={isSelected}
        testID="video-card"
        style={[styles.card, isSelected && styles.selected]}
        onPress={() => onPress(video)}
        onLongPress={onOpenMenu && (() => onOpenMenu(video))}
      >
        <VideoThumbnail video={video} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1} style={{ marginRight: badgeWidth }}>
            {video.title}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
            {details}
          </AppText>
          <View style={[styles.resultRow, onOpenMenu && styles.resultRowWithMenu]}>
            <AppText
              variant={isTimed ? 'timeLarge' : 'labelStrong'}
              color={isTimed ? 'onSurface' : 'accentText'}
            >
              {result}
            </AppText>
            <AppText variant="caption" color="onSurfaceMuted">
              {marks}
            </AppText>
          </View>
        </View>
      </TouchableCard>
      <View
        style={styles.badge}
        onLayout={(event) => setBadgeWidth(event.nativeEvent.layout.width)}
      >
        {badge}
      </View>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${video.title}`}
          color="onSurfaceMuted"
          testID="video-options"
          style={styles.menuButton}
          onPress={() => onOpenMenu(video)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: CARD_PADDING },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  thumbnail: { width: '36%', maxWidth: 124, minHeight: 86 },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  resultRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: textVariants.timeLarge.lineHeight,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: spacing.xs,
  },
  resultRowWithMenu: { marginRight: spacing.xl },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: CARD_PADDING,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    pointerEvents: 'box-none',
  },
  menuButton: { position: 'absolute', right: 0, bottom: spacing.sm },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { formatDuration } from '@/domain/format/formatTime';
import type { Video } from '@/domain/video/types';
import { useServices } from '@/hooks/useServices';
import { colors, radii, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type VideoThumbnailProps = {
  video: Pick<Video, 'thumbnailPath' | 'durationMs'>;
  hasDuration?: boolean;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
};

/** The icon shows through while the image is absent, or if its file is missing. */
export function VideoThumbnail({
  video: { thumbnailPath, durationMs },
  hasDuration = true,
  style,
}: VideoThumbnailProps): ReactNode {
  const { files } = useServices();
  const roundedDurationMs = Math.max(1, Math.round(durationMs / 1000)) * 1000;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="film-outline" size={24} color="onSurfaceMuted" />
      {thumbnailPath !== null && (
        <Image
          source={{ uri: files.getUri(thumbnailPath) }}
          recyclingKey={thumbnailPath}
          // A disk cache would keep a copy of the image after its video is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasDuration && (
        <View style={styles.duration}>
          <AppText variant="captionStrong">{formatDuration(roundedDurationMs)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceControl,
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useVideoList } from '@/components/videos/useVideoList';
import { colors, sizes } from '@/theme';

import { Touchable } from '../ui/Touchable';
import { VideoThumbnail } from '../videos/VideoThumbnail';

export function LatestVideoButton(): ReactNode {
  const latestVideo = useVideoList().data?.at(0);
  if (!latestVideo) return null;
  return (
    <Touchable
      aria-label={`Open latest video, ${latestVideo.title}`}
      testID="latest-video"
      onPress={() => router.navigate(`/video/${latestVideo.id}`)}
    >
      <VideoThumbnail video={latestVideo} hasDuration={false} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 1.5,
    borderColor: colors.onSurface,
  },
});

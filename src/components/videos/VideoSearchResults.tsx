import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { searchVideos } from '@/domain/video/searchVideos';
import type { VideoSummary } from '@/domain/video/types';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { sizes } from '@/theme';

import { useVideoActions } from './useVideoActions';
import { VideoCard } from './VideoCard';
import { VideoList } from './VideoList';
import { StateMessage } from '../ui/StateMessage';

type VideoSearchResultsProps = {
  videos: readonly VideoSummary[];
  /** An empty query matches every video. */
  query: string;
};

function openVideo(video: VideoSummary): void {
  Keyboard.dismiss();
  router.navigate(`/video/${video.id}`);
}

export function VideoSearchResults({ videos, query }: VideoSearchResultsProps): ReactNode {
  const { contentInset } = useTabBarLayout();
  const { showVideoMenu } = useVideoActions();
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchVideos(videos, deferredQuery), [videos, deferredQuery]);

  if (matches.length === 0) {
    return (
      <StateMessage
        icon="search"
        title="No matches"
        message="Try part of a video’s name, or an athlete’s name."
        style={styles.aboveKeyboard}
      />
    );
  }
  return (
    <VideoList
      // A different set of matches remounts the list, so that it starts at the top.
      key={deferredQuery === '' ? 'all' : matches.length}
      videos={matches}
      bottomInset={contentInset + sizes.floatingButton}
      renderVideo={(video) => (
        <VideoCard video={video} onPress={openVideo} onOpenMenu={showVideoMenu} />
      )}
    />
  );
}

const styles = StyleSheet.create({ aboveKeyboard: { justifyContent: 'flex-start' } });

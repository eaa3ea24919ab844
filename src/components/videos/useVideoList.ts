import { useIsFocused } from 'expo-router';

import type { VideoSummary } from '@/domain/video/types';
import { useListVideosQuery } from '@/store/videos/videosApi';

type VideoListQuery = { data?: VideoSummary[]; error?: unknown; refetch(): unknown };

/**
 * Subscribes to the video list while the screen is focused, and keeps the last result otherwise.
 * A screen stays mounted under the editor, where each new marker would reload the whole list.
 */
export function useVideoList(): VideoListQuery {
  return useListVideosQuery(undefined, { skip: !useIsFocused() });
}

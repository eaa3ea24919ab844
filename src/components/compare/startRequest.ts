import { router } from 'expo-router';

import { START_REQUIRED_MESSAGE } from '@/domain/timing/markers';
import type { Video } from '@/domain/video/types';

export function describeMissingStart(video: Video): { title: string; message: string } {
  return {
    title: START_REQUIRED_MESSAGE,
    message: `Compare lines both videos up at their start, and “${video.title}” has none yet.`,
  };
}

/** Opens the Marker Editor, which offers the way back once the start is set. */
export function openStartEditor(video: Video): void {
  router.navigate(`/video/${video.id}?intent=set-start`);
}

import type { AppThunk } from '@/store/types';
import { saveThumbnail } from '@/store/videos/saveThumbnail';

import { addSampleVideo } from './addSampleVideo';
import { duplicateVideo } from './duplicateVideo';
import { SOLO_SPRINT } from './loadSampleVideos';

const VIDEO_COUNT = 1000;

export function loadLargeLibrary(): AppThunk {
  return async (dispatch) => {
    const video = await dispatch(addSampleVideo({ ...SOLO_SPRINT, title: 'Sprint' }));
    // The copies need the thumbnail, for which saveClip does not wait.
    await dispatch(saveThumbnail(video));
    await dispatch(duplicateVideo(video.id, VIDEO_COUNT - 1));
  };
}

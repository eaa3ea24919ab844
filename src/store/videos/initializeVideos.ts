import { listVideosWithoutThumbnail } from '@/database/videoRepository';
import { TEMPORARY_DIRECTORY } from '@/domain/video/clipPaths';
import type { StoredFile } from '@/services/FileStorage';

import type { AppThunk } from '../types';
import { completeFileDeletions } from './deleteVideo';
import { emptyDirectory } from './emptyDirectory';
import { adoptOrphanedClip, listOrphanedClips } from './orphanedClips';
import { saveThumbnail } from './saveThumbnail';

/** Processes one file at a time, because each parse or decode holds a lot of memory. */
function repairLibrary(orphanedClips: StoredFile[]): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const videosWithoutThumbnail = await database.read(listVideosWithoutThumbnail);
    for (const clip of orphanedClips) {
      await dispatch(adoptOrphanedClip(clip)).catch(() => undefined);
    }
    for (const video of videosWithoutThumbnail) {
      await dispatch(saveThumbnail(video));
    }
  };
}

/**
 * Completes the file operations that a crash or a failure interrupted. Errors are ignored, because
 * a failed step leaves its input in place for the next launch.
 */
export function initializeVideos(): AppThunk {
  return async (dispatch, _getState, context) => {
    const { files, thumbnails, videoPicker } = context.services;
    // These steps end before the UI starts, so they never see a new import's or recording's file.
    await Promise.allSettled([
      completeFileDeletions(context),
      emptyDirectory(files, TEMPORARY_DIRECTORY),
      thumbnails.clearCache(),
      videoPicker.clearCache(),
    ]);
    const orphanedClips = await listOrphanedClips(context).catch(() => []);
    dispatch(repairLibrary(orphanedClips)).catch(() => undefined);
  };
}

import { setThumbnailPath } from '@/database/videoRepository';
import { getThumbnailFilePath } from '@/domain/video/clipPaths';
import type { Video } from '@/domain/video/types';

import type { AppThunk } from '../types';
import { getVideoTags, videosApi } from './videosApi';

/** Stores the clip's middle frame as its thumbnail. Never rejects. */
export function saveThumbnail({ id: videoId, localUri, durationMs }: Video): AppThunk {
  return async (dispatch, _getState, { services: { files, thumbnails }, database }) => {
    const path = getThumbnailFilePath(videoId);
    try {
      const imageUri = await thumbnails.createThumbnail(files.getUri(localUri), durationMs / 2);
      await files.moveFromUri(imageUri, path);
      const videoExists = await database.write((session) =>
        setThumbnailPath(session, videoId, path),
      );
      if (videoExists) dispatch(videosApi.util.invalidateTags(getVideoTags(videoId)));
      else await files.deleteFile(path);
    } catch {
      // thumbnailPath stays null, so the next launch retries.
    }
  };
}

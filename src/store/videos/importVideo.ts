import { getClipFilePath, getTemporaryFilePath } from '@/domain/video/clipPaths';
import { assertUnedited, chooseCreatedAt } from '@/domain/video/importRules';
import type { Video } from '@/domain/video/types';
import { findTitleInFileName } from '@/domain/video/videoTitles';
import type { PickedVideo } from '@/services/VideoPicker';

import type { AppThunk } from '../types';
import { readClipFile } from './readClipFile';
import { saveClip } from './saveClip';

/** Validates a picked file and adds it to the library. A failure leaves no row and no file. */
export function importVideo(
  picked: PickedVideo,
  onProgress?: (progress: number) => void,
): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, { services }) => {
    const { clock, crypto, files } = services;
    const videoId = crypto.createUuid();
    let currentPath = getTemporaryFilePath(videoId);
    try {
      await files.moveFromUri(picked.uri, currentPath);
      const clipFile = await readClipFile(services, currentPath, onProgress);
      const { metadata } = clipFile;
      assertUnedited(metadata.fileDurationMs, picked.playerDurationMs);

      const path = getClipFilePath(videoId, metadata.extension);
      await files.moveFile(currentPath, path);
      currentPath = path;

      const title = findTitleInFileName(picked.fileName) ?? undefined;
      const filmedAt = picked.filmedAt ?? metadata.filmedAt;
      const createdAt = chooseCreatedAt(filmedAt, clock.getWallTimeMs());
      return await dispatch(saveClip({ videoId, path, clipFile, title, createdAt }));
    } catch (error) {
      await files.deleteFile(currentPath);
      throw error;
    }
  };
}

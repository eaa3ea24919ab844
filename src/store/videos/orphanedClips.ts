import { listFileDeletions } from '@/database/fileDeletionRepository';
import { linkAdoptedSoloClip } from '@/database/soloSessionRepository';
import { listClipPaths } from '@/database/videoRepository';
import { CLIP_DIRECTORY, findVideoIdInPath, getDamagedFilePath } from '@/domain/video/clipPaths';
import { InvalidClipError } from '@/domain/video/InvalidClipError';
import { RECOVERED_VIDEO_TITLE } from '@/domain/video/videoTitles';
import type { StoredFile } from '@/services/FileStorage';

import type { AppThunk, StoreContext } from '../types';
import { saveClip } from './saveClip';
import { videosApi } from './videosApi';

/** Lists the clip files that belong to no video and are not queued for deletion. */
export async function listOrphanedClips({
  services,
  database,
}: StoreContext): Promise<StoredFile[]> {
  const knownPaths = await database.read(
    async (session) =>
      new Set([...(await listClipPaths(session)), ...(await listFileDeletions(session))]),
  );
  const clipFiles = await services.files.listFiles(CLIP_DIRECTORY);
  return clipFiles.filter(({ path }) => !knownPaths.has(path));
}

/** Adds a playable file to the library, deletes an empty one and quarantines any other. */
export function adoptOrphanedClip({ path, modifiedAt }: StoredFile): AppThunk {
  return async (dispatch, _getState, { services: { crypto, files } }) => {
    const videoId = findVideoIdInPath(path) ?? crypto.createUuid();
    try {
      await dispatch(
        saveClip({
          videoId,
          path,
          title: RECOVERED_VIDEO_TITLE,
          createdAt: modifiedAt,
          writeRelatedRows: (session) => linkAdoptedSoloClip(session, videoId),
        }),
      );
    } catch (error) {
      if (!(error instanceof InvalidClipError)) throw error;
      if (error.reason === 'empty') return files.deleteFile(path);
      await files.moveFile(path, getDamagedFilePath(path));
      dispatch(videosApi.util.invalidateTags(['VideoList']));
    }
  };
}

import { applyRemoteBackup } from '@/database/backup/applyRemoteBackup';
import { hasEditsSinceUpload, markClipStored } from '@/database/backup/uploadRepository';
import type { Session } from '@/database/Database';
import { findVideo } from '@/database/videoRepository';
import type { RemoteBackup } from '@/domain/backup/types';
import { getClipFilePath, getDownloadFilePath } from '@/domain/video/clipPaths';
import { InvalidClipError } from '@/domain/video/InvalidClipError';
import type { Video } from '@/domain/video/types';

import type { AppThunk } from '../types';
import { readClipFile } from '../videos/readClipFile';
import { saveClip } from '../videos/saveClip';
import { saveThumbnail } from '../videos/saveThumbnail';
import { videosApi } from '../videos/videosApi';

/** Applies `backup` to the video's row, unless that has newer edits. Resolves to null without a row. */
async function updateExistingVideo(session: Session, backup: RemoteBackup): Promise<Video | null> {
  const video = await findVideo(session, backup.videoId);
  if (!video) return null;
  if (await hasEditsSinceUpload(session, video)) await markClipStored(session, video.id, video.id);
  else await applyRemoteBackup(session, backup);
  return video;
}

function insertRestoredVideo(backup: RemoteBackup): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, { services }) => {
    const { videoId, metadata } = backup;
    const downloadPath = getDownloadFilePath(videoId);
    const clipFile = await readClipFile(services, downloadPath).catch(async (error: unknown) => {
      // A retry then downloads the file again.
      if (error instanceof InvalidClipError) await services.files.deleteFile(downloadPath);
      throw error;
    });
    return dispatch(
      saveClip({
        videoId,
        path: getClipFilePath(videoId, clipFile.metadata.extension),
        clipFile,
        createdAt: metadata?.createdAt,
        writeRelatedRows: (session) => applyRemoteBackup(session, backup),
      }),
    );
  };
}

/**
 * Adds a complete download to the library. The rows are written before the file moves: in the other
 * order, a launch after a crash would adopt the clip without its markers and back that state up.
 */
export function saveDownloadedClip(backup: RemoteBackup): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const video =
      (await database.write((session) => updateExistingVideo(session, backup))) ??
      (await dispatch(insertRestoredVideo(backup)));
    await services.files.moveFile(getDownloadFilePath(video.id), video.localUri);
    dispatch(videosApi.util.invalidateTags([{ type: 'Markers', id: video.id }]));
    void dispatch(saveThumbnail(video));
  };
}

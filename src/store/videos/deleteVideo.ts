import { removeDownload } from '@/database/backup/downloadRepository';
import { enqueueRemoteDeletion } from '@/database/backup/remoteDeletionRepository';
import {
  enqueueFileDeletions,
  listFileDeletions,
  removeFileDeletion,
} from '@/database/fileDeletionRepository';
import { deleteVideoRow, findVideo } from '@/database/videoRepository';
import { getDownloadFilePath, getThumbnailFilePath } from '@/domain/video/clipPaths';

import type { StoreContext } from '../types';

/** Deletes the queued files. A deletion that fails stays queued for the next call. */
export async function completeFileDeletions({ services, database }: StoreContext): Promise<void> {
  const paths = await database.read(listFileDeletions);
  await Promise.allSettled(
    paths.map(async (path) => {
      await services.files.deleteFile(path);
      await database.write((session) => removeFileDeletion(session, path));
    }),
  );
}

/** Deletes the video with its markers, files and remote copy. Succeeds if it does not exist. */
export async function deleteVideo(videoId: string, context: StoreContext): Promise<void> {
  await context.database.write(async (session) => {
    const video = await findVideo(session, videoId);
    if (!video) return;
    await enqueueFileDeletions(session, [
      video.localUri,
      getThumbnailFilePath(videoId),
      getDownloadFilePath(videoId),
    ]);
    if (video.backupState !== 'none') await enqueueRemoteDeletion(session, videoId);
    await removeDownload(session, videoId);
    await deleteVideoRow(session, videoId);
  });
  await completeFileDeletions(context);
}

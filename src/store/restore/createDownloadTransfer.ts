import { hasErrorCode } from '@/api/ApiError';
import { hasDownload, updateDownload } from '@/database/backup/downloadRepository';
import { calculateShortfallBytes } from '@/domain/backup/restore';
import { TransferError } from '@/domain/backup/transfer';
import type { RemoteBackup } from '@/domain/backup/types';
import { getDownloadFilePath } from '@/domain/video/clipPaths';

import { hasLocalClip } from './hasLocalClip';
import { saveDownloadedClip } from './saveDownloadedClip';
import { selectDownloadPauseReason } from '../backup/pauseReasons';
import type { QueueContext } from '../backup/QueueContext';
import type { RunChunkLoop, Transfer } from '../backup/Transfer';

/** Appends one chunk to the partial file, provided that the rest of the clip fits on the phone. */
async function downloadChunk(
  { client, database, services: { files } }: QueueContext,
  { videoId, sizeBytes }: RemoteBackup,
  offset: number,
  endOffset: number,
): Promise<number> {
  const shortfallBytes = calculateShortfallBytes(sizeBytes - offset, await files.getFreeBytes());
  if (shortfallBytes > 0) {
    throw new TransferError('storageFull', `videoId ${videoId} needs ${shortfallBytes} more bytes`);
  }
  const bytes = await client.downloadRange(videoId, offset, endOffset).catch((error: unknown) => {
    const isDeleted =
      hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_credentials');
    throw isDeleted
      ? new TransferError('missingBackup', `videoId ${videoId} is not stored`)
      : error;
  });
  if (!(await database.read((session) => hasDownload(session, videoId)))) {
    throw new TransferError('missingBackup', `videoId ${videoId} was deleted during its download`);
  }
  await files.appendBytes(getDownloadFilePath(videoId), bytes);
  return endOffset;
}

async function downloadVideo(
  context: QueueContext,
  backup: RemoteBackup,
  runChunkLoop: RunChunkLoop,
): Promise<void> {
  const { database, dispatch, services } = context;
  if (!(await hasLocalClip(context, backup))) {
    const partialSizeBytes = await services.files.getSizeBytes(getDownloadFilePath(backup.videoId));
    const isComplete = await runChunkLoop(partialSizeBytes ?? 0, (offset, endOffset) =>
      downloadChunk(context, backup, offset, endOffset),
    );
    if (!isComplete) return;
    await dispatch(saveDownloadedClip(backup));
  }
  await database.write((session) => updateDownload(session, backup.videoId, { isDone: true }));
}

export function createDownloadTransfer(context: QueueContext, backup: RemoteBackup): Transfer {
  const { videoId, sizeBytes } = backup;
  return {
    videoId,
    sizeBytes,
    selectPauseReason: selectDownloadPauseReason,
    runAttempt: (runChunkLoop) => downloadVideo(context, backup, runChunkLoop),
    markFailed: (session, failureReason) => updateDownload(session, videoId, { failureReason }),
  };
}

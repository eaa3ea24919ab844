import { findNextDownload } from '@/database/backup/downloadRepository';
import { findNextUpload } from '@/database/backup/uploadRepository';
import { CHUNK_SIZE_BYTES, isRetryable, MAX_RETRY_COUNT } from '@/domain/backup/transfer';

import type { Backoff } from './Backoff';
import { setTransfer } from './backupSlice';
import { createUploadTransfer } from './createUploadTransfer';
import { getFailureReason } from './getFailureReason';
import { invalidateVideos } from './invalidateVideos';
import { selectDownloadPauseReason, selectUploadPauseReason } from './pauseReasons';
import type { QueueContext } from './QueueContext';
import { refreshDeviceConditions } from './refreshDeviceConditions';
import type { RunChunkLoop, Transfer } from './Transfer';
import { createDownloadTransfer } from '../restore/createDownloadTransfer';

/** Downloads come first, because the user is waiting for a restore. */
export async function findNextTransfer(context: QueueContext): Promise<Transfer | null> {
  const { database, getState } = context;
  if (selectDownloadPauseReason(getState()) !== null) return null;
  const download = await database.read(findNextDownload);
  if (download) return createDownloadTransfer(context, download);

  if (selectUploadPauseReason(getState()) !== null) return null;
  const upload = await database.read(findNextUpload);
  return upload && createUploadTransfer(context, upload);
}

/**
 * Resolves when `transfer` is complete, paused or marked as failed. Rejects if it should be retried,
 * and `backoff` counts those rejections.
 */
export async function runTransfer(
  { database, dispatch, getState, signal }: QueueContext,
  transfer: Transfer,
  backoff: Backoff,
): Promise<void> {
  const { videoId, sizeBytes } = transfer;

  async function checkIsPaused(): Promise<boolean> {
    await dispatch(refreshDeviceConditions());
    return signal.aborted || transfer.selectPauseReason(getState()) !== null;
  }

  const runChunkLoop: RunChunkLoop = async (startOffset, transferChunk) => {
    let offset = startOffset;
    dispatch(setTransfer({ videoId, offset, sizeBytes }));
    while (offset < sizeBytes) {
      if (await checkIsPaused()) return false;
      offset = await transferChunk(offset, Math.min(offset + CHUNK_SIZE_BYTES, sizeBytes));
      dispatch(setTransfer({ videoId, offset, sizeBytes }));
      // Only consecutive failures count, so a long clip survives an unreliable connection.
      backoff.reset();
    }
    return true;
  };

  try {
    await transfer.runAttempt(runChunkLoop);
  } catch (error) {
    const reason = getFailureReason(error);
    // Losing the network fails the request in flight, which must not use an attempt.
    if (isRetryable(reason) && (await checkIsPaused())) return;
    if (isRetryable(reason) && backoff.failureCount < MAX_RETRY_COUNT) throw error;
    await database.write((session) => transfer.markFailed(session, reason));
  } finally {
    dispatch(invalidateVideos());
  }
}

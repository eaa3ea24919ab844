import { serializeMetadata } from '@/api/backupMetadata';
import {
  changeBackupState,
  markClipStored,
  markMetadataSent,
  markUploadFailed,
  type Upload,
} from '@/database/backup/uploadRepository';
import { listMarkers } from '@/database/markerRepository';
import { findVideo, getVideo } from '@/database/videoRepository';
import { TransferError } from '@/domain/backup/transfer';
import type { Video } from '@/domain/video/types';

import { ensureCurrentAccount } from './ensureCurrentAccount';
import { invalidateVideos } from './invalidateVideos';
import { selectUploadPauseReason } from './pauseReasons';
import type { QueueContext } from './QueueContext';
import type { RunChunkLoop, Transfer } from './Transfer';

async function uploadMetadata(
  { client, database, services }: QueueContext,
  videoId: string,
): Promise<void> {
  // One task reads both, so that the markers are those of this metadataRevision.
  const snapshot = await database.read(async (session) => ({
    ...(await getVideo(session, videoId)),
    markers: await listMarkers(session, videoId),
  }));
  await client.saveMetadata(videoId, serializeMetadata(snapshot, services.clock.getWallTimeMs()));
  await database.write((session) => markMetadataSent(session, snapshot));
}

async function assertClipExists({ services }: QueueContext, video: Video): Promise<void> {
  const sizeBytes = await services.files.getSizeBytes(video.localUri);
  if (sizeBytes !== video.sizeBytes) {
    throw new TransferError(
      'missingFile',
      `${video.localUri} has sizeBytes ${sizeBytes}, expected ${video.sizeBytes}`,
    );
  }
}

/** Resolves to the offset that the server expects next. */
async function uploadChunk(
  { client, database, services: { crypto, files } }: QueueContext,
  video: Video,
  offset: number,
  endOffset: number,
): Promise<number> {
  const bytes = await files.readRange(video.localUri, offset, endOffset);
  const sha256 = await crypto.calculateSha256(bytes);
  const chunk = { bytes, sha256, offset, clipSizeBytes: video.sizeBytes };
  const { offset: nextOffset, remoteKey } = await client.uploadChunk(video.id, chunk);
  if (remoteKey !== null) {
    await database.write((session) => markClipStored(session, video.id, remoteKey));
  }
  return nextOffset;
}

async function uploadClip(
  context: QueueContext,
  video: Video,
  startOffset: number,
  runChunkLoop: RunChunkLoop,
): Promise<void> {
  const { database, dispatch } = context;
  await database.write((session) =>
    changeBackupState(session, { videoId: video.id, from: ['pending', 'done'], to: 'uploading' }),
  );
  dispatch(invalidateVideos());
  try {
    await runChunkLoop(startOffset, (offset, endOffset) =>
      uploadChunk(context, video, offset, endOffset),
    );
  } finally {
    await database.write((session) =>
      changeBackupState(session, { videoId: video.id, from: ['uploading'], to: 'pending' }),
    );
  }
}

/** The metadata goes first, so that a stored clip always has its markers. */
async function uploadVideo(
  context: QueueContext,
  { video, sentRevision }: Upload,
  runChunkLoop: RunChunkLoop,
): Promise<void> {
  // A row without its clip comes from the phone's own backup, and can be older than the server's.
  await assertClipExists(context, video);
  await ensureCurrentAccount(context);
  const { hasMetadata, offset, remoteKey } = await context.client.getStatus(video.id);
  if (!hasMetadata || sentRevision !== video.metadataRevision) {
    await uploadMetadata(context, video.id);
  }
  if (remoteKey === null) await uploadClip(context, video, offset, runChunkLoop);
  else await context.database.write((session) => markClipStored(session, video.id, remoteKey));
}

export function createUploadTransfer(context: QueueContext, upload: Upload): Transfer {
  const { id: videoId, sizeBytes } = upload.video;
  return {
    videoId,
    sizeBytes,
    selectPauseReason: selectUploadPauseReason,
    async runAttempt(runChunkLoop) {
      try {
        await uploadVideo(context, upload, runChunkLoop);
      } catch (error) {
        // Deleting the video removes its file, which ends the upload at the next chunk.
        const isDeleted = !(await context.database.read((session) => findVideo(session, videoId)));
        if (!isDeleted) throw error;
      }
    },
    markFailed: (session, reason) => markUploadFailed(session, videoId, reason),
  };
}

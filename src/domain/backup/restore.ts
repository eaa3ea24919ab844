import { calculateRecordableBytes } from '../recording/storage';
import type { Credentials } from './identity';
import type { Download, RemoteBackup, TransferProgress } from './types';

/** What a recovery code gives access to. Both lists are newest first. */
export type RestorePlan = {
  credentials: Credentials;
  missingBackups: RemoteBackup[];
  /** The backups whose clip is already on this phone. */
  presentBackups: RemoteBackup[];
  /** The storage that the phone lacks for all of `missingBackups`, or 0. */
  shortfallBytes: number;
};

export type RestoreProgress = {
  doneCount: number;
  failedCount: number;
  pendingCount: number;
  transferredBytes: number;
  totalBytes: number;
};

export function sumSizeBytes(backups: readonly RemoteBackup[]): number {
  return backups.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** A restore leaves the same reserve free as a recording does. */
export function calculateShortfallBytes(requiredBytes: number, freeBytes: number): number {
  return Math.max(0, requiredBytes - calculateRecordableBytes(freeBytes));
}

export function sortNewestFirst(backups: readonly RemoteBackup[]): RemoteBackup[] {
  return [...backups].sort((a, b) => (b.metadata?.createdAt ?? 0) - (a.metadata?.createdAt ?? 0));
}

export function calculateRestoreProgress(
  downloads: readonly Download[],
  transfer: TransferProgress | null,
): RestoreProgress {
  const done = downloads.filter(({ isDone }) => isDone);
  const pending = downloads.filter(({ isDone, failureReason }) => !isDone && !failureReason);
  const isTransferPending = pending.some(({ videoId }) => videoId === transfer?.videoId);
  return {
    doneCount: done.length,
    failedCount: downloads.length - done.length - pending.length,
    pendingCount: pending.length,
    transferredBytes: sumSizeBytes(done) + (transfer && isTransferPending ? transfer.offset : 0),
    totalBytes: sumSizeBytes(downloads),
  };
}

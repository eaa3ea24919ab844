import type { Credentials } from './identity';
import type { Download, RemoteBackup, TransferProgress } from './types';
import { calculateRecordableBytes } from '../recording/storage';

/** What a recovery code gives access to. Both lists are newest first. */
export type RestorePlan = {
  credentials: Credentials;
  missingBackups: RemoteBackup[];
  /** The backups whose clip is already on this phone. */
  presentBackups: RemoteBackup[];
  /** The storage that the phone lacks for all of `missingBackups`, or 0. */
  shortfallBytes: number;
};

type DownloadCounts = { doneCount: number; failedCount: number; pendingCount: number };

export function listVideoIds(backups: readonly RemoteBackup[]): string[] {
  return backups.map(({ videoId }) => videoId);
}

/** A restore leaves the same reserve free as a recording does. */
export function calculateShortfallBytes(requiredBytes: number, freeBytes: number): number {
  return Math.max(0, requiredBytes - calculateRecordableBytes(freeBytes));
}

export function sortNewestFirst(backups: readonly RemoteBackup[]): RemoteBackup[] {
  return [...backups].sort((a, b) => (b.metadata?.createdAt ?? 0) - (a.metadata?.createdAt ?? 0));
}

function isPending({ isDone, failureReason }: Download): boolean {
  return !isDone && failureReason === null;
}

export function countDownloads(downloads: readonly Download[]): DownloadCounts {
  const doneCount = downloads.filter(({ isDone }) => isDone).length;
  const pendingCount = downloads.filter(isPending).length;
  return { doneCount, pendingCount, failedCount: downloads.length - doneCount - pendingCount };
}

/** Adds the offset of `transfer`, if it is a pending download, to the sizes of the finished ones. */
export function sumTransferredBytes(
  downloads: readonly Download[],
  transfer: TransferProgress | null,
): number {
  return downloads.reduce((total, download) => {
    if (download.isDone) return total + download.sizeBytes;
    const isActive = isPending(download) && download.videoId === transfer?.videoId;
    return isActive ? total + transfer.offset : total;
  }, 0);
}

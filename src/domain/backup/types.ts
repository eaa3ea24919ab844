import type { FailureReason } from './transfer';
import type { Marker } from '../timing/types';
import type { Video } from '../video/types';

/** What a backup holds besides the clip's bytes. */
export type BackupMetadata = Pick<
  Video,
  'title' | 'createdAt' | 'slowMotionFactor' | 'guideLine'
> & { markers: Omit<Marker, 'videoId'>[] };

/** A clip that the server stores. `metadata` is null if it was uploaded without any. */
export type RemoteBackup = { videoId: string; sizeBytes: number; metadata: BackupMetadata | null };

export type CloudUsage = { usedBytes: number; quotaBytes: number };

export type BackupSummary = {
  storedCount: number;
  waitingCount: number;
  failures: { videoId: string; reason: FailureReason }[];
};

/** One clip of a restore. */
export type Download = RemoteBackup & { isDone: boolean; failureReason: FailureReason | null };

export type TransferProgress = { videoId: string; offset: number; sizeBytes: number };

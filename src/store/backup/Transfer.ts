import type { Session } from '@/database/Database';
import type { FailureReason, PauseReason } from '@/domain/backup/transfer';

import type { RootState } from '../types';

/**
 * Calls `transferChunk`, which resolves to the next offset, from `startOffset` to the end of the
 * clip. Resolves to false if the transfer was paused before that.
 */
export type RunChunkLoop = (
  startOffset: number,
  transferChunk: (offset: number, endOffset: number) => Promise<number>,
) => Promise<boolean>;

/** The upload or download of one clip. */
export type Transfer = {
  videoId: string;
  sizeBytes: number;
  selectPauseReason(state: RootState): PauseReason | null;
  /** Resumes from what the destination already holds. */
  runAttempt(runChunkLoop: RunChunkLoop): Promise<void>;
  markFailed(session: Session, reason: FailureReason): Promise<void>;
};

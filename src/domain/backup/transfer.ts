/** Bounds the memory of a transfer, and the bytes that it repeats after an interruption. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;

/** A transfer is marked as failed when its first attempt and this many retries have failed. */
export const MAX_RETRY_COUNT = 3;

const RETRY_DELAYS_MS = [2000, 8000, 30_000, 120_000, 600_000];

/** Returns the delay after `failureCount` consecutive failures, where `failureCount` >= 1. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

export type PauseReason = 'disabled' | 'premium' | 'offline' | 'cellular' | 'timing';

const RETRYABLE_REASONS = ['unreachable', 'serverError', 'localError'] as const;
export const FAILURE_REASONS = [
  ...RETRYABLE_REASONS,
  'quotaExceeded',
  'clipTooLarge',
  'serverFull',
  'missingFile',
  'missingBackup',
  'invalidClip',
  'storageFull',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** Returns false if an automatic retry would fail in the same way. */
export function isRetryable(reason: FailureReason): boolean {
  return RETRYABLE_REASONS.some((retryableReason) => retryableReason === reason);
}

export class TransferError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.name = 'TransferError';
    this.reason = reason;
  }
}

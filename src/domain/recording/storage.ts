import { UserFacingError } from '../errors';
import type { FrameRate } from './frameRates';

const LOW_STORAGE_BYTES = 500_000_000;
/** A recording leaves this much free, so that its index and its database rows can be written. */
const RESERVED_BYTES = 100_000_000;
const MIN_RECORDING_BYTES = 20_000_000;

/** Typical 1080p data rates. The phone's encoder selects the actual rate. */
const BYTES_PER_SECOND: Record<FrameRate, number> = {
  30: 2_000_000,
  60: 3_000_000,
  120: 4_000_000,
  240: 8_000_000,
};

/** At `low` the user is warned. At `full` no recording starts. */
export type StorageLevel = 'sufficient' | 'low' | 'full';

export class StorageFullError extends UserFacingError {
  constructor(freeBytes: number) {
    super(
      `freeBytes ${freeBytes} is below ${RESERVED_BYTES + MIN_RECORDING_BYTES}`,
      'There is not enough storage to record. Free up some space and try again.',
    );
    this.name = 'StorageFullError';
  }
}

export function calculateRecordableBytes(freeBytes: number): number {
  return Math.max(0, freeBytes - RESERVED_BYTES);
}

export function getStorageLevel(freeBytes: number): StorageLevel {
  if (calculateRecordableBytes(freeBytes) < MIN_RECORDING_BYTES) return 'full';
  return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'sufficient';
}

export function estimateRecordingBytes(durationSec: number, frameRate: FrameRate): number {
  return durationSec * BYTES_PER_SECOND[frameRate];
}

export function estimateRecordableSec(freeBytes: number, frameRate: FrameRate): number {
  return Math.floor(calculateRecordableBytes(freeBytes) / BYTES_PER_SECOND[frameRate]);
}

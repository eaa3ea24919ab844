import { InvalidClipError } from './InvalidClipError';

const MAX_DURATION_DIFFERENCE_MS = 500;

/**
 * The parser applies only the first segment of an edit list and a player applies all of them, so
 * different durations mean that the frame table does not describe what the player displays.
 */
export function assertUnedited(fileDurationMs: number, playerDurationMs: number | null): void {
  if (playerDurationMs === null) return;
  if (Math.abs(fileDurationMs - playerDurationMs) > MAX_DURATION_DIFFERENCE_MS) {
    throw new InvalidClipError(
      'edited',
      `fileDurationMs ${fileDurationMs} differs from playerDurationMs ${playerDurationMs}`,
    );
  }
}

/** Returns `filmedAt`, or `latestTimeMs` if the date is unknown or later than that. */
export function chooseCreatedAt(filmedAt: number | null, latestTimeMs: number): number {
  return Math.min(filmedAt ?? latestTimeMs, latestTimeMs);
}

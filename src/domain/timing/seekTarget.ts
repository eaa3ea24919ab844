import type { FrameTable } from '../video/types';

/**
 * The frame that a player displays after a seek. AVPlayer and Chromium display the last frame at
 * or before the target. ExoPlayer receives the target truncated to whole milliseconds, and
 * displays the first frame at or after it.
 */
export type SeekRule = 'lastAtOrBefore' | 'firstAtOrAfter';

/** The frame table has no end time for the last frame, so its target is just after its start. */
const LAST_FRAME_OFFSET_MS = 1;

/** Returns the time to seek to, so that a player with `seekRule` displays the frame. */
export function getSeekTargetMs(
  frameTable: FrameTable,
  frameIndex: number,
  seekRule: SeekRule,
): number {
  const timestampMs = frameTable[frameIndex];
  // The half millisecond keeps the conversion to seconds and back from truncating one lower.
  if (seekRule === 'firstAtOrAfter') return Math.floor(timestampMs) + 0.5;
  if (frameIndex === frameTable.length - 1) return timestampMs + LAST_FRAME_OFFSET_MS;
  return (timestampMs + frameTable[frameIndex + 1]) / 2;
}

import type { FrameTable } from '../video/types';

/** Returns the last frame whose timestamp is at most `timeMs`, or 0 if there is none. */
export function getFrameIndexAtTime(frameTable: FrameTable, timeMs: number): number {
  let lowIndex = 0;
  let highIndex = frameTable.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (frameTable[middleIndex] <= timeMs) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the frame whose timestamp is nearest to `timeMs`. It inverts getMarkerTimeMs. */
export function getNearestFrameIndex(frameTable: FrameTable, timeMs: number): number {
  const index = getFrameIndexAtTime(frameTable, timeMs);
  if (index === frameTable.length - 1) return index;
  return frameTable[index + 1] - timeMs < timeMs - frameTable[index] ? index + 1 : index;
}

/** Returns the `timeMs` of a marker on the frame. */
export function getMarkerTimeMs(frameTable: FrameTable, frameIndex: number): number {
  return Math.round(frameTable[frameIndex]);
}

/** Returns the longer of the intervals to the adjacent frames, which bounds a mark's error. */
export function getLocalFrameIntervalMs(frameTable: FrameTable, frameIndex: number): number {
  const timestampMs = frameTable[frameIndex];
  const previousMs = frameTable[frameIndex - 1] ?? timestampMs;
  const nextMs = frameTable[frameIndex + 1] ?? timestampMs;
  return Math.max(timestampMs - previousMs, nextMs - timestampMs);
}

/** Returns the local frame interval in real time, and at least the 1 ms resolution of a result. */
export function calculatePrecisionMs(
  frameTable: FrameTable,
  frameIndex: number,
  slowMotionFactor: number,
): number {
  return Math.max(getLocalFrameIntervalMs(frameTable, frameIndex) / slowMotionFactor, 1);
}

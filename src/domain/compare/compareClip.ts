import type { Pair } from './pair';
import { getMarkerTimeMs, getNearestFrameIndex } from '../timing/frameTable';
import { findStartMarker } from '../timing/markers';
import { calculateElapsedMs } from '../timing/results';
import type { Marker } from '../timing/types';
import type { FrameTable, Video } from '../video/types';

export type CompareClip = {
  video: Video;
  frameTable: FrameTable;
  markers: readonly Marker[];
  startFrameIndex: number;
};

/** Returns null if the video has no start marker. */
export function createCompareClip(
  fields: Omit<CompareClip, 'startFrameIndex'>,
): CompareClip | null {
  const start = findStartMarker(fields.markers);
  return (
    start && { ...fields, startFrameIndex: getNearestFrameIndex(fields.frameTable, start.timeMs) }
  );
}

/** Returns the real time from the start marker to the frame, as the Marker Editor shows it. */
export function getFrameElapsedMs(clip: CompareClip, frameIndex: number): number {
  return calculateElapsedMs(
    getMarkerTimeMs(clip.frameTable, frameIndex),
    getMarkerTimeMs(clip.frameTable, clip.startFrameIndex),
    clip.video.slowMotionFactor,
  );
}

/** Returns the elapsed time of B's frame minus that of A's frame. */
export function calculateOffsetMs(clips: Pair<CompareClip>, frameIndexes: Pair<number>): number {
  return (
    getFrameElapsedMs(clips[1], frameIndexes[1]) - getFrameElapsedMs(clips[0], frameIndexes[0])
  );
}

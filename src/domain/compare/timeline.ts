import type { CompareClip } from './compareClip';
import { mapPair, type Pair } from './pair';
import { getFrameIndexAtTime } from '../timing/frameTable';
import type { FrameTable } from '../video/types';

/** Containers round timestamps, so frames this close in file time count as simultaneous. */
const TIMESTAMP_TOLERANCE_MS = 1;

/** The position of one clip on the shared timeline. */
export type Track = {
  frameTable: FrameTable;
  /** The file time at timeline time 0. */
  anchorTimeMs: number;
  /** File milliseconds per timeline millisecond. It is 1 for the less slowed clip. */
  timeScale: number;
};

export type Timeline = {
  tracks: Pair<Track>;
  /** The timeline time of every step, ascending. */
  stepTimesMs: FrameTable;
};

export function getTimelineTimeMs(track: Track, fileTimeMs: number): number {
  return (fileTimeMs - track.anchorTimeMs) / track.timeScale;
}

function getFileTimeMs(track: Track, timelineTimeMs: number): number {
  return track.anchorTimeMs + timelineTimeMs * track.timeScale + TIMESTAMP_TOLERANCE_MS;
}

/** Returns the frame displayed at `timelineTimeMs`. Outside the clip, it is the first or last. */
export function getTrackFrameIndex(track: Track, timelineTimeMs: number): number {
  return getFrameIndexAtTime(track.frameTable, getFileTimeMs(track, timelineTimeMs));
}

/** Returns false while the track holds its first or last frame. */
export function isTrackActive(track: Track, timelineTimeMs: number): boolean {
  const { frameTable } = track;
  const fileTimeMs = getFileTimeMs(track, timelineTimeMs);
  return fileTimeMs >= frameTable[0] && fileTimeMs < frameTable[frameTable.length - 1];
}

/**
 * Returns one step per frame of `fasterTrack`, plus one for each frame of `slowerTrack` that those
 * steps would skip: beyond the faster clip's ends, and where its frame rate drops.
 */
function createStepTimes(fasterTrack: Track, slowerTrack: Track): number[] {
  const slowerTable = slowerTrack.frameTable;
  const stepTimesMs: number[] = [];
  let slowerIndex = 0;

  for (const timestampMs of fasterTrack.frameTable) {
    const stepTimeMs = getTimelineTimeMs(fasterTrack, timestampMs);
    const slowerTimeMs = getFileTimeMs(slowerTrack, stepTimeMs);
    for (
      ;
      slowerIndex < slowerTable.length && slowerTable[slowerIndex] <= slowerTimeMs;
      slowerIndex++
    ) {
      const isSkipped = (slowerTable[slowerIndex + 1] ?? Infinity) <= slowerTimeMs;
      if (isSkipped) stepTimesMs.push(getTimelineTimeMs(slowerTrack, slowerTable[slowerIndex]));
    }
    stepTimesMs.push(stepTimeMs);
  }

  const trailingTimesMs = slowerTable
    .slice(slowerIndex)
    .map((timestampMs) => getTimelineTimeMs(slowerTrack, timestampMs));
  return stepTimesMs.concat(trailingTimesMs);
}

/** Aligns the clips in real time, so that the frames at `anchorFrameIndexes` are both at time 0. */
export function createTimeline(
  clips: Pair<CompareClip>,
  anchorFrameIndexes: Pair<number>,
): Timeline {
  const minFactor = Math.min(...clips.map(({ video }) => video.slowMotionFactor));
  const tracks = mapPair(clips, ({ video, frameTable }, index) => ({
    frameTable,
    anchorTimeMs: frameTable[anchorFrameIndexes[index]],
    timeScale: video.slowMotionFactor / minFactor,
  }));
  const [firstFps, secondFps] = clips.map(({ video }) => video.fps * video.slowMotionFactor);
  const stepTimesMs =
    firstFps >= secondFps
      ? createStepTimes(tracks[0], tracks[1])
      : createStepTimes(tracks[1], tracks[0]);
  return { tracks, stepTimesMs };
}

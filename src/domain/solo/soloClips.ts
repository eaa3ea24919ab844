import type { VideoSummary } from '../video/types';

type TimedClip = Pick<VideoSummary, 'winningTimeMs'>;

/** Returns the earliest of the clips with the lowest time, or null if no clip has a time. */
export function findFastestClip<Clip extends TimedClip>(clips: readonly Clip[]): Clip | null {
  const bestTimeMs = Math.min(...clips.map((clip) => clip.winningTimeMs ?? Infinity));
  return clips.find((clip) => clip.winningTimeMs === bestTimeMs) ?? null;
}

/** Pairs the fastest clip, or else the first, with the latest other clip. `clips` is oldest first. */
export function findClipsToCompare<Clip extends TimedClip>(
  clips: readonly Clip[],
): [Clip, Clip] | null {
  const firstClip = findFastestClip(clips) ?? clips[0];
  const secondClip = clips.findLast((clip) => clip !== firstClip);
  return secondClip ? [firstClip, secondClip] : null;
}

import { parseName } from '../names';
import type { VideoChanges } from './types';

/** Returns `changes` with a normalized title. Throws if a value is invalid. */
export function parseVideoChanges(changes: VideoChanges): VideoChanges {
  const { title, slowMotionFactor = 1 } = changes;
  if (!Number.isFinite(slowMotionFactor) || slowMotionFactor < 1) {
    throw new RangeError(`slowMotionFactor ${slowMotionFactor} is outside [1, Infinity)`);
  }
  return title === undefined ? changes : { ...changes, title: parseName(title) };
}

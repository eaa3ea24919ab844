import { readdirSync, readFileSync } from 'node:fs';

import { getClipPath } from './getClipPath';

type ClipReference = { firstDisplayedNumber: number; timestampsMs: number[] };

export const NUMBERED_CLIP_NAMES = readdirSync(getClipPath('numbered'))
  .filter((fileName) => !fileName.endsWith('.json'))
  .map((fileName) => `numbered/${fileName}`);

/** Returns ffprobe's timestamps for a numbered clip, and the number on its first frame. */
export function readClipReference(clipName: string): ClipReference {
  return JSON.parse(readFileSync(getClipPath(clipName.replace(/\.\w+$/, '.json')), 'utf8'));
}

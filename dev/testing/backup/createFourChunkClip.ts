import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getClipPath } from '../videos/getClipPath';

const SIZE_BYTES = 3_500_000;

/** Returns a playable MP4 file of 3,500,000 bytes, padded by a `free` box of random bytes. */
export function createFourChunkClip() {
  const clip = readFileSync(getClipPath('numbered/constant-30fps.mp4'));
  const padding = randomBytes(SIZE_BYTES - clip.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([clip, padding]);
}

import { Asset } from 'expo-asset';

import { TEMPORARY_DIRECTORY } from '@/domain/video/clipPaths';
import type { VideoMetadata } from '@/domain/video/readVideoMetadata';
import type { Services } from '@/services/Services';
import { readClipFile } from '@/store/videos/readClipFile';

import trimmedReference from '../clips/numbered/trimmed.json';

export type NumberedClip = {
  name: string;
  moduleId: number;
  /** The number drawn on the first frame. Defaults to 0. */
  firstNumber?: number;
};

export type LoadedClip = NumberedClip & { path: string; metadata: VideoMetadata };

export const NUMBERED_CLIPS: NumberedClip[] = [
  { name: '60 fps', moduleId: require('../clips/numbered/constant-60fps.mp4') },
  { name: '240 fps', moduleId: require('../clips/numbered/constant-240fps.mp4') },
  { name: '29.97 fps', moduleId: require('../clips/numbered/ntsc.mp4') },
  { name: 'Variable rate', moduleId: require('../clips/numbered/variable-rate.mp4') },
  { name: 'Dropped frames', moduleId: require('../clips/numbered/dropped-frames.mp4') },
  { name: 'Slow motion', moduleId: require('../clips/numbered/slow-motion-8x.mp4') },
  { name: 'Rotated', moduleId: require('../clips/numbered/rotated.mp4') },
  { name: 'Fragmented', moduleId: require('../clips/numbered/fragmented.mov') },
  {
    name: 'Trimmed',
    moduleId: require('../clips/numbered/trimmed.mp4'),
    firstNumber: trimmedReference.firstDisplayedNumber,
  },
];

/** Copies a bundled clip to the temporary directory, which the next launch empties, and parses it. */
export async function loadNumberedClip(
  services: Services,
  clip: NumberedClip,
): Promise<LoadedClip> {
  const asset = await Asset.fromModule(clip.moduleId).downloadAsync();
  const path = `${TEMPORARY_DIRECTORY}/${services.crypto.createUuid()}.${asset.type}`;
  await services.files.copyFromUri(asset.localUri ?? asset.uri, path);
  const { metadata } = await readClipFile(services, path);
  return { ...clip, path, metadata };
}

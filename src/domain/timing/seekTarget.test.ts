import * as fc from 'fast-check';

import { frameArbitrary } from '@dev/testing/videos/frameArbitrary';

import { getSeekTargetMs } from './seekTarget';

/** AVPlayer and Chromium seek to the exact time and display the last frame at or before it. */
function findIosFrameIndex(timestampsUs: number[], currentTimeSec: number) {
  return timestampsUs.findLastIndex((timestampUs) => timestampUs <= currentTimeSec * 1e6);
}

/** ExoPlayer seeks to whole milliseconds and displays the first frame at or after them. */
function findAndroidFrameIndex(timestampsUs: number[], currentTimeSec: number) {
  const positionUs = Math.trunc(currentTimeSec * 1000) * 1000;
  return timestampsUs.findIndex((timestampUs) => timestampUs >= positionUs);
}

it.each([
  ['iOS', 'lastAtOrBefore', findIosFrameIndex],
  ['Android', 'firstAtOrAfter', findAndroidFrameIndex],
] as const)(
  'makes the %s player model display the requested frame',
  (_platform, seekRule, findFrameIndex) => {
    const property = fc.property(frameArbitrary, ({ frameTable, frameIndex }) => {
      const timestampsUs = frameTable.map((timestampMs) => Math.floor(timestampMs * 1000));
      const currentTimeSec = getSeekTargetMs(frameTable, frameIndex, seekRule) / 1000;
      expect(findFrameIndex(timestampsUs, currentTimeSec)).toBe(frameIndex);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  },
);

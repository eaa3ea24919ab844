import * as fc from 'fast-check';

import { frameArbitrary } from '@dev/testing/videos/frameArbitrary';

import {
  calculatePrecisionMs,
  getFrameIndexAtTime,
  getMarkerTimeMs,
  getNearestFrameIndex,
} from './frameTable';

const FRAME_TABLE = [10, 30, 50, 110, 130];

it.each([
  [0, 0],
  [29.9, 0],
  [30, 1],
  [109, 2],
  [500, 4],
])('returns for %d ms the frame %d that is displayed then', (timeMs, expectedIndex) => {
  expect(getFrameIndexAtTime(FRAME_TABLE, timeMs)).toBe(expectedIndex);
});

it.each([
  [0, 0],
  [79, 2],
  [81, 3],
  [500, 4],
])('returns for %d ms the nearest frame %d', (timeMs, expectedIndex) => {
  expect(getNearestFrameIndex(FRAME_TABLE, timeMs)).toBe(expectedIndex);
});

it('maps the rounded timeMs of a marker back to its frame', () => {
  const property = fc.property(frameArbitrary, ({ frameTable, frameIndex }) => {
    expect(getNearestFrameIndex(frameTable, getMarkerTimeMs(frameTable, frameIndex))).toBe(
      frameIndex,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  ['the first frame', 0, 1, 20],
  ['the last frame', 4, 1, 20],
  ['a frame before dropped frames', 2, 1, 60],
  ['a frame after dropped frames', 3, 1, 60],
  ['slow motion', 1, 8, 2.5],
  ['an interval below 1 ms', 1, 32, 1],
])('calculates the precision for %s', (_case, frameIndex, slowMotionFactor, expectedMs) => {
  expect(calculatePrecisionMs(FRAME_TABLE, frameIndex, slowMotionFactor)).toBe(expectedMs);
});

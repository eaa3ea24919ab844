import * as fc from 'fast-check';

import { createTimestampsMs } from '@dev/testing/videos/createSyntheticClip';

import { calculateSlowMotionFactor, getFilmedFps, getNominalFps, measureFps } from './frameRate';

describe('measureFps', () => {
  it('ignores dropped frames', () => {
    expect(measureFps([0, 20, 40, 80, 100, 120])).toBe(50);
  });

  it('averages the alternating intervals of a coarse timescale', () => {
    expect(measureFps([0, 5, 8.333, 13.333, 16.667, 21.667, 25])).toBe(240);
  });

  it('recovers the nominal rate from timestamps rounded to any timescale', () => {
    const rates = fc.constantFrom(24, 25, 30, 50, 60, 120, 240);
    fc.assert(
      fc.property(rates, fc.integer({ min: 600, max: 90_000 }), (fps, timescale) => {
        const tickMs = 1000 / timescale;
        const timestampsMs = createTimestampsMs(100, fps).map(
          (timestampMs) => Math.round(timestampMs / tickMs) * tickMs,
        );

        expect(getNominalFps(measureFps(timestampsMs))).toBe(fps);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  [29.97, 30],
  [23.98, 24],
  [239.76, 240],
  [15.2, 15],
  [0.2, 1],
])('getNominalFps(%d) returns %d', (fps, expected) => {
  expect(getNominalFps(fps)).toBe(expected);
});

it.each([
  [240, 30, 8],
  [120, 29.97, 4],
  [null, 30, 1],
  [30, 29.49, 1],
  [30, 24, 1],
  [1, 30, 1],
])('calculateSlowMotionFactor(%s, %d) returns %d', (captureFps, fps, expected) => {
  expect(calculateSlowMotionFactor(captureFps, fps)).toBe(expected);
});

it('getFilmedFps multiplies the nominal rate by the slow-motion factor', () => {
  expect(getFilmedFps({ fps: 29.97, slowMotionFactor: 8 })).toBe(240);
});

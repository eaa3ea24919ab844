import * as fc from 'fast-check';

import { createTestClip } from '@dev/testing/videos/createTestClip';

import { createTimeline, getTrackFrameIndex } from './timeline';

function listStepFrames(clips, anchorFrameIndexes = [0, 0]) {
  const { tracks, stepTimesMs } = createTimeline(clips, anchorFrameIndexes);
  return tracks.map((track) => stepTimesMs.map((timeMs) => getTrackFrameIndex(track, timeMs)));
}

it('steps by one frame of the faster clip', () => {
  const clips = [
    createTestClip({ fps: 60, frameCount: 3 }),
    createTestClip({ fps: 120, frameCount: 6 }),
  ];

  expect(listStepFrames(clips)).toEqual([
    [0, 0, 1, 1, 2, 2],
    [0, 1, 2, 3, 4, 5],
  ]);
});

it('holds the last frame of the shorter clip', () => {
  const clips = [createTestClip({ frameCount: 2 }), createTestClip({ frameCount: 4 })];

  expect(listStepFrames(clips)).toEqual([
    [0, 1, 1, 1],
    [0, 1, 2, 3],
  ]);
});

it('holds the first frame of the clip with the earlier anchor', () => {
  const clips = [createTestClip({ frameCount: 2 }), createTestClip({ frameCount: 4 })];

  expect(listStepFrames(clips, [0, 2])).toEqual([
    [0, 0, 0, 1],
    [0, 1, 2, 3],
  ]);
});

it('aligns a slow-motion clip in real time', () => {
  const clips = [
    createTestClip({ fps: 60, frameCount: 2 }),
    createTestClip({ fps: 30, frameCount: 6, slowMotionFactor: 8 }),
  ];

  expect(listStepFrames(clips)).toEqual([
    [0, 0, 0, 0, 1, 1],
    [0, 1, 2, 3, 4, 5],
  ]);
});

it('steps 60 and 59.94 fps clips together', () => {
  const clips = [
    createTestClip({ fps: 60, frameCount: 3 }),
    createTestClip({ fps: 59.94, frameCount: 3 }),
  ];

  expect(listStepFrames(clips)).toEqual([
    [0, 1, 2],
    [0, 1, 2],
  ]);
});

it('displays every frame of any two variable-rate clips, in order', () => {
  const clipArbitrary = fc
    .record({
      fps: fc.constantFrom(30, 60, 240),
      slowMotionFactor: fc.constantFrom(1, 4, 8),
      frameTable: fc
        .uniqueArray(fc.nat(400), { minLength: 2, maxLength: 60 })
        .map((ticks) => ticks.toSorted((a, b) => a - b).map((tick) => (tick * 1000) / 240)),
    })
    .map(createTestClip);

  fc.assert(
    fc.property(fc.tuple(clipArbitrary, clipArbitrary), fc.nat(), (clips, anchorSeed) => {
      const anchorFrameIndexes = clips.map(({ frameTable }) => anchorSeed % frameTable.length);

      const displayedFrames = listStepFrames(clips, anchorFrameIndexes).map((frameIndexes) =>
        frameIndexes.filter((frameIndex, index) => frameIndex !== frameIndexes[index - 1]),
      );

      expect(displayedFrames).toEqual(clips.map(({ frameTable }) => [...frameTable.keys()]));
    }),
    { seed: 1 },
  );
});

import { createTestClip } from '@dev/testing/videos/createTestClip';

import { compareSplits } from './compareSplits';

const compareMarkerFields = (firstFields, secondFields) =>
  compareSplits([
    createTestClip({ markerFields: firstFields }),
    createTestClip({ markerFields: secondFields }),
  ]);

it('returns B minus A for each lap time and the finish time', () => {
  const [{ splits }] = compareMarkerFields(
    [
      ['lap', 2000],
      ['finish', 4450],
    ],
    [
      ['lap', 2100],
      ['finish', 4325],
    ],
  );

  expect(splits).toEqual([
    { lapNumber: 1, timesMs: [2000, 2100], differenceMs: 100 },
    { lapNumber: 2, timesMs: [2450, 2225], differenceMs: -225 },
    { lapNumber: null, timesMs: [4450, 4325], differenceMs: -125 },
  ]);
});

it('pairs equal labels before pairing by finish order', () => {
  const comparisons = compareMarkerFields(
    [
      ['finish', 1000, 'Maya'],
      ['finish', 2000, 'Jonas'],
    ],
    [
      ['finish', 1000, 'jonas'],
      ['finish', 2000, 'Priya'],
    ],
  );

  expect(comparisons.map(({ labels }) => labels)).toEqual([
    ['Maya', 'Priya'],
    ['Jonas', 'jonas'],
  ]);
});

it('returns no difference for a time that only one clip has', () => {
  const [{ splits }] = compareMarkerFields([], [['lap', 2000]]);

  expect(splits).toEqual([{ lapNumber: 1, timesMs: [null, 2000], differenceMs: null }]);
});

it('compares a slow-motion clip in real time', () => {
  const [{ splits }] = compareSplits([
    createTestClip({ markerFields: [['finish', 300]] }),
    createTestClip({ markerFields: [['finish', 2000]], slowMotionFactor: 8 }),
  ]);

  expect(splits[0].differenceMs).toBe(-50);
});

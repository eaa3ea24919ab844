import { createTestPoints } from '@dev/testing/sheets/createTestPoints';

import { findSparkline } from './sparkline';

it.each([{ athlete: 'Jonas' }, { event: '200 m' }, { source: 'manual' }] as const)(
  'leaves a time with %o out of the line',
  (fields) => {
    const points = createTestPoints([
      { timeMs: 12_700 },
      { timeMs: 25_000, ...fields },
      { timeMs: 12_400 },
    ]);

    expect(findSparkline(points)?.timesMs).toEqual([12_700, 12_400]);
  },
);

it('follows the most recently timed athlete who has two times', () => {
  const athletes = ['Maya', 'Jonas', 'Maya', 'Jonas', 'Priya'];

  const sparkline = findSparkline(createTestPoints(athletes.map((athlete) => ({ athlete }))));

  expect(sparkline?.athlete).toBe('Jonas');
});

it('returns null for a single heat', () => {
  expect(findSparkline(createTestPoints([{ athlete: 'Maya' }, { athlete: 'Jonas' }]))).toBeNull();
});

it('keeps the latest ten times', () => {
  const points = createTestPoints(Array.from({ length: 12 }, (_, index) => ({ timeMs: index })));

  expect(findSparkline(points)?.timesMs).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

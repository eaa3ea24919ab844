import { createTestPoints } from '@dev/testing/sheets/createTestPoints';

import { listEventBests, rankAthletes, summarizePoints } from './statistics';

describe('summarizePoints', () => {
  it('returns the best, latest, average and count', () => {
    const points = createTestPoints([{ timeMs: 12_700 }, { timeMs: 12_340 }, { timeMs: 12_480 }]);

    expect(summarizePoints(points)).toMatchObject({
      best: { timeMs: 12_340 },
      latest: { timeMs: 12_480 },
      averageMs: 12_507,
      count: 3,
    });
  });

  it('measures the improvement from the previous best', () => {
    const timesMs = [12_480, 12_900, 12_340, 12_350];
    const points = createTestPoints(timesMs.map((timeMs) => ({ timeMs })));

    expect(summarizePoints(points).improvementMs).toBe(140);
  });

  it('reports no improvement of a manual time over a video time', () => {
    const points = createTestPoints([{ timeMs: 12_500 }, { timeMs: 12_300, source: 'manual' }]);

    expect(summarizePoints(points).improvementMs).toBeNull();
  });
});

describe('rankAthletes', () => {
  it('returns the best time of each athlete with its gap', () => {
    const points = createTestPoints([
      { athlete: 'Jonas', timeMs: 13_100 },
      { athlete: 'Jonas', timeMs: 12_900 },
      { athlete: 'Maya', timeMs: 12_340 },
    ]);

    expect(rankAthletes(points)).toMatchObject([
      { point: { athlete: 'Maya' }, gapToBestMs: 0 },
      { point: { athlete: 'Jonas' }, gapToBestMs: 560 },
    ]);
  });

  it('gives equal times one rank and skips the next', () => {
    const points = createTestPoints([
      { athlete: 'Maya', timeMs: 12_340 },
      { athlete: 'Jonas', timeMs: 12_340 },
      { athlete: 'Priya', timeMs: 13_020 },
    ]);

    expect(rankAthletes(points).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });
});

describe('listEventBests', () => {
  it('includes every point that ties for the best time', () => {
    const points = createTestPoints([{ timeMs: 12_340 }, { timeMs: 12_900 }, { timeMs: 12_340 }]);

    expect(listEventBests(points).map(({ row }) => row)).toEqual([1, 3]);
  });
});

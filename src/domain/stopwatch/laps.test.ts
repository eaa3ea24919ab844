import { calculateLapProgress, listLaps } from './laps';

describe('listLaps', () => {
  it('accumulates the elapsed time', () => {
    const laps = listLaps([68_410, 71_310, 73_050]);
    expect(laps.map((lap) => lap.elapsedMs)).toEqual([68_410, 139_720, 212_770]);
  });

  it('appends the time after the last marked lap, without an extreme', () => {
    expect(listLaps([30, 20], 55).at(-1)).toEqual({
      lapNumber: 3,
      durationMs: 5,
      elapsedMs: 55,
      extreme: null,
      isLastLap: true,
    });
  });

  it('lists no last lap for a run without laps', () => {
    expect(listLaps([], 55)).toEqual([]);
  });

  it.each([
    { lapsMs: [20, 10, 30], expected: [null, 'fastest', 'slowest'] },
    { lapsMs: [10, 10, 30], expected: ['fastest', 'fastest', 'slowest'] },
    { lapsMs: [10, 10], expected: [null, null] },
    { lapsMs: [10], expected: [null] },
    { lapsMs: [], expected: [] },
  ])('marks the extremes of $lapsMs as $expected', ({ lapsMs, expected }) => {
    expect(listLaps(lapsMs).map((lap) => lap.extreme)).toEqual(expected);
  });
});

describe('calculateLapProgress', () => {
  it.each([
    [15_000, undefined, 0.25],
    [75_000, undefined, 0.25],
    [35_000, 70_000, 0.5],
    [90_000, 70_000, 1],
  ])('maps lap time %s after previous lap %s to %s', (currentLapMs, previousLapMs, expected) => {
    expect(calculateLapProgress(currentLapMs, previousLapMs)).toBe(expected);
  });
});

import * as fc from 'fast-check';

import { createDateTicks, createTimeTicks, getEpochDay } from './axes';
import { getExtent } from './scale';

describe('createTimeTicks', () => {
  it.each([
    { start: 12_340, end: 12_710, expected: ['12.20', '12.40', '12.60', '12.80'] },
    { start: 12_340, end: 12_340, expected: ['12.33', '12.34', '12.35'] },
    { start: 0, end: 0, expected: ['0.00', '0.01'] },
    { start: 59_900, end: 60_150, expected: ['0:59.90', '1:00.00', '1:00.10', '1:00.20'] },
    { start: 272_000, end: 298_000, expected: ['4:30', '4:40', '4:50', '5:00'] },
    { start: 3_500_000, end: 4_100_000, expected: ['55:00', '1:00:00', '1:05:00', '1:10:00'] },
  ])('labels $start to $end ms as $expected', ({ expected, ...extent }) => {
    expect(createTimeTicks(extent).map(({ label }) => label)).toEqual(expected);
  });

  it('encloses any extent with two to five distinct labels', () => {
    const timeMs = fc.oneof(fc.nat(200), fc.nat(200_000), fc.nat(3_599_999_999));

    fc.assert(
      fc.property(fc.tuple(timeMs, timeMs).map(getExtent), (extent) => {
        const ticks = createTimeTicks(extent);
        expect(ticks[0].value).toBeLessThanOrEqual(extent.start);
        expect(ticks[ticks.length - 1].value).toBeGreaterThanOrEqual(extent.end);
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
        expect([2, 3, 4, 5]).toContain(ticks.length);
      }),
      { seed: 1 },
    );
  });
});

describe('createDateTicks', () => {
  it.each([
    { dates: ['2026-12-05', '2027-01-08'], expected: ['5 Dec', '22 Dec', '8 Jan'] },
    { dates: ['2027-01-08', '2027-01-09'], expected: ['8 Jan', '9 Jan'] },
    { dates: ['2025-01-15', '2027-01-15'], expected: ['Jan 2025', 'Jan 2026', 'Jan 2027'] },
  ])('labels $dates as $expected', ({ dates, expected }) => {
    const ticks = createDateTicks(getExtent(dates.map(getEpochDay)));

    expect(ticks.map(({ label }) => label)).toEqual(expected);
  });
});

import { createTestPoints } from '@dev/testing/sheets/createTestPoints';

import { createTrendPoints, sortChronologically } from './trendPoints';
import type { TrendRow } from './types';

function createRow(fields: Partial<TrendRow>): TrendRow {
  const blankFields = { athlete: '', event: '', date: '', source: '' };
  return { row: 1, time: '0:12.000', linkedSource: 'other', ...blankFields, ...fields };
}

describe('createTrendPoints', () => {
  it.each(['DNF', 'DNS', 'DQ', 'fast', '1:75'])('omits the time %s', (time) => {
    expect(createTrendPoints([createRow({ time })])).toEqual([]);
  });

  it('reads a time and a date that are not canonical', () => {
    const [point] = createTrendPoints([createRow({ time: '12,34', date: '25.01.2027' })]);

    expect(point).toMatchObject({ timeMs: 12_340, date: '2027-01-25' });
  });

  it('keeps a time whose date is ambiguous, without a date', () => {
    expect(createTrendPoints([createRow({ date: '01/02/2027' })])[0].date).toBeNull();
  });

  it('gives athletes that differ in case or spacing their first spelling', () => {
    const rows = [' Mary  Ann', 'mary ann', 'MARYANN'].map((athlete) => createRow({ athlete }));

    const athletes = createTrendPoints(rows).map((point) => point.athlete);

    expect(athletes).toEqual(['Mary Ann', 'Mary Ann', 'Mary Ann']);
  });

  it('gives events that differ in case or spacing their first spelling', () => {
    const rows = ['100 m', '100M', '1000 m'].map((event) => createRow({ event }));

    const events = createTrendPoints(rows).map((point) => point.event);

    expect(events).toEqual(['100 m', '100 m', '1000 m']);
  });

  it.each([
    { source: 'Manual', linkedSource: 'video', expected: 'manual' },
    { source: 'hand timed', linkedSource: 'other', expected: 'manual' },
    { source: ' VIDEO', linkedSource: 'other', expected: 'video' },
    { source: '', linkedSource: 'video', expected: 'video' },
    { source: 'Official', linkedSource: 'other', expected: 'other' },
  ] as const)(
    'reads source "$source" linked to $linkedSource as $expected',
    ({ expected, ...fields }) => {
      expect(createTrendPoints([createRow(fields)])[0].source).toBe(expected);
    },
  );
});

describe('sortChronologically', () => {
  it('orders by date, then by row key', () => {
    const points = createTestPoints([
      { row: 3, date: '2027-01-09' },
      { row: 1, date: '2027-01-09' },
      { row: 2, date: '2026-12-31' },
    ]);

    expect(sortChronologically(points).map(({ row }) => row)).toEqual([2, 1, 3]);
  });

  it('puts undated points first, in their given order', () => {
    const points = createTestPoints([{ row: 1 }, { row: 3, date: null }, { row: 2, date: null }]);

    expect(sortChronologically(points).map(({ row }) => row)).toEqual([3, 2, 1]);
  });
});

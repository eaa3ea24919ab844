import * as fc from 'fast-check';

import { createTestPoints } from '@dev/testing/sheets/createTestPoints';

import { createTrendView, DEFAULT_TREND_FILTER, type TrendFilter } from './trendView';
import { TIME_SOURCES, type TrendPoint } from './types';

const NOW_MS = new Date(2027, 0, 30, 23, 30).getTime();

function createView(points: Partial<TrendPoint>[], filter: Partial<TrendFilter> = {}) {
  return createTrendView(createTestPoints(points), { ...DEFAULT_TREND_FILTER, ...filter }, NOW_MS);
}

it('selects the most recently timed event by default', () => {
  const view = createView([{ event: '100 m' }, { event: '100 m' }, { event: '400 m' }]);

  expect(view.points).toMatchObject([{ event: '400 m' }]);
});

it('treats the times without an event as an event of their own', () => {
  const view = createView([{ event: '' }, { event: '100 m' }], { event: '' });

  expect(view.points).toMatchObject([{ row: 1 }]);
});

it('filters the best times by source', () => {
  const view = createView([{ timeMs: 12_100, source: 'manual' }, { timeMs: 12_340 }], {
    source: 'video',
  });

  expect(view.bestTimes).toMatchObject([{ point: { timeMs: 12_340 } }]);
});

it('keeps every athlete in the best times while one is selected', () => {
  const view = createView([{ athlete: 'Maya' }, { athlete: 'Jonas' }], { athlete: 'Jonas' });

  expect(view.bestTimes.map(({ point }) => point.athlete)).toEqual(['Maya', 'Jonas']);
});

it('ranks every time if the event has one athlete', () => {
  const view = createView([{ timeMs: 12_700 }, { timeMs: 12_340 }]);

  expect(view.bestTimes.map(({ point }) => point.timeMs)).toEqual([12_340, 12_700]);
});

it('selects everyone if the requested athlete has no time in the event', () => {
  const view = createView([{ athlete: 'Jonas', event: '400 m' }, { athlete: 'Maya' }], {
    athlete: 'Jonas',
  });

  expect(view.filter.athlete).toBeNull();
});

it('counts today as the last day of a period', () => {
  const view = createView([{ date: null }, { date: '2026-12-31' }, { date: '2027-01-01' }], {
    periodDays: 30,
  });

  expect(view.points).toMatchObject([{ date: '2027-01-01' }]);
});

it('never mixes events', () => {
  const event = fc.constantFrom('', '100 m', '400 m');
  const athlete = fc.constantFrom('', 'Maya', 'Jonas');
  const source = fc.constantFrom(...TIME_SOURCES);
  const points = fc.array(fc.record({ event, athlete, source, timeMs: fc.nat(100_000) }));
  const filter = fc.record({ event, athlete, source }, { requiredKeys: [] });

  fc.assert(
    fc.property(points, filter, (allPoints, requestedFilter) => {
      const view = createView(allPoints, requestedFilter);
      const shownPoints = [...view.points, ...view.bestTimes.map(({ point }) => point)];
      expect(shownPoints.filter((point) => point.event !== view.filter.event)).toEqual([]);
    }),
    { seed: 1 },
  );
});

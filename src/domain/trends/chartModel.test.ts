import { createTestPoints } from '@dev/testing/sheets/createTestPoints';

import { createChartLayout, createChartModel, findNearestPoint, getLinePoints } from './chartModel';
import type { TrendPoint } from './types';

/** Plots `points` in a 100 × 100 square whose y axis points down. */
function plotPoints(points: Partial<TrendPoint>[]) {
  const model = createChartModel(createTestPoints(points));
  return createChartLayout(model, { start: 0, end: 100 }, { start: 100, end: 0 }).points;
}

it('spaces points by their dates', () => {
  const dates = ['2027-01-01', '2027-01-02', '2027-01-11'];

  expect(plotPoints(dates.map((date) => ({ date }))).map(({ x }) => x)).toEqual([0, 10, 100]);
});

it('draws a faster time lower', () => {
  const points = plotPoints([{ timeMs: 12_400 }, { timeMs: 12_100 }, { timeMs: 12_000 }]);

  expect(points.map(({ y }) => y)).toEqual([0, 75, 100]);
});

it('centers a single point', () => {
  expect(plotPoints([{ timeMs: 12_340 }])).toMatchObject([{ x: 50, y: 50 }]);
});

it('omits undated points from a date axis', () => {
  const points = plotPoints([{ date: null }, { date: '2027-01-01' }, { date: '2027-01-02' }]);

  expect(points.map(({ point }) => point.row)).toEqual([2, 3]);
});

it.each([null, '2027-01-09'])("counts each athlete's runs if every date is %s", (date) => {
  const athletes = ['Maya', 'Jonas', 'Maya', 'Maya', 'Jonas'];

  const points = plotPoints(athletes.map((athlete) => ({ athlete, date })));

  expect(points.map(({ x }) => x)).toEqual([0, 0, 50, 100, 50]);
});

it('draws the line through the fastest time of each date', () => {
  const points = plotPoints([
    { date: '2027-01-01', timeMs: 12_900 },
    { date: '2027-01-01', timeMs: 12_700 },
    { date: '2027-01-08', timeMs: 12_400 },
    { date: '2027-01-08', timeMs: 12_800 },
  ]);

  expect(getLinePoints(points, 1).map(({ point }) => point.timeMs)).toEqual([12_700, 12_400]);
});

it('draws the line through the fastest of the dates that share a bucket', () => {
  const points = plotPoints([
    { date: '2027-01-01', timeMs: 12_900 },
    { date: '2027-01-02', timeMs: 12_700 },
    { date: '2027-01-11', timeMs: 12_800 },
  ]);

  expect(getLinePoints(points, 20).map(({ point }) => point.timeMs)).toEqual([12_700, 12_800]);
});

describe('findNearestPoint', () => {
  const points = plotPoints([{ timeMs: 12_400 }, { timeMs: 12_000 }]);

  it('returns the point nearest to the position', () => {
    expect(findNearestPoint(points, { x: 70, y: 60 })?.timeMs).toBe(12_000);
  });

  it('returns null if every point is beyond maxDistance', () => {
    expect(findNearestPoint(points, { x: 70, y: 60 }, 49)).toBeNull();
  });
});

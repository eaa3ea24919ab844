import { createDateTicks, createRunTicks, createTimeTicks, getEpochDay, type Tick } from './axes';
import { createScale, getExtent, type Interval } from './scale';
import type { TrendPoint } from './types';
import { groupBy } from '../groupBy';

export type ChartModel = {
  /** With fewer than two distinct dates, the x axis counts each athlete's runs instead. */
  xAxis: 'date' | 'run';
  xTicks: Tick[];
  yTicks: Tick[];
  /** In chronological order. A date axis omits the undated points. */
  entries: { point: TrendPoint; xValue: number }[];
};

export type Position = { x: number; y: number };
export type PlottedPoint = Position & { point: TrendPoint };

export type ChartLayout = {
  /** In chronological order. */
  points: PlottedPoint[];
  xTicks: (Tick & { x: number })[];
  gridLineYs: number[];
};

function createDateEntries(points: readonly TrendPoint[]): ChartModel['entries'] {
  return [...groupBy(points, (point) => point.date)].flatMap(([date, datePoints]) => {
    if (date === null) return [];
    const xValue = getEpochDay(date);
    return datePoints.map((point) => ({ point, xValue }));
  });
}

function createRunEntries(points: readonly TrendPoint[]): ChartModel['entries'] {
  const runCounts = new Map<string, number>();
  return points.map((point) => {
    const xValue = (runCounts.get(point.athlete) ?? 0) + 1;
    runCounts.set(point.athlete, xValue);
    return { point, xValue };
  });
}

/** `points` must be in chronological order and not empty. */
export function createChartModel(points: readonly TrendPoint[]): ChartModel {
  const lastDate = points[points.length - 1].date;
  const hasDateRange = points.some(({ date }) => date !== null && date !== lastDate);
  const entries = hasDateRange ? createDateEntries(points) : createRunEntries(points);
  const xExtent = getExtent(entries.map((entry) => entry.xValue));
  return {
    xAxis: hasDateRange ? 'date' : 'run',
    xTicks: hasDateRange ? createDateTicks(xExtent) : createRunTicks(xExtent),
    yTicks: createTimeTicks(getExtent(entries.map((entry) => entry.point.timeMs))),
    entries,
  };
}

/** Maps the first and last tick of each axis to the start and end of its range. */
export function createChartLayout(
  { entries, xTicks, yTicks }: ChartModel,
  xRange: Interval,
  yRange: Interval,
): ChartLayout {
  const getX = createScale(getExtent(xTicks.map((tick) => tick.value)), xRange);
  const getY = createScale(getExtent(yTicks.map((tick) => tick.value)), yRange);
  return {
    points: entries.map(({ point, xValue }) => ({ point, x: getX(xValue), y: getY(point.timeMs) })),
    xTicks: xTicks.map((tick) => ({ ...tick, x: getX(tick.value) })),
    gridLineYs: yTicks.map((tick) => getY(tick.value)),
  };
}

/** Returns the vertices of one athlete's line: the fastest of `points` in each bucket of x. */
export function getLinePoints(
  points: readonly PlottedPoint[],
  bucketWidth: number,
): PlottedPoint[] {
  const fastestByBucket = new Map<number, PlottedPoint>();
  for (const plotted of points) {
    const bucketIndex = Math.floor(plotted.x / bucketWidth);
    const fastest = fastestByBucket.get(bucketIndex);
    if (!fastest || plotted.point.timeMs < fastest.point.timeMs) {
      fastestByBucket.set(bucketIndex, plotted);
    }
  }
  return [...fastestByBucket.values()];
}

/** Returns null if no point is within `maxDistance` of `position`. */
export function findNearestPoint(
  points: readonly PlottedPoint[],
  position: Position,
  maxDistance = Infinity,
): TrendPoint | null {
  let nearest: TrendPoint | null = null;
  let nearestDistance = maxDistance;
  for (const { point, x, y } of points) {
    const distance = Math.hypot(x - position.x, y - position.y);
    if (distance <= nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  }
  return nearest;
}

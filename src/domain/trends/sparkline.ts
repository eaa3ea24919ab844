import type { TrendPoint } from './types';
import { groupBy } from '../groupBy';

const MAX_TIME_COUNT = 10;

export type Sparkline = { athlete: string; event: string; timesMs: number[] };

/**
 * Returns the latest times of one athlete, event and source: the most recently timed combination
 * that has at least two. `points` must be in chronological order.
 */
export function findSparkline(points: readonly TrendPoint[]): Sparkline | null {
  const groups = groupBy(
    [...points].reverse(),
    ({ athlete, event, source }) => `${athlete}\n${event}\n${source}`,
  );
  const series = [...groups.values()].find((group) => group.length >= 2);
  if (!series) return null;
  const timesMs = series.slice(0, MAX_TIME_COUNT).map((point) => point.timeMs);
  return { athlete: series[0].athlete, event: series[0].event, timesMs: timesMs.reverse() };
}

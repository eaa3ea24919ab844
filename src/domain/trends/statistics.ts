import type { TrendPoint } from './types';
import { groupBy } from '../groupBy';

export type TrendSummary = {
  best: TrendPoint;
  latest: TrendPoint;
  averageMs: number;
  count: number;
  /** How much `best` improved on the athlete's previous best from the same source, if any. */
  improvementMs: number | null;
};

/** Equal times share a `rank`, and the following rank is skipped. */
export type RankedPoint = { point: TrendPoint; rank: number; gapToBestMs: number };

/** Returns the first of the fastest points. `points` must not be empty. */
function getBestPoint(points: readonly TrendPoint[]): TrendPoint {
  return points.reduce((best, point) => (point.timeMs < best.timeMs ? point : best));
}

/** `points` must be in chronological order and not empty. */
export function summarizePoints(points: readonly TrendPoint[]): TrendSummary {
  const best = getBestPoint(points);
  // Manual times are biased low, so a time from another source shows no improvement.
  const earlierPoints = points
    .slice(0, points.indexOf(best))
    .filter(({ athlete, source }) => athlete === best.athlete && source === best.source);
  const totalMs = points.reduce((sum, point) => sum + point.timeMs, 0);
  return {
    best,
    latest: points[points.length - 1],
    averageMs: Math.round(totalMs / points.length),
    count: points.length,
    improvementMs:
      earlierPoints.length > 0 ? getBestPoint(earlierPoints).timeMs - best.timeMs : null,
  };
}

/** Returns `points` from the fastest. */
export function rankPoints(points: readonly TrendPoint[]): RankedPoint[] {
  const sorted = [...points].sort((a, b) => a.timeMs - b.timeMs);
  let rank = 1;
  return sorted.map((point, index) => {
    if (index > 0 && point.timeMs > sorted[index - 1].timeMs) rank = index + 1;
    return { point, rank, gapToBestMs: point.timeMs - sorted[0].timeMs };
  });
}

/** Returns each athlete's best point, from the fastest. */
export function rankAthletes(points: readonly TrendPoint[]): RankedPoint[] {
  const groups = groupBy(points, (point) => point.athlete);
  return rankPoints([...groups.values()].map(getBestPoint));
}

/** Returns the fastest point of each event, and every point that ties with it. */
export function listEventBests(points: readonly TrendPoint[]): TrendPoint[] {
  return [...groupBy(points, (point) => point.event).values()].flatMap((eventPoints) => {
    const bestTimeMs = getBestPoint(eventPoints).timeMs;
    return eventPoints.filter((point) => point.timeMs === bestTimeMs);
  });
}

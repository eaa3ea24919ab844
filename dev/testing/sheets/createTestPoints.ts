import type { TrendPoint } from '@/domain/trends/types';

/** Fills in each point's other fields. Row keys count from 1. */
export function createTestPoints(points: readonly Partial<TrendPoint>[]): TrendPoint[] {
  return points.map((fields, index) => ({
    row: index + 1,
    timeMs: 12_000,
    date: '2027-01-09',
    athlete: 'Maya',
    event: '100 m',
    source: 'video',
    ...fields,
  }));
}

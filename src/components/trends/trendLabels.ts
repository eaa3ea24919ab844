import { formatShortDate } from '@/domain/format/formatDate';
import type { TrendView } from '@/domain/trends/trendView';
import type { TimeSource, TrendPoint } from '@/domain/trends/types';

export const SOURCE_LABELS: Record<TimeSource, string> = {
  video: 'Video',
  manual: 'Manual',
  other: 'Typed in',
};

export function getAthleteLabel(athlete: string): string {
  return athlete || 'No name';
}

export function getEventLabel(event: string): string {
  return event || 'No event';
}

/** Returns the date of `point`, and its source if the view's event has several. */
export function listPointDetails(point: TrendPoint, view: TrendView, nowMs: number): string[] {
  return [
    ...(point.date ? [formatShortDate(point.date, nowMs)] : []),
    ...(view.sources.length > 1 ? [SOURCE_LABELS[point.source]] : []),
  ];
}

import dayjs from 'dayjs';

import { rankAthletes, type RankedPoint, rankPoints } from './statistics';
import { TIME_SOURCES, type TimeSource, type TrendPoint } from './types';
import { formatIsoDate } from '../format/formatDate';

/** Null selects everything, except for `event`, where it selects the most recently timed one. */
export type TrendFilter = {
  event: string | null;
  athlete: string | null;
  source: TimeSource | null;
  periodDays: number | null;
};

export const DEFAULT_TREND_FILTER: TrendFilter = {
  event: null,
  athlete: null,
  source: null,
  periodDays: null,
};

export type TrendView = {
  /** The requested filter, without the choices that the event does not offer. */
  filter: TrendFilter & { event: string };
  /** From the most recently timed. */
  events: string[];
  /** The athletes of the event, from the fastest. */
  athletes: string[];
  /** The sources of the event. */
  sources: TimeSource[];
  /** The points that match the whole filter, in chronological order. */
  points: TrendPoint[];
  /** Each athlete's best time, or every time if the event has one athlete. */
  bestTimes: RankedPoint[];
};

function filterByPeriod(
  points: TrendPoint[],
  periodDays: number | null,
  nowMs: number,
): TrendPoint[] {
  if (periodDays === null) return points;
  const lastExcludedDate = formatIsoDate(dayjs(nowMs).subtract(periodDays, 'day').valueOf());
  return points.filter(({ date }) => date !== null && date > lastExcludedDate);
}

/** Selects the points of exactly one event. `allPoints` must be in chronological order. */
export function createTrendView(
  allPoints: readonly TrendPoint[],
  requested: TrendFilter,
  nowMs: number,
): TrendView {
  const events = [...new Set(allPoints.map((point) => point.event).reverse())];
  const event = events.find((name) => name === requested.event) ?? events[0] ?? '';
  const eventPoints = allPoints.filter((point) => point.event === event);

  const athletes = rankAthletes(eventPoints).map(({ point }) => point.athlete);
  const athlete = athletes.find((name) => name === requested.athlete) ?? null;
  const sources = TIME_SOURCES.filter((name) => eventPoints.some((point) => point.source === name));
  const source = sources.find((name) => name === requested.source) ?? null;

  const sourcePoints = eventPoints.filter((point) => source === null || point.source === source);
  const periodPoints = filterByPeriod(sourcePoints, requested.periodDays, nowMs);
  return {
    filter: { event, athlete, source, periodDays: requested.periodDays },
    events,
    athletes,
    sources,
    points: periodPoints.filter((point) => athlete === null || point.athlete === athlete),
    bestTimes: athletes.length > 1 ? rankAthletes(periodPoints) : rankPoints(periodPoints),
  };
}

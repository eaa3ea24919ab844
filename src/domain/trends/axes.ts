import dayjs from 'dayjs';

import type { Interval } from './scale';
import { formatInteger } from '../format/formatQuantity';
import { formatSeconds, formatTime } from '../format/formatTime';
import { MS_PER_DAY, MS_PER_HOUR } from '../timeUnits';

export type Tick = { value: number; label: string };

const MAX_DAY_LABEL_SPAN_DAYS = 300;

const MAX_TIME_STEP_COUNT = 4;
const TIME_STEPS_MS = [
  ...[10, 20, 50, 100, 200, 500],
  ...[1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000),
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * 60_000),
  ...[1, 2, 5, 10, 25, 100, 250].map((hours) => hours * MS_PER_HOUR),
];

/** Returns the days since 1970-01-01. An ISO date parses as UTC, so no time zone is involved. */
export function getEpochDay(isoDate: string): number {
  return Date.parse(isoDate) / MS_PER_DAY;
}

/** Returns at least two evenly spaced, round times that enclose `extent`, from the lowest. */
export function createTimeTicks({ start, end }: Interval): Tick[] {
  const stepMs =
    TIME_STEPS_MS.find(
      (step) => Math.ceil(end / step) - Math.floor(start / step) <= MAX_TIME_STEP_COUNT,
    ) ?? TIME_STEPS_MS[TIME_STEPS_MS.length - 1];
  const marginStepCount = start === end ? 1 : 0;
  const firstStep = Math.max(0, Math.floor(start / stepMs) - marginStepCount);
  const lastStep = Math.ceil(end / stepMs) + marginStepCount;

  function formatLabel(timeMs: number): string {
    if (lastStep * stepMs < 60_000) return formatSeconds(timeMs).slice(0, -1);
    return formatTime(timeMs).slice(0, stepMs < 1000 ? -1 : -'.000'.length);
  }

  return Array.from({ length: lastStep - firstStep + 1 }, (_, index) => {
    const value = (firstStep + index) * stepMs;
    return { value, label: formatLabel(value) };
  });
}

/** Returns the distinct values among the ends of an integer interval and its midpoint. */
function getEndsAndMidpoint({ start, end }: Interval): number[] {
  return [...new Set([start, Math.round((start + end) / 2), end])];
}

/** `extent` is in epoch days. */
export function createDateTicks(extent: Interval): Tick[] {
  const format = extent.end - extent.start > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM YYYY' : 'D MMM';
  return getEndsAndMidpoint(extent).map((value) => {
    const [isoDate] = new Date(value * MS_PER_DAY).toISOString().split('T');
    return { value, label: dayjs(isoDate).format(format) };
  });
}

/** `extent` is in one-based run numbers. */
export function createRunTicks(extent: Interval): Tick[] {
  return getEndsAndMidpoint(extent).map((value) => ({
    value,
    label: `Run ${formatInteger(value)}`,
  }));
}

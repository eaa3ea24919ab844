import dayjs from 'dayjs';

/** Formats the local calendar date of `timeMs` as YYYY-MM-DD. */
export function formatIsoDate(timeMs: number): string {
  return dayjs(timeMs).format('YYYY-MM-DD');
}

export function formatTimeOfDay(timeMs: number): string {
  return dayjs(timeMs).format('HH:mm');
}

/** Formats an epoch time or an ISO date as "9 Jan", with the year if it is not that of `nowMs`. */
export function formatShortDate(date: number | string, nowMs: number): string {
  return dayjs(date).format(dayjs(date).isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Today" or "Yesterday", and null for any other local date. */
export function findRelativeDayName(timeMs: number, nowMs: number): string | null {
  const now = dayjs(nowMs);
  if (now.isSame(timeMs, 'day')) return 'Today';
  if (now.subtract(1, 'day').isSame(timeMs, 'day')) return 'Yesterday';
  return null;
}

/** Formats as "Today", "Yesterday" or "Thursday 7 January", with the year if it is not current. */
export function formatDayHeading(timeMs: number, nowMs: number): string {
  const day = dayjs(timeMs);
  const template = day.isSame(nowMs, 'year') ? 'dddd D MMMM' : 'dddd D MMMM YYYY';
  return findRelativeDayName(timeMs, nowMs) ?? day.format(template);
}

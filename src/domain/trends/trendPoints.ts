import type { TimeSource, TrendPoint, TrendRow } from './types';
import { getNameKey, normalizeName } from '../names';
import { readIsoDate } from '../sheets/values/parseDate';
import { readTimeMs } from '../sheets/values/parseTime';

export function findTimeSource(text: string): TimeSource | null {
  const key = getNameKey(text);
  if (key.startsWith('video')) return 'video';
  return /^(manual|hand(-?timed)?$|stopwatch)/.test(key) ? 'manual' : null;
}

/** A sheet repeats its names and dates, so each distinct text is parsed once. */
function memoizeParser<Result>(parseText: (text: string) => Result): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = parseText(text);
      resultsByText.set(text, result);
    }
    return result;
  };
}

/** Returns a function that maps names that differ in case or spacing to their first spelling. */
function createNameResolver(): (text: string) => string {
  const namesByKey = new Map<string, string>();
  return memoizeParser((text) => {
    const key = getNameKey(text);
    const name = namesByKey.get(key) ?? normalizeName(text);
    namesByKey.set(key, name);
    return name;
  });
}

/** Omits rows whose time is a status, such as DNF, or is not a time. Keeps the order of `rows`. */
export function createTrendPoints(rows: readonly TrendRow[]): TrendPoint[] {
  const resolveAthlete = createNameResolver();
  const resolveEvent = createNameResolver();
  const readDate = memoizeParser(readIsoDate);
  const readSource = memoizeParser(findTimeSource);

  const points: TrendPoint[] = [];
  for (const row of rows) {
    const timeMs = readTimeMs(row.time);
    if (timeMs === null) continue;
    points.push({
      row: row.row,
      timeMs,
      date: readDate(row.date),
      athlete: resolveAthlete(row.athlete),
      event: resolveEvent(row.event),
      source: readSource(row.source) ?? row.linkedSource,
    });
  }
  return points;
}

/**
 * Returns the undated points in their given order, then the others by date. Within a date the row
 * key decides, because it records the order of entry even after the sheet is sorted.
 */
export function sortChronologically(points: readonly TrendPoint[]): TrendPoint[] {
  return [...points].sort((a, b) => {
    if (a.date === b.date) return a.date === null ? 0 : a.row - b.row;
    return (a.date ?? '') < (b.date ?? '') ? -1 : 1;
  });
}

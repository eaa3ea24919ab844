import type { FieldValues, Result, ResultField } from './types';
import { formatTime } from '../format/formatTime';
import { createRoleColumn } from '../sheets/columns';
import { MAX_COLUMN_COUNT } from '../sheets/limits';
import type { Column, ColumnDefinition, ColumnRole } from '../sheets/types';
import { sumDurations } from '../stopwatch/laps';

const FIELDS_BEFORE_LAPS = [
  'athlete',
  'date',
  'time',
  'event',
  'source',
  'rank',
  'gapToPrevious',
  'gapToWinner',
] as const;
const FIELDS_AFTER_LAPS = ['moreLaps', 'lastLap'] as const;

/** Leaves a column for every other field, so that any result fits a new sheet. */
const MAX_LAP_COLUMN_COUNT =
  MAX_COLUMN_COUNT - FIELDS_BEFORE_LAPS.length - FIELDS_AFTER_LAPS.length;

/** Returns N for the field `lapN`, and null for any other field. */
export function findLapNumber(field: ResultField): number | null {
  return field.startsWith('lap') ? Number(field.slice('lap'.length)) : null;
}

/** Returns the field that the role of `column` names. */
export function findColumnField({ role, lapNumber }: Column): ResultField | null {
  return role === 'lap' ? `lap${lapNumber ?? 1}` : role;
}

export function createFieldColumn(field: ResultField): ColumnDefinition {
  if (field === 'moreLaps') return { title: 'More laps', type: 'text' };
  const lapNumber = findLapNumber(field);
  return createRoleColumn(lapNumber === null ? (field as ColumnRole) : 'lap', lapNumber);
}

export function formatResult(result: Result): FieldValues {
  const { label, event, date, source, timeMs, lapsMs, rank, gapToPreviousMs, gapToWinnerMs } =
    result;
  const values: FieldValues = { date, source, time: formatTime(timeMs) };
  if (label) values.athlete = label;
  if (event) values.event = event;
  if (rank) values.rank = String(rank);
  if (typeof gapToPreviousMs === 'number') values.gapToPrevious = formatTime(gapToPreviousMs);
  if (typeof gapToWinnerMs === 'number') values.gapToWinner = formatTime(gapToWinnerMs);

  lapsMs.slice(0, MAX_LAP_COLUMN_COUNT).forEach((lapMs, index) => {
    values[`lap${index + 1}`] = formatTime(lapMs);
  });
  if (lapsMs.length > MAX_LAP_COLUMN_COUNT) {
    values.moreLaps = lapsMs.slice(MAX_LAP_COLUMN_COUNT).map(formatTime).join(', ');
  }
  const lastLapMs = timeMs - sumDurations(lapsMs);
  if (lapsMs.length > 0 && lastLapMs > 0) values.lastLap = formatTime(lastLapMs);
  return values;
}

/**
 * Lists the fields for which any of `rows` has a value, in the order of a new sheet's columns.
 * `athlete` is always listed, so that a missing name can be typed into the sheet.
 */
export function listFields(rows: readonly FieldValues[]): ResultField[] {
  const usedFields = new Set(['athlete', ...rows.flatMap(Object.keys)] as ResultField[]);
  const lapFields = [...usedFields].filter((field) => findLapNumber(field) !== null);
  return [...FIELDS_BEFORE_LAPS, ...lapFields, ...FIELDS_AFTER_LAPS].filter((field) =>
    usedFields.has(field),
  );
}

import { getNameKey } from '../names';
import { findTimeSource } from './trendPoints';
import type { FieldColumns } from './types';
import type { CellContent, Column, RowCells } from '../sheets/types';
import { readIsoDate } from '../sheets/values/parseDate';

export type DetectedColumns = {
  /** Every column that can be charted. The result columns come first. */
  timeColumns: Column[];
  /** The time columns that hold whole results rather than laps, gaps or rests. */
  resultColumns: Column[];
  fields: FieldColumns;
};

const MAX_INSPECTED_COLUMN_COUNT = 20;

// These patterns match the key that getTitleKey returns.
const ATHLETE_TITLE =
  /^(athlete|competitor|runner|swimmer|rider|player|student|label|who)(name)?$|^(first|last|full|sur)?name$/;
const EVENT_TITLE = /^(event|distance|stroke|discipline|drill|exercise|course|test)(name)?$/;
const NON_ATHLETE_TITLE =
  /^(note|comment|remark|condition|weather|location|venue|meet|team|club)s?$/;
const BIRTH_DATE_TITLE = /birth|^(born|dob)$/;
const NON_RESULT_TITLE = /^(lap|lastlap|split|gap|behind|diff|rest|recovery)/;

const DISTANCE_VALUE = /^(\d+ ?[x×] ?)?[\d.,]+ ?(m|km|k|y|yds?|mi|miles?)(h|\s|$)/i;
const NUMERIC_VALUE = /^[\d\s.,:+-]+$/;

/** Returns the lower-case title without spaces or a unit in parentheses. */
function getTitleKey(column: Column): string {
  return getNameKey(column.title).replace(/\(.*\)/, '');
}

/** Returns the columns in which more than half of the sampled values satisfy `predicate`. */
function filterByValues(
  columns: readonly Column[],
  sampleRows: readonly RowCells[],
  predicate: (cell: CellContent) => boolean,
): Column[] {
  return columns.filter(({ key }) => {
    const cells = sampleRows.flatMap((row) => (row[key]?.value ? [row[key]] : []));
    return cells.filter(predicate).length > cells.length / 2;
  });
}

function filterByTitle(columns: readonly Column[], pattern: RegExp): Column[] {
  return columns.filter((column) => pattern.test(getTitleKey(column)));
}

/** Returns the keys of the first list that is not empty. */
function getFirstMatchKeys(...matches: (readonly Column[])[]): number[] {
  return (matches.find((columns) => columns.length > 0) ?? []).map(({ key }) => key);
}

/** Returns the columns whose purpose detectColumns infers from their titles and sampled values. */
export function getInspectedColumns(columns: readonly Column[]): Column[] {
  return columns
    .filter(({ type, role }) => type === 'text' && role === null)
    .slice(0, MAX_INSPECTED_COLUMN_COUNT);
}

/** Finds the columns that Trends reads: by role, then by type or title, then by their values. */
export function detectColumns(
  columns: readonly Column[],
  sampleRows: readonly RowCells[],
): DetectedColumns {
  const inspected = getInspectedColumns(columns);
  const filterByRole = (role: Column['role']): Column[] =>
    columns.filter((column) => column.role === role);

  const timeColumns = [
    ...columns.filter(({ type }) => type === 'time'),
    ...filterByValues(inspected, sampleRows, ({ type }) => type === 'time'),
  ];
  const resultColumns = [
    ...timeColumns.filter(({ role }) => role === 'time'),
    ...timeColumns.filter((column) => !column.role && !NON_RESULT_TITLE.test(getTitleKey(column))),
  ];

  const date = getFirstMatchKeys(
    filterByRole('date'),
    columns.filter(
      (column) => column.type === 'date' && !BIRTH_DATE_TITLE.test(getTitleKey(column)),
    ),
    filterByValues(inspected, sampleRows, ({ value }) => readIsoDate(value) !== null),
  ).slice(0, 1);
  const event = getFirstMatchKeys(
    [...filterByRole('event'), ...filterByTitle(inspected, EVENT_TITLE)],
    filterByValues(inspected, sampleRows, ({ value }) => DISTANCE_VALUE.test(value)).slice(0, 1),
  );
  const source = getFirstMatchKeys(
    filterByRole('source'),
    filterByValues(inspected, sampleRows, ({ value }) => findTimeSource(value) !== null),
  ).slice(0, 1);

  const usedKeys = new Set([...date, ...event, ...source, ...timeColumns.map(({ key }) => key)]);
  const unused = inspected.filter(
    (column) => !usedKeys.has(column.key) && !NON_ATHLETE_TITLE.test(getTitleKey(column)),
  );
  const athlete = getFirstMatchKeys(
    filterByRole('athlete'),
    filterByTitle(unused, ATHLETE_TITLE),
    filterByValues(unused, sampleRows, ({ value }) => !NUMERIC_VALUE.test(value)).slice(0, 1),
  );

  return {
    timeColumns: [...new Set([...resultColumns, ...timeColumns])],
    resultColumns,
    fields: { athlete, event, date, source },
  };
}

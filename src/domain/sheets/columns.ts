import type { Column, ColumnDefinition, ColumnRole } from './types';

const DEFAULT_COLUMN_WIDTH = 116;

const ROLE_DEFAULTS: Record<ColumnRole, Pick<Column, 'title' | 'type' | 'width'>> = {
  athlete: { title: 'Athlete', type: 'text', width: 104 },
  event: { title: 'Event', type: 'text', width: 92 },
  date: { title: 'Date', type: 'date', width: 116 },
  time: { title: 'Time', type: 'time', width: 100 },
  rank: { title: 'Rank', type: 'text', width: 84 },
  gapToPrevious: { title: 'Gap to previous', type: 'time', width: 152 },
  gapToWinner: { title: 'Gap to winner', type: 'time', width: 140 },
  lap: { title: 'Lap', type: 'time', width: 100 },
  lastLap: { title: 'Last lap', type: 'time', width: 104 },
  source: { title: 'Source', type: 'text', width: 100 },
};

/** Returns the default column for `role`. `lapNumber` is one-based and only for the "lap" role. */
export function createRoleColumn(
  role: ColumnRole,
  lapNumber: number | null = null,
): Required<ColumnDefinition> {
  const defaults = ROLE_DEFAULTS[role];
  const title = lapNumber === null ? defaults.title : `${defaults.title} ${lapNumber}`;
  return { ...defaults, title, role, lapNumber };
}

/** Fills the optional fields of `definition` with their defaults. */
export function createColumn(definition: ColumnDefinition, key: number, index: number): Column {
  const { title, type, role = null, lapNumber = null, width = DEFAULT_COLUMN_WIDTH } = definition;
  return { key, index, title, type, role, lapNumber, width };
}

/** Returns "Column N" with the lowest unused N above the count of `columns`. */
export function createColumnTitle(columns: readonly Pick<Column, 'title'>[]): string {
  const titles = new Set(columns.map((column) => column.title));
  let columnNumber = columns.length + 1;
  while (titles.has(`Column ${columnNumber}`)) columnNumber += 1;
  return `Column ${columnNumber}`;
}

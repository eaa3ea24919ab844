import { MAX_ROW_COUNT } from '@/domain/sheets/limits';
import type { CellAddress, Column } from '@/domain/sheets/types';
import {
  detectColumns,
  type DetectedColumns,
  getInspectedColumns,
} from '@/domain/trends/detectColumns';
import { findSparkline, type Sparkline } from '@/domain/trends/sparkline';
import { listEventBests } from '@/domain/trends/statistics';
import { createTrendPoints, sortChronologically } from '@/domain/trends/trendPoints';
import type { FieldColumns, TrendPoint } from '@/domain/trends/types';

import { listBestTimeCandidates, listSampleRows, listTrendRows } from './trendRepository';
import type { Session } from '../Database';
import { listColumns } from '../sheets/columnRepository';
import { countRows } from '../sheets/rowRepository';
import { findSheet } from '../sheets/sheetRepository';

// The highlight is read again after every edit of a time, so its work is bounded at any sheet size.
const MAX_HIGHLIGHTED_COLUMN_COUNT = 12;
const MAX_HIGHLIGHT_CELL_COUNT = 2 * MAX_ROW_COUNT;

const SPARKLINE_ROW_COUNT = 200;

/** The user's choices, which override the detected columns. */
export type ColumnOverrides = { timeColumnKey?: number; fields?: Partial<FieldColumns> };

export type Trend = {
  sheetName: string;
  columns: readonly Column[];
  timeColumns: readonly Column[];
  /** Null if the sheet has no time column. */
  timeColumn: Column | null;
  fields: FieldColumns;
  /** Of every event, in chronological order. */
  points: readonly TrendPoint[];
};

export type BestTimes = {
  cells: CellAddress[];
  /** The columns whose values can change `cells`. */
  inputColumnKeys: number[];
};

async function readColumns(
  session: Session,
  sheetId: string,
): Promise<DetectedColumns & { columns: Column[] }> {
  const columns = await listColumns(session, sheetId);
  const sampleRows = await listSampleRows(session, sheetId, getInspectedColumns(columns));
  return { columns, ...detectColumns(columns, sampleRows) };
}

/** Resolves to null if the sheet does not exist. */
export async function readTrend(
  session: Session,
  sheetId: string,
  overrides: ColumnOverrides,
): Promise<Trend | null> {
  const sheet = await findSheet(session, sheetId);
  if (!sheet) return null;
  const { columns, timeColumns, fields: detectedFields } = await readColumns(session, sheetId);
  const timeColumn =
    timeColumns.find(({ key }) => key === overrides.timeColumnKey) ?? timeColumns.at(0) ?? null;
  const fields = { ...detectedFields, ...overrides.fields };
  const rows = timeColumn ? await listTrendRows(session, sheetId, { timeColumn, fields }) : [];
  const points = sortChronologically(createTrendPoints(rows));
  return { sheetName: sheet.name, columns, timeColumns, timeColumn, fields, points };
}

/** Returns the cell of each event's best time, in as many result columns as the limits allow. */
export async function readBestTimes(session: Session, sheetId: string): Promise<BestTimes> {
  const { columns, resultColumns, fields } = await readColumns(session, sheetId);
  const rowCount = await countRows(session, sheetId);
  const columnCount = Math.min(
    MAX_HIGHLIGHTED_COLUMN_COUNT,
    Math.floor(MAX_HIGHLIGHT_CELL_COUNT / Math.max(1, rowCount)),
  );
  const highlightedColumns = resultColumns.slice(0, columnCount);

  const cells: CellAddress[] = [];
  for (const timeColumn of highlightedColumns) {
    const rows = await listBestTimeCandidates(session, sheetId, { timeColumn, fields });
    const points = createTrendPoints(rows);
    cells.push(...listEventBests(points).map(({ row }) => ({ row, col: timeColumn.key })));
  }
  const inputColumns = [...highlightedColumns, ...getInspectedColumns(columns)];
  return { cells, inputColumnKeys: [...inputColumns.map(({ key }) => key), ...fields.event] };
}

export async function readSparkline(session: Session, sheetId: string): Promise<Sparkline | null> {
  const { resultColumns, fields } = await readColumns(session, sheetId);
  if (resultColumns.length === 0) return null;
  const rows = await listTrendRows(session, sheetId, {
    timeColumn: resultColumns[0],
    fields,
    latestRowCount: SPARKLINE_ROW_COUNT,
  });
  // In a sheet with an athlete column, the unnamed times can belong to different athletes.
  const attributablePoints = createTrendPoints(rows).filter(
    ({ athlete }) => athlete !== '' || fields.athlete.length === 0,
  );
  return findSparkline(sortChronologically(attributablePoints));
}

import { type SQL, sql } from 'drizzle-orm';

import type { Column, RowCells } from '@/domain/sheets/types';
import type { FieldColumns, TrendRow } from '@/domain/trends/types';

import type { Session } from '../Database';
import { readCellWindow } from '../sheets/cellRepository';
import { selectJson } from '../sheets/jsonQueries';

const SAMPLE_ROW_COUNT = 20;

/** Matches m:ss.SSS with one minute digit. */
const CANONICAL_TIME_GLOB = '[0-9]:[0-5][0-9].[0-9][0-9][0-9]';

export type TrendRowQuery = {
  timeColumn: Column;
  fields: FieldColumns;
  /** Limits the result to this many rows: those with the latest date text, then the last ones. */
  latestRowCount?: number;
};

/** Returns the cells that `columns` have in the first rows of the sheet. */
export async function listSampleRows(
  session: Session,
  sheetId: string,
  columns: readonly Column[],
): Promise<RowCells[]> {
  if (columns.length === 0) return [];
  const rowKeys = await selectJson<number[]>(
    session,
    sql`SELECT json_group_array(key) FROM sheet_rows
        WHERE sheet_id = ${sheetId} AND "index" < ${SAMPLE_ROW_COUNT}`,
  );
  const columnKeys = columns.map(({ key }) => key);
  const window = await readCellWindow(session, sheetId, { rowKeys, columnKeys });
  return rowKeys.map((rowKey) => window[rowKey] ?? {});
}

/** Selects the joined values that `columnKeys` have in the row aliased as `sheet_row`. */
function selectField(sheetId: string, columnKeys: readonly number[]): SQL {
  const values = columnKeys.map(
    (columnKey) => sql`coalesce((SELECT value FROM cells
      WHERE sheet_id = ${sheetId} AND row = sheet_row.key AND col = ${columnKey}), '')`,
  );
  return values.length > 0 ? sql.join(values, sql` || ' ' || `) : sql`''`;
}

/** Selects the rows whose cell in `timeColumn` is a time cell with a value. */
function selectTimedRows(sheetId: string, timeColumn: Column): SQL {
  return sql`
    SELECT key, "index", marker_id, value AS time
    FROM sheet_rows AS sheet_row CROSS JOIN cells
    WHERE sheet_row.sheet_id = ${sheetId}
      AND cells.sheet_id = ${sheetId} AND row = key AND col = ${timeColumn.key}
      AND value != '' AND coalesce(type, ${timeColumn.type}) = 'time'`;
}

/** Returns the timed rows in display order. */
export function listTrendRows(
  session: Session,
  sheetId: string,
  { timeColumn, fields, latestRowCount }: TrendRowQuery,
): Promise<TrendRow[]> {
  const date = selectField(sheetId, fields.date);
  const limit =
    latestRowCount === undefined
      ? sql``
      : sql`ORDER BY ${date} DESC, "index" DESC LIMIT ${latestRowCount}`;
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
          'row', key,
          'time', time,
          'date', ${date},
          'athlete', ${selectField(sheetId, fields.athlete)},
          'event', ${selectField(sheetId, fields.event)},
          'source', ${selectField(sheetId, fields.source)},
          'linkedSource', CASE
            WHEN marker_id IS NOT NULL THEN 'video'
            WHEN key IN (SELECT row FROM stopwatch_runs WHERE sheet_id = ${sheetId}) THEN 'manual'
            ELSE 'other' END
        ) ORDER BY "index")
        FROM (${selectTimedRows(sheetId, timeColumn)} ${limit}) AS sheet_row`,
  );
}

/**
 * Returns the timed rows that can hold the best time of an event, with only their time and event.
 * Canonical times of equal length sort as text, so SQLite drops all but the lowest of them per event
 * text. Every other value is returned for the caller to parse.
 */
export function listBestTimeCandidates(
  session: Session,
  sheetId: string,
  { timeColumn, fields }: Omit<TrendRowQuery, 'latestRowCount'>,
): Promise<TrendRow[]> {
  return selectJson(
    session,
    sql`WITH times AS MATERIALIZED (
          SELECT key, time, ${selectField(sheetId, fields.event)} AS event,
            time GLOB ${CANONICAL_TIME_GLOB} OR time GLOB ${`[0-5]${CANONICAL_TIME_GLOB}`}
              AS is_canonical
          FROM (${selectTimedRows(sheetId, timeColumn)}) AS sheet_row)
        SELECT json_group_array(json_object(
          'row', key, 'time', time, 'event', event,
          'date', '', 'athlete', '', 'source', '', 'linkedSource', 'other'))
        FROM times
        WHERE NOT is_canonical OR (event, time) IN (
          SELECT event, min(time) FROM times WHERE is_canonical GROUP BY event, length(time))`,
  );
}

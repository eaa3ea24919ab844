import { type SQL, sql } from 'drizzle-orm';

import type { Column, RowCells } from '@/domain/sheets/types';
import type { FieldColumns, TrendField, TrendRow } from '@/domain/trends/types';

import type { Session } from './Database';
import { readCellWindow } from './sheets/cellRepository';
import { selectJson } from './sheets/jsonQueries';

const SAMPLE_ROW_COUNT = 20;

export type TrendRowQuery = {
  timeColumn: Column;
  /** An absent field is read as an empty string. */
  fields: Partial<FieldColumns>;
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

/** Returns the rows whose cell in `timeColumn` is a time cell with a value, in display order. */
export function listTrendRows(
  session: Session,
  sheetId: string,
  { timeColumn, fields, latestRowCount }: TrendRowQuery,
): Promise<TrendRow[]> {
  function selectField(field: TrendField): SQL {
    const values = (fields[field] ?? []).map(
      (columnKey) => sql`coalesce((SELECT value FROM cells
        WHERE sheet_id = ${sheetId} AND row = sheet_row.key AND col = ${columnKey}), '')`,
    );
    return values.length > 0 ? sql.join(values, sql` || ' ' || `) : sql`''`;
  }

  const limit =
    latestRowCount === undefined
      ? sql``
      : sql`ORDER BY ${selectField('date')} DESC, "index" DESC LIMIT ${latestRowCount}`;
  const timedRows = sql`
    SELECT key, "index", marker_id, value AS time
    FROM sheet_rows AS sheet_row CROSS JOIN cells
    WHERE sheet_row.sheet_id = ${sheetId}
      AND cells.sheet_id = ${sheetId} AND row = key AND col = ${timeColumn.key}
      AND value != '' AND coalesce(type, ${timeColumn.type}) = 'time'
    ${limit}`;

  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
          'row', key,
          'time', time,
          'athlete', ${selectField('athlete')},
          'event', ${selectField('event')},
          'date', ${selectField('date')},
          'source', ${selectField('source')},
          'linkedSource', CASE
            WHEN marker_id IS NOT NULL THEN 'video'
            WHEN key IN (SELECT row FROM stopwatch_runs WHERE sheet_id = ${sheetId}) THEN 'manual'
            ELSE 'other' END
        ) ORDER BY "index") FROM (${timedRows}) AS sheet_row`,
  );
}

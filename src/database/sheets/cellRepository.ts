import { type SQL, sql } from 'drizzle-orm';

import type {
  Cell,
  CellAddress,
  CellValueUpdate,
  CellWindow,
  WindowKeys,
} from '@/domain/sheets/types';

import { createKeySubquery, selectJson } from './jsonQueries';
import type { Session } from '../Database';

/** Naming the rows turns a scan of the whole sheet into one primary key lookup per row. */
function matchColumnCells(sheetId: string, columnKey: number): SQL {
  return sql`sheet_id = ${sheetId} AND col = ${columnKey}
    AND row IN (SELECT key FROM sheet_rows WHERE sheet_id = ${sheetId})`;
}

function selectCells(session: Session, condition: SQL): Promise<Cell[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
          'row', row, 'col', col, 'value', value, 'type', type, 'comment', comment))
        FROM cells WHERE ${condition}`,
  );
}

/** Returns a blank cell if none is stored at the address. */
export async function getCell(
  session: Session,
  sheetId: string,
  { row, col }: CellAddress,
): Promise<Cell> {
  const condition = sql`sheet_id = ${sheetId} AND row = ${row} AND col = ${col}`;
  const [cell] = await selectCells(session, condition);
  return cell ?? { row, col, value: '', type: null, comment: null };
}

/** Returns the stored cells of the rows, in no defined order. */
export function listRowCells(
  session: Session,
  sheetId: string,
  rowKeys: readonly number[],
): Promise<Cell[]> {
  return selectCells(session, sql`sheet_id = ${sheetId} AND row IN ${createKeySubquery(rowKeys)}`);
}

/** Returns the stored cells of the column, in no defined order. */
export function listColumnCells(
  session: Session,
  sheetId: string,
  columnKey: number,
): Promise<Cell[]> {
  return selectCells(session, matchColumnCells(sheetId, columnKey));
}

export function listCommentedColumnKeys(session: Session, sheetId: string): Promise<number[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(DISTINCT col)
        FROM cells WHERE sheet_id = ${sheetId} AND comment IS NOT NULL`,
  );
}

export async function readCellWindow(
  session: Session,
  sheetId: string,
  { rowKeys, columnKeys }: WindowKeys,
): Promise<CellWindow> {
  const rows = await session.values<[row: number, cellsJson: string]>(sql`
    SELECT row, json_group_object(col, json_object('value', value, 'type', type, 'comment', comment))
    FROM cells
    WHERE sheet_id = ${sheetId}
      AND row IN ${createKeySubquery(rowKeys)} AND col IN ${createKeySubquery(columnKeys)}
    GROUP BY row`);
  return Object.fromEntries(rows.map(([row, cellsJson]) => [row, JSON.parse(cellsJson)]));
}

/** Inserts `cells`, applies `assignments` to those that exist, and skips those of deleted rows. */
async function upsertCells(
  session: Session,
  sheetId: string,
  cells: readonly (CellValueUpdate | Cell)[],
  assignments: SQL,
): Promise<void> {
  await session.run(sql`
    INSERT INTO cells (sheet_id, row, col, value, type, comment)
    SELECT sheet_id, sheet_rows.key, item.value ->> 'col',
      item.value ->> 'value', item.value ->> 'type', item.value ->> 'comment'
    FROM json_each(${JSON.stringify(cells)}) AS item CROSS JOIN sheet_rows
    WHERE sheet_id = ${sheetId} AND sheet_rows.key = item.value ->> 'row'
    ON CONFLICT DO UPDATE SET ${assignments}`);

  const clearedRowKeys = cells.filter((cell) => cell.value === '').map((cell) => cell.row);
  if (clearedRowKeys.length === 0) return;
  await session.run(sql`
    DELETE FROM cells
    WHERE sheet_id = ${sheetId} AND row IN ${createKeySubquery(clearedRowKeys)}
      AND value = '' AND comment IS NULL`);
}

/**
 * Sets the value and type of each cell, and keeps the comment of a cell that exists. Each `col`
 * must be a column of the sheet.
 */
export function writeCellValues(
  session: Session,
  sheetId: string,
  cells: readonly (CellValueUpdate | Cell)[],
): Promise<void> {
  return upsertCells(session, sheetId, cells, sql`value = excluded.value, type = excluded.type`);
}

export function writeCellComment(
  session: Session,
  sheetId: string,
  { row, col, comment }: CellAddress & Pick<Cell, 'comment'>,
): Promise<void> {
  const cell: Cell = { row, col, value: '', type: null, comment };
  return upsertCells(session, sheetId, [cell], sql`comment = excluded.comment`);
}

export async function deleteColumnCells(
  session: Session,
  sheetId: string,
  columnKey: number,
): Promise<void> {
  await session.run(sql`DELETE FROM cells WHERE ${matchColumnCells(sheetId, columnKey)}`);
}

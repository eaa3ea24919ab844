import { and, eq, gte, type SQL, sql } from 'drizzle-orm';

import { clamp } from '@/domain/clamp';
import { MissingTargetError } from '@/domain/sheets/errors';
import { assertRowCount } from '@/domain/sheets/limits';
import type { CellValueUpdate, SheetRow } from '@/domain/sheets/types';

import { allocateKeys } from './allocateKeys';
import { writeCellValues } from './cellRepository';
import { selectJson } from './jsonQueries';
import type { Session } from '../Database';
import { sheetRows } from '../schema/sheets';

export type NewRow = { markerId?: string | null; cells: readonly Omit<CellValueUpdate, 'row'>[] };

function matchRow(sheetId: string, rowKey: number): SQL | undefined {
  return and(eq(sheetRows.sheetId, sheetId), eq(sheetRows.key, rowKey));
}

export async function countRows(session: Session, sheetId: string): Promise<number> {
  return session.$count(sheetRows, eq(sheetRows.sheetId, sheetId));
}

/** Returns the keys in display order. */
export function listRowKeys(session: Session, sheetId: string): Promise<number[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(key)
        FROM (SELECT key FROM sheet_rows WHERE sheet_id = ${sheetId} ORDER BY "index")`,
  );
}

export async function findRow(
  session: Session,
  sheetId: string,
  rowKey: number,
): Promise<SheetRow | null> {
  const [row] = await session
    .select({ key: sheetRows.key, index: sheetRows.index, markerId: sheetRows.markerId })
    .from(sheetRows)
    .where(matchRow(sheetId, rowKey));
  return row ?? null;
}

export async function getRow(session: Session, sheetId: string, rowKey: number): Promise<SheetRow> {
  const row = await findRow(session, sheetId, rowKey);
  if (!row) throw new MissingTargetError('row', rowKey);
  return row;
}

/** Appends `rows` with their cells, and returns their keys. Throws past MAX_ROW_COUNT. */
export async function appendRows(
  session: Session,
  sheetId: string,
  rows: readonly NewRow[],
): Promise<number[]> {
  const firstIndex = await countRows(session, sheetId);
  assertRowCount(firstIndex + rows.length);
  const firstKey = await allocateKeys(session, sheetId, 'nextRowKey', rows.length);

  const markerIds = rows.map((row) => row.markerId ?? null);
  await session.run(sql`
    INSERT INTO sheet_rows (sheet_id, key, "index", marker_id)
    SELECT ${sheetId}, ${firstKey} + item.key, ${firstIndex} + item.key, item.value
    FROM json_each(${JSON.stringify(markerIds)}) AS item`);
  await writeCellValues(
    session,
    sheetId,
    rows.flatMap((row, offset) => row.cells.map((cell) => ({ ...cell, row: firstKey + offset }))),
  );
  return rows.map((_row, offset) => firstKey + offset);
}

async function shiftRows(
  session: Session,
  sheetId: string,
  firstIndex: number,
  offset: 1 | -1,
): Promise<void> {
  await session
    .update(sheetRows)
    .set({ index: sql`${sheetRows.index} + ${offset}` })
    .where(and(eq(sheetRows.sheetId, sheetId), gte(sheetRows.index, firstIndex)));
}

/** Inserts `row` under its own key. `row.index` is clamped. Throws past MAX_ROW_COUNT. */
export async function insertRow(session: Session, sheetId: string, row: SheetRow): Promise<void> {
  const rowCount = await countRows(session, sheetId);
  assertRowCount(rowCount + 1);
  const index = clamp(row.index, 0, rowCount);
  await shiftRows(session, sheetId, index, 1);
  await session.insert(sheetRows).values({ ...row, sheetId, index });
}

/** Deletes the row and its cells, and returns the row. */
export async function deleteRow(
  session: Session,
  sheetId: string,
  rowKey: number,
): Promise<SheetRow> {
  const row = await getRow(session, sheetId, rowKey);
  await session.delete(sheetRows).where(matchRow(sheetId, rowKey));
  await shiftRows(session, sheetId, row.index, -1);
  return row;
}

export async function setRowMarker(
  session: Session,
  sheetId: string,
  rowKey: number,
  markerId: string | null,
): Promise<void> {
  await session.update(sheetRows).set({ markerId }).where(matchRow(sheetId, rowKey));
}

/** `rowKeys` must list every row of the sheet once. */
export async function setRowOrder(
  session: Session,
  sheetId: string,
  rowKeys: readonly number[],
): Promise<void> {
  // An upsert makes one key lookup per item. UPDATE FROM may be planned as a scan per row.
  await session.run(sql`
    INSERT INTO sheet_rows (sheet_id, key, "index")
    SELECT ${sheetId}, item.value, item.key FROM json_each(${JSON.stringify(rowKeys)}) AS item
    WHERE true
    ON CONFLICT DO UPDATE SET "index" = excluded."index"`);
}

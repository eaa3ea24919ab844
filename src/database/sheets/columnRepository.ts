import { and, eq, gte, type SQL, sql } from 'drizzle-orm';

import { clamp } from '@/domain/clamp';
import { createColumn } from '@/domain/sheets/columns';
import { MissingTargetError } from '@/domain/sheets/errors';
import { assertColumnCount } from '@/domain/sheets/limits';
import type { Column, ColumnChanges, ColumnDefinition } from '@/domain/sheets/types';

import { allocateKeys } from './allocateKeys';
import { deleteColumnCells } from './cellRepository';
import { selectJson } from './jsonQueries';
import type { Session } from '../Database';
import { sheetColumns } from '../schema/sheets';

function matchColumn(sheetId: string, columnKey: number): SQL {
  return sql`sheet_id = ${sheetId} AND key = ${columnKey}`;
}

function selectColumns(session: Session, condition: SQL): Promise<Column[]> {
  return selectJson(
    session,
    sql`SELECT json_group_array(json_object(
          'key', key, 'index', "index", 'title', title, 'type', type,
          'role', role, 'lapNumber', lap_number, 'width', width))
        FROM (SELECT * FROM sheet_columns WHERE ${condition} ORDER BY "index")`,
  );
}

/** Returns the columns in display order. */
export function listColumns(session: Session, sheetId: string): Promise<Column[]> {
  return selectColumns(session, sql`sheet_id = ${sheetId}`);
}

export async function getColumn(
  session: Session,
  sheetId: string,
  columnKey: number,
): Promise<Column> {
  const [column] = await selectColumns(session, matchColumn(sheetId, columnKey));
  if (!column) throw new MissingTargetError('column', columnKey);
  return column;
}

export async function countColumns(session: Session, sheetId: string): Promise<number> {
  return session.$count(sheetColumns, eq(sheetColumns.sheetId, sheetId));
}

async function shiftColumns(
  session: Session,
  sheetId: string,
  firstIndex: number,
  offset: number,
): Promise<void> {
  await session
    .update(sheetColumns)
    .set({ index: sql`${sheetColumns.index} + ${offset}` })
    .where(and(eq(sheetColumns.sheetId, sheetId), gte(sheetColumns.index, firstIndex)));
}

/**
 * Inserts `columns` under their own keys, from `index` (clamped) onwards, and returns them as
 * stored. Throws past MAX_COLUMN_COUNT.
 */
export async function insertColumns(
  session: Session,
  sheetId: string,
  columns: readonly (ColumnDefinition & Pick<Column, 'key'>)[],
  index: number,
): Promise<Column[]> {
  const columnCount = await countColumns(session, sheetId);
  assertColumnCount(columnCount + columns.length);
  const firstIndex = clamp(index, 0, columnCount);
  const storedColumns = columns.map((column, offset) =>
    createColumn(column, column.key, firstIndex + offset),
  );

  await shiftColumns(session, sheetId, firstIndex, columns.length);
  await session
    .insert(sheetColumns)
    .values(storedColumns.map((column) => ({ ...column, sheetId })));
  return storedColumns;
}

/** Adds new columns at `index`, or at the end, and returns them. Throws past MAX_COLUMN_COUNT. */
export async function addColumns(
  session: Session,
  sheetId: string,
  definitions: readonly ColumnDefinition[],
  index = Infinity,
): Promise<Column[]> {
  if (definitions.length === 0) return [];
  const firstKey = await allocateKeys(session, sheetId, 'nextColumnKey', definitions.length);
  const columns = definitions.map((column, offset) => ({ ...column, key: firstKey + offset }));
  return insertColumns(session, sheetId, columns, index);
}

export async function updateColumn(
  session: Session,
  sheetId: string,
  columnKey: number,
  changes: ColumnChanges,
): Promise<void> {
  await session.update(sheetColumns).set(changes).where(matchColumn(sheetId, columnKey));
}

/** Removes the column but not its cells, and returns it. */
async function detachColumn(session: Session, sheetId: string, columnKey: number): Promise<Column> {
  const column = await getColumn(session, sheetId, columnKey);
  await session.delete(sheetColumns).where(matchColumn(sheetId, columnKey));
  await shiftColumns(session, sheetId, column.index, -1);
  return column;
}

/** Deletes the column and its cells, and returns the column. */
export async function deleteColumn(
  session: Session,
  sheetId: string,
  columnKey: number,
): Promise<Column> {
  await deleteColumnCells(session, sheetId, columnKey);
  return detachColumn(session, sheetId, columnKey);
}

/** Moves the column to `index` (clamped), and returns its previous index. */
export async function moveColumn(
  session: Session,
  sheetId: string,
  columnKey: number,
  index: number,
): Promise<number> {
  const column = await detachColumn(session, sheetId, columnKey);
  await insertColumns(session, sheetId, [column], index);
  return column.index;
}

import { desc, eq, sql } from 'drizzle-orm';

import { parseName } from '@/domain/names';
import type { SheetChanges } from '@/domain/sheets/changes';
import { MissingTargetError } from '@/domain/sheets/errors';
import type { ColumnDefinition, Sheet, SheetLayout, SheetSummary } from '@/domain/sheets/types';

import type { Session } from '../Database';
import { addColumns, listColumns } from './columnRepository';
import { listRowKeys } from './rowRepository';
import { sheets } from '../schema/sheets';

type SheetIdentity = { id: string; name: string; nowMs: number };

export type NewSheet = SheetIdentity & {
  columns: readonly ColumnDefinition[];
  isManualLog?: boolean;
};

const sheetFields = {
  id: sheets.id,
  name: sheets.name,
  createdAt: sheets.createdAt,
  updatedAt: sheets.updatedAt,
  isManualLog: sheets.isManualLog,
  isFirstColumnPinned: sheets.isFirstColumnPinned,
};

/** Returns the manual log first, then the other sheets from the most recently edited. */
export function listSheets(session: Session): Promise<SheetSummary[]> {
  return session
    .select({
      ...sheetFields,
      rowCount: sql<number>`(SELECT count(*) FROM sheet_rows WHERE sheet_id = sheets.id)`,
    })
    .from(sheets)
    .orderBy(desc(sheets.isManualLog), desc(sheets.updatedAt), desc(sql`rowid`));
}

export async function findSheet(session: Session, sheetId: string): Promise<Sheet | null> {
  const [sheet] = await session.select(sheetFields).from(sheets).where(eq(sheets.id, sheetId));
  return sheet ?? null;
}

export async function getSheet(session: Session, sheetId: string): Promise<Sheet> {
  const sheet = await findSheet(session, sheetId);
  if (!sheet) throw new MissingTargetError('sheet', sheetId);
  return sheet;
}

export async function findManualLog(session: Session): Promise<Sheet | null> {
  const [sheet] = await session
    .select(sheetFields)
    .from(sheets)
    .where(eq(sheets.isManualLog, true));
  return sheet ?? null;
}

export async function findSheetLayout(
  session: Session,
  sheetId: string,
): Promise<SheetLayout | null> {
  const sheet = await findSheet(session, sheetId);
  if (!sheet) return null;
  const columns = await listColumns(session, sheetId);
  const rowKeys = await listRowKeys(session, sheetId);
  return { ...sheet, columns, rowKeys };
}

/** Creates a sheet without rows. Throws a UserFacingError if `name` is invalid. */
export async function createSheet(
  session: Session,
  { id, name, nowMs, columns, isManualLog = false }: NewSheet,
): Promise<SheetLayout> {
  const sheet: Sheet = {
    id,
    name: parseName(name),
    createdAt: nowMs,
    updatedAt: nowMs,
    isManualLog,
    isFirstColumnPinned: false,
  };
  await session.insert(sheets).values(sheet);
  return { ...sheet, columns: await addColumns(session, id, columns), rowKeys: [] };
}

/** Copies everything but the undo history. A copy of the manual log is an ordinary sheet. */
export async function duplicateSheet(
  session: Session,
  sourceId: string,
  { id, name, nowMs }: SheetIdentity,
): Promise<void> {
  const [source] = await session.select().from(sheets).where(eq(sheets.id, sourceId));
  if (!source) throw new MissingTargetError('sheet', sourceId);

  await session.insert(sheets).values({
    ...source,
    id,
    name: parseName(name),
    createdAt: nowMs,
    updatedAt: nowMs,
    isManualLog: false,
  });
  await session.run(sql`
    INSERT INTO sheet_columns (sheet_id, key, "index", title, type, role, lap_number, width)
    SELECT ${id}, key, "index", title, type, role, lap_number, width
    FROM sheet_columns WHERE sheet_id = ${sourceId}`);
  await session.run(sql`
    INSERT INTO sheet_rows (sheet_id, key, "index", marker_id)
    SELECT ${id}, key, "index", marker_id FROM sheet_rows WHERE sheet_id = ${sourceId}`);
  await session.run(sql`
    INSERT INTO cells (sheet_id, row, col, value, type, comment)
    SELECT ${id}, row, col, value, type, comment FROM cells WHERE sheet_id = ${sourceId}`);
}

export async function updateSheet(
  session: Session,
  sheetId: string,
  changes: SheetChanges & { updatedAt?: number },
): Promise<void> {
  await session.update(sheets).set(changes).where(eq(sheets.id, sheetId));
}

/** Deletes the sheet with its columns, rows, cells and undo history. */
export async function deleteSheet(session: Session, sheetId: string): Promise<void> {
  await session.delete(sheets).where(eq(sheets.id, sheetId));
}

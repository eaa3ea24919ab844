import { readCellWindow } from '@/database/sheets/cellRepository';
import { listColumns } from '@/database/sheets/columnRepository';
import { appendRows, listRowKeys } from '@/database/sheets/rowRepository';
import { createSheet } from '@/database/sheets/sheetRepository';
import { createRoleColumn } from '@/domain/sheets/columns';
import type { SheetEdit } from '@/domain/sheets/edits';
import type { ColumnDefinition, SheetLayout } from '@/domain/sheets/types';
import { databaseApi } from '@/store/databaseApi';
import { sheetEditsApi } from '@/store/sheets/sheetEditsApi';

import type { TestApp } from '../startTestApp';

export type TestSheet = {
  name?: string;
  columns?: readonly ColumnDefinition[];
  rows?: readonly (readonly string[])[];
  isManualLog?: boolean;
};

const DEFAULT_COLUMNS = [
  createRoleColumn('athlete'),
  createRoleColumn('date'),
  createRoleColumn('time'),
];

/** A mutation hook removes each result from the store. Without one, results would accumulate. */
const UNTRACKED = { track: false };

/** Stores a sheet with an empty undo history. Its row and column keys count from 1. */
export async function addTestSheet(
  { services, store, database }: TestApp,
  { name = '100 m season', columns = DEFAULT_COLUMNS, rows = [], isManualLog }: TestSheet = {},
): Promise<SheetLayout> {
  const layout = await database.write(async (session) => {
    const id = services.crypto.createUuid();
    const nowMs = services.clock.getWallTimeMs();
    const sheet = await createSheet(session, { id, name, nowMs, columns, isManualLog });
    const newRows = rows.map((values) => ({
      cells: values.map((value, index) => ({ col: sheet.columns[index].key, value })),
    }));
    return { ...sheet, rowKeys: await appendRows(session, id, newRows) };
  });
  store.dispatch(databaseApi.util.invalidateTags(['SheetList']));
  return layout;
}

/** Returns the stored values in display order, with an empty string for each blank cell. */
export function readTestSheet({ database }: TestApp, sheetId: string): Promise<string[][]> {
  return database.read(async (session) => {
    const rowKeys = await listRowKeys(session, sheetId);
    const columnKeys = (await listColumns(session, sheetId)).map((column) => column.key);
    const cells = await readCellWindow(session, sheetId, { rowKeys, columnKeys });
    return rowKeys.map((row) => columnKeys.map((col) => cells[row]?.[col]?.value ?? ''));
  });
}

/** Applies `edit` through the store. Rejects with an AppError if the edit fails. */
export function editTestSheet({ store }: TestApp, sheetId: string, edit: SheetEdit) {
  return store
    .dispatch(sheetEditsApi.endpoints.editSheet.initiate({ sheetId, edit }, UNTRACKED))
    .unwrap();
}

export function undoTestEdit({ store }: TestApp, sheetId: string) {
  return store.dispatch(sheetEditsApi.endpoints.undoSheetEdit.initiate(sheetId, UNTRACKED));
}

export function redoTestEdit({ store }: TestApp, sheetId: string) {
  return store.dispatch(sheetEditsApi.endpoints.redoSheetEdit.initiate(sheetId, UNTRACKED));
}

import { UserFacingError } from '@/domain/errors';
import { parseName } from '@/domain/names';
import type { SheetChange } from '@/domain/sheets/changes';
import { createColumn, createColumnTitle } from '@/domain/sheets/columns';
import type { SheetEdit } from '@/domain/sheets/edits';
import { assertCellTextLength, clampColumnWidth } from '@/domain/sheets/limits';
import { sortRowKeys } from '@/domain/sheets/rowOrder';
import { parseCellValue } from '@/domain/sheets/values/parseCellValue';

import type { Session } from '../Database';
import { allocateKeys } from './allocateKeys';
import { listColumnCells } from './cellRepository';
import { countColumns, getColumn, listColumns } from './columnRepository';
import { countRows, listRowKeys } from './rowRepository';

type EditOfKind<Kind> = Extract<SheetEdit, { kind: Kind }>;

async function resolveCellValue(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'setCellValue'>,
): Promise<SheetChange> {
  assertCellTextLength(edit.value);
  const result = parseCellValue(edit.value, edit.type);
  if (!result.isValid) {
    const message = `value ${JSON.stringify(edit.value)} is not a valid ${edit.type}`;
    throw new UserFacingError(message, result.errorMessage);
  }
  const column = await getColumn(session, sheetId, edit.col);
  const followsColumn = edit.type === column.type || result.value === '';
  return { ...edit, value: result.value, type: followsColumn ? null : edit.type };
}

async function resolveCellComment(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'setCellComment'>,
): Promise<SheetChange> {
  const comment = edit.comment?.trim() ?? '';
  assertCellTextLength(comment);
  const column = await getColumn(session, sheetId, edit.col);
  return { ...edit, col: column.key, comment: comment === '' ? null : comment };
}

async function resolveRowInsertion(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'insertRow'>,
): Promise<SheetChange> {
  const key = await allocateKeys(session, sheetId, 'nextRowKey', 1);
  const index = edit.index ?? (await countRows(session, sheetId));
  return { kind: 'insertRow', sheetRow: { key, index, markerId: null }, cells: [] };
}

async function resolveSort(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'sortRows'>,
): Promise<SheetChange> {
  const column = await getColumn(session, sheetId, edit.col);
  const rowKeys = await listRowKeys(session, sheetId);
  const cells = await listColumnCells(session, sheetId, edit.col);
  return { kind: 'reorderRows', rowKeys: sortRowKeys(rowKeys, cells, column.type, edit.direction) };
}

async function resolveColumnInsertion(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'insertColumn'>,
): Promise<SheetChange> {
  const columns = await listColumns(session, sheetId);
  const title = parseName(edit.title ?? createColumnTitle(columns));
  const key = await allocateKeys(session, sheetId, 'nextColumnKey', 1);
  const index = edit.index ?? columns.length;
  const column = createColumn({ title, type: edit.type ?? 'text' }, key, index);
  return { kind: 'insertColumn', column, cells: [] };
}

async function resolveColumnDeletion(
  session: Session,
  sheetId: string,
  edit: EditOfKind<'deleteColumn'>,
): Promise<SheetChange> {
  if ((await countColumns(session, sheetId)) === 1) {
    throw new UserFacingError(
      `sheet ${sheetId} has columnCount 1`,
      'A sheet needs at least one column.',
    );
  }
  return edit;
}

/** Validates `edit` against the sheet's current state, and returns the change that performs it. */
export async function resolveEdit(
  session: Session,
  sheetId: string,
  edit: SheetEdit,
): Promise<SheetChange> {
  switch (edit.kind) {
    case 'setCellValue':
      return resolveCellValue(session, sheetId, edit);
    case 'setCellComment':
      return resolveCellComment(session, sheetId, edit);
    case 'insertRow':
      return resolveRowInsertion(session, sheetId, edit);
    case 'sortRows':
      return resolveSort(session, sheetId, edit);
    case 'insertColumn':
      return resolveColumnInsertion(session, sheetId, edit);
    case 'deleteColumn':
      return resolveColumnDeletion(session, sheetId, edit);
    case 'deleteRow':
    case 'moveColumn':
      return edit;
    case 'renameColumn':
      return { kind: 'updateColumn', col: edit.col, changes: { title: parseName(edit.title) } };
    case 'setColumnType':
      return { kind: 'updateColumn', col: edit.col, changes: { type: edit.type } };
    case 'resizeColumn':
      return {
        kind: 'updateColumn',
        col: edit.col,
        changes: { width: clampColumnWidth(edit.width) },
      };
    case 'setFirstColumnPinned':
      return { kind: 'updateSheet', changes: { isFirstColumnPinned: edit.isPinned } };
    case 'renameSheet':
      return { kind: 'updateSheet', changes: { name: parseName(edit.name) } };
  }
}

import type { SheetChange } from '@/domain/sheets/changes';
import { mergeRowOrder } from '@/domain/sheets/rowOrder';

import type { Session } from '../Database';
import {
  getCell,
  listColumnCells,
  listRowCells,
  writeCellComment,
  writeCellValues,
} from './cellRepository';
import {
  deleteColumn,
  getColumn,
  insertColumns,
  moveColumn,
  updateColumn,
} from './columnRepository';
import { deleteRow, getRow, insertRow, listRowKeys, setRowOrder } from './rowRepository';
import { getSheet, updateSheet } from './sheetRepository';

/** Returns the fields of `current` that `changes` would replace. */
function pickReplacedFields<Changes extends object>(current: Changes, changes: Changes): Changes {
  return Object.fromEntries(Object.entries(current).filter(([name]) => name in changes)) as Changes;
}

/** Applies `change`, and returns the change that reverts it. */
export async function applyChange(
  session: Session,
  sheetId: string,
  change: SheetChange,
): Promise<SheetChange> {
  switch (change.kind) {
    case 'setCellValue': {
      await getRow(session, sheetId, change.row);
      const { value, type } = await getCell(session, sheetId, change);
      await writeCellValues(session, sheetId, [change]);
      return { ...change, value, type };
    }
    case 'setCellComment': {
      await getRow(session, sheetId, change.row);
      const { comment } = await getCell(session, sheetId, change);
      await writeCellComment(session, sheetId, change);
      return { ...change, comment };
    }
    case 'insertRow':
      await insertRow(session, sheetId, change.sheetRow);
      await writeCellValues(session, sheetId, change.cells);
      return { kind: 'deleteRow', row: change.sheetRow.key };
    case 'deleteRow': {
      const cells = await listRowCells(session, sheetId, [change.row]);
      return { kind: 'insertRow', sheetRow: await deleteRow(session, sheetId, change.row), cells };
    }
    case 'reorderRows': {
      const rowKeys = await listRowKeys(session, sheetId);
      await setRowOrder(session, sheetId, mergeRowOrder(rowKeys, change.rowKeys));
      return { ...change, rowKeys };
    }
    case 'insertColumn':
      await insertColumns(session, sheetId, [change.column], change.column.index);
      await writeCellValues(session, sheetId, change.cells);
      return { kind: 'deleteColumn', col: change.column.key };
    case 'deleteColumn': {
      const cells = await listColumnCells(session, sheetId, change.col);
      const column = await deleteColumn(session, sheetId, change.col);
      return { kind: 'insertColumn', column, cells };
    }
    case 'updateColumn': {
      const column = await getColumn(session, sheetId, change.col);
      await updateColumn(session, sheetId, change.col, change.changes);
      return { ...change, changes: pickReplacedFields(column, change.changes) };
    }
    case 'moveColumn':
      return { ...change, index: await moveColumn(session, sheetId, change.col, change.index) };
    case 'updateSheet': {
      const sheet = await getSheet(session, sheetId);
      await updateSheet(session, sheetId, change.changes);
      return { ...change, changes: pickReplacedFields(sheet, change.changes) };
    }
  }
}

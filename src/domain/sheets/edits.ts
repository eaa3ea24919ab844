import type { CellAddress, ColumnType, SortDirection } from './types';

/** One user action on a sheet, and one undo step. `row` and `col` are keys; `index` is a position. */
export type SheetEdit =
  /** `type` is the type that `value` was entered as. An empty `value` keeps the comment. */
  | { kind: 'setCellValue'; row: number; col: number; value: string; type: ColumnType }
  /** A null or blank `comment` removes the comment. */
  | { kind: 'setCellComment'; row: number; col: number; comment: string | null }
  /** Appends if `index` is absent. */
  | { kind: 'insertRow'; index?: number }
  | { kind: 'deleteRow'; row: number }
  | { kind: 'sortRows'; col: number; direction: SortDirection }
  /** Appends if `index` is absent. The default is a text column titled "Column N". */
  | { kind: 'insertColumn'; index?: number; title?: string; type?: ColumnType }
  | { kind: 'deleteColumn'; col: number }
  | { kind: 'renameColumn'; col: number; title: string }
  | { kind: 'setColumnType'; col: number; type: ColumnType }
  | { kind: 'resizeColumn'; col: number; width: number }
  /** `index` is the column's position after the move. */
  | { kind: 'moveColumn'; col: number; index: number }
  | { kind: 'setFirstColumnPinned'; isPinned: boolean }
  | { kind: 'renameSheet'; name: string };

/** The keys of the row and column that a change affected, where they still exist after it. */
export type EditTarget = { row: number | null; col: number | null };

/** The result of an edit, or of undoing or redoing an edit of `kind`. */
export type EditResult = EditTarget & { kind: SheetEdit['kind'] };

export function isCellEdit(edit: SheetEdit): edit is Extract<SheetEdit, CellAddress> {
  return edit.kind === 'setCellValue' || edit.kind === 'setCellComment';
}

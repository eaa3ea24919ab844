import type { EditTarget, SheetEdit } from './edits';
import type { Cell, CellValueUpdate, Column, ColumnChanges, Sheet, SheetRow } from './types';

export type SheetChanges = Partial<Pick<Sheet, 'name' | 'isFirstColumnPinned'>>;

/** A validated write to a sheet. The inverse of each change is another change. */
export type SheetChange =
  | ({ kind: 'setCellValue' } & Required<CellValueUpdate>)
  | { kind: 'setCellComment'; row: number; col: number; comment: string | null }
  | { kind: 'insertRow'; sheetRow: SheetRow; cells: Cell[] }
  | { kind: 'deleteRow'; row: number }
  | { kind: 'reorderRows'; rowKeys: readonly number[] }
  | { kind: 'insertColumn'; column: Column; cells: Cell[] }
  | { kind: 'deleteColumn'; col: number }
  | { kind: 'updateColumn'; col: number; changes: ColumnChanges }
  | { kind: 'moveColumn'; col: number; index: number }
  | { kind: 'updateSheet'; changes: SheetChanges };

export const HISTORY_STACKS = ['undo', 'redo'] as const;
export type HistoryStack = (typeof HISTORY_STACKS)[number];

export type HistoryStep = {
  editKind: SheetEdit['kind'];
  change: SheetChange;
  /** The inverse that `change` yields unless a result has been written to its cells since. */
  expectedInverse: SheetChange;
};

export function getChangeTarget(change: SheetChange): EditTarget {
  if (change.kind === 'insertRow') return { row: change.sheetRow.key, col: null };
  if (change.kind === 'insertColumn') return { row: null, col: change.column.key };
  return { row: 'row' in change ? change.row : null, col: 'col' in change ? change.col : null };
}

function serializeCellValues(change: SheetChange): string[] {
  const serializeValue = ({ row, col, value }: CellValueUpdate): string => `${row},${col},${value}`;
  if (change.kind === 'setCellValue') return [serializeValue(change)];
  return 'cells' in change ? change.cells.map(serializeValue) : [];
}

/**
 * An inverse holds the values that its change overwrote or deleted. Returns true if `inverse`
 * holds one that `expectedInverse` lacks, which means that it was written outside the history.
 */
export function hasUnexpectedValue(inverse: SheetChange, expectedInverse: SheetChange): boolean {
  const expectedValues = new Set(serializeCellValues(expectedInverse));
  return serializeCellValues(inverse).some((value) => !expectedValues.has(value));
}

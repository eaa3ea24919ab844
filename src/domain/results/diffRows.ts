import { getNameKey } from '../names';
import type { EditConflict, RowContent, SavedRow } from './types';
import type { CellAddress, Column, RowCells } from '../sheets/types';

/** The current state of a sheet, as far as it concerns one video's or one run's rows. */
export type SheetSnapshot = {
  columnsByKey: ReadonlyMap<number, Column>;
  /** The cells of each saved row that still exists. */
  cellsByRow: ReadonlyMap<number, RowCells>;
};

type CellChange = CellAddress & { value: string; conflict: EditConflict | null };

export type RowDiff = {
  /** Results that have never had a row. */
  newRows: RowContent[];
  /** Results whose row exists, each with its new content. */
  matchedRows: SavedRow[];
  /** The subset of `matchedRows` that was saved for a result with another ID. */
  relinkedRows: SavedRow[];
  cellChanges: CellChange[];
  /** Results whose row was deleted from the sheet. */
  missingRows: { saved: SavedRow; content: RowContent }[];
  /** Rows whose result no longer exists. */
  obsoleteRows: { row: number; conflict: EditConflict | null }[];
};

/** A three-way comparison: only a value that changed since the last write is a change. */
function diffCells(saved: SavedRow, content: RowContent, sheet: SheetSnapshot): CellChange[] {
  const { row } = saved;
  const columnKeys = Object.keys({ ...saved.values, ...content.values }).map(Number);
  return columnKeys.flatMap((col): CellChange[] => {
    const column = sheet.columnsByKey.get(col);
    const savedValue = saved.values[col] ?? '';
    const newValue = content.values[col] ?? '';
    const currentValue = sheet.cellsByRow.get(row)?.[col]?.value ?? '';
    if (!column || newValue === savedValue || newValue === currentValue) return [];

    const conflict: EditConflict | null =
      currentValue === savedValue
        ? null
        : { kind: 'cell', label: content.label, columnTitle: column.title, currentValue, newValue };
    return [{ row, col, value: newValue, conflict }];
  });
}

/** Keeps the saved values of deleted columns, which return if the deletion is undone. */
function mergeRow(saved: SavedRow, content: RowContent, sheet: SheetSnapshot): SavedRow {
  const deletedValues = Object.entries(saved.values).filter(
    ([col]) => !sheet.columnsByKey.has(Number(col)),
  );
  const values = { ...content.values, ...Object.fromEntries(deletedValues) };
  return { ...content, values, row: saved.row };
}

function findRowConflict(saved: SavedRow, cells: RowCells): EditConflict | null {
  const isEdited = Object.entries(cells).some(
    ([col, cell]) => cell?.comment || cell?.value !== saved.values[Number(col)],
  );
  return isEdited ? { kind: 'row', label: saved.label } : null;
}

/**
 * Pairs each result ID with its saved row. A finish that was deleted and marked again has a new
 * ID, so it takes over the row that has its label.
 */
function matchSavedRows(
  savedRows: readonly SavedRow[],
  contents: readonly RowContent[],
): Map<string, SavedRow> {
  const matches = new Map(savedRows.map((saved) => [saved.resultId, saved]));
  const resultIds = new Set(contents.map((content) => content.resultId));
  for (const saved of savedRows) {
    if (resultIds.has(saved.resultId) || saved.label === null) continue;
    const nameKey = getNameKey(saved.label);
    const successor = contents.find(
      ({ resultId, label }) => !matches.has(resultId) && getNameKey(label ?? '') === nameKey,
    );
    if (successor) matches.set(successor.resultId, saved);
  }
  return matches;
}

/** Compares what was last written, what the results are now, and what the sheet holds now. */
export function diffRows(
  savedRows: readonly SavedRow[],
  contents: readonly RowContent[],
  sheet: SheetSnapshot,
): RowDiff {
  const diff: RowDiff = {
    newRows: [],
    matchedRows: [],
    relinkedRows: [],
    cellChanges: [],
    missingRows: [],
    obsoleteRows: [],
  };
  const matches = matchSavedRows(savedRows, contents);
  const unmatchedRows = new Set(savedRows);

  for (const content of contents) {
    const saved = matches.get(content.resultId);
    if (!saved) {
      diff.newRows.push(content);
      continue;
    }
    unmatchedRows.delete(saved);
    if (!sheet.cellsByRow.has(saved.row)) {
      diff.missingRows.push({ saved, content });
      continue;
    }
    const matchedRow = mergeRow(saved, content, sheet);
    diff.matchedRows.push(matchedRow);
    if (saved.resultId !== content.resultId) diff.relinkedRows.push(matchedRow);
    diff.cellChanges.push(...diffCells(saved, content, sheet));
  }

  for (const saved of unmatchedRows) {
    const cells = sheet.cellsByRow.get(saved.row);
    if (cells) diff.obsoleteRows.push({ row: saved.row, conflict: findRowConflict(saved, cells) });
  }
  return diff;
}

/** A row that was deleted from the sheet is not a change: deleting it was the user's choice. */
export function hasChanges({ newRows, relinkedRows, cellChanges, obsoleteRows }: RowDiff): boolean {
  return [newRows, relinkedRows, cellChanges, obsoleteRows].some((items) => items.length > 0);
}

export function listConflicts({ cellChanges, obsoleteRows }: RowDiff): EditConflict[] {
  return [...cellChanges, ...obsoleteRows].flatMap(({ conflict }) => conflict ?? []);
}

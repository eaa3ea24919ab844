import { clamp } from '../clamp';
import { UserFacingError } from '../errors';
import { formatInteger } from '../format/formatQuantity';

export const MAX_ROW_COUNT = 5000;
export const MAX_COLUMN_COUNT = 1000;
/** The limit, in UTF-16 code units, of a cell's value and of its comment. */
export const MAX_CELL_TEXT_LENGTH = 2000;
export const MIN_COLUMN_WIDTH = 64;
export const MAX_COLUMN_WIDTH = 320;
export const MAX_UNDO_STEP_COUNT = 100;
export const MAX_MATCH_COUNT = 1000;

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new UserFacingError(
    `rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`,
    `A sheet holds up to ${formatInteger(MAX_ROW_COUNT)} rows. Delete some or use another sheet.`,
  );
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new UserFacingError(
    `columnCount ${columnCount} exceeds ${MAX_COLUMN_COUNT}`,
    `A sheet holds up to ${formatInteger(MAX_COLUMN_COUNT)} columns. Delete some or use another sheet.`,
  );
}

export function assertCellTextLength(text: string): void {
  if (text.length <= MAX_CELL_TEXT_LENGTH) return;
  throw new UserFacingError(
    `text length ${text.length} exceeds ${MAX_CELL_TEXT_LENGTH}`,
    `Use ${formatInteger(MAX_CELL_TEXT_LENGTH)} characters or fewer.`,
  );
}

export function clampColumnWidth(width: number): number {
  return clamp(Math.round(width), MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

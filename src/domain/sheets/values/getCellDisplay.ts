import type { ColumnType } from '../types';
import { parseCellValue } from './parseCellValue';

export type CellDisplay = {
  text: string;
  /** Selects the typeface and the alignment. */
  type: ColumnType;
  /** The on-screen reason why the value does not fit its type, or null if it fits. */
  mismatchMessage: string | null;
};

/** A value that fits `type` is displayed in canonical form. Any other stays as typed. */
export function getCellDisplay(value: string, type: ColumnType): CellDisplay {
  const result = parseCellValue(value, type);
  return result.isValid
    ? { text: result.value, type, mismatchMessage: null }
    : { text: value, type: 'text', mismatchMessage: result.errorMessage };
}

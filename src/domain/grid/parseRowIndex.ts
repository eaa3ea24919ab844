import { normalizeInput } from '../sheets/values/normalizeInput';

/** Returns the zero-based index of a typed row number, or null if there is no such row. */
export function parseRowIndex(text: string, rowCount: number): number | null {
  const digits = normalizeInput(text).replace(/[ ,.](?=\d{3}$)/, '');
  const rowNumber = /^\d+$/.test(digits) ? Number(digits) : 0;
  return rowNumber >= 1 && rowNumber <= rowCount ? rowNumber - 1 : null;
}

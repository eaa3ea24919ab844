import type { EditConflict, WriteOutcome } from './types';
import { formatCount, formatInteger } from '../format/formatQuantity';

const MAX_LISTED_CONFLICT_COUNT = 3;
const MAX_QUOTED_LENGTH = 24;

function shortenText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : text;
}

function describeConflict(conflict: EditConflict): string {
  const name = shortenText(conflict.label ?? 'No name');
  if (conflict.kind === 'row') return `${name}: the row you edited would be deleted.`;
  const [current, next] = [conflict.currentValue, conflict.newValue].map((value) =>
    value === '' ? 'blank' : `“${shortenText(value)}”`,
  );
  return `${name}, ${shortenText(conflict.columnTitle)}: ${current} would become ${next}.`;
}

/** Returns on-screen text with one line for each of the first few conflicts. */
export function describeConflicts(conflicts: readonly EditConflict[]): string {
  const lines = conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map(describeConflict);
  const remainingCount = conflicts.length - lines.length;
  if (remainingCount > 0) lines.push(`And ${formatInteger(remainingCount)} more.`);
  return lines.join('\n');
}

/** Returns the name of a single sheet, or the count of several. */
export function describeSheets(sheets: readonly { sheetName: string }[]): string {
  return sheets.length === 1 ? sheets[0].sheetName : formatCount(sheets.length, 'sheet');
}

/** Returns the on-screen confirmation of a write. */
export function describeWrite(sheets: WriteOutcome['writtenSheets']): string {
  if (sheets.length === 0) return 'Already up to date';
  const [{ addedRowCount, rowCount }] = sheets;
  const isFirstSave = sheets.length === 1 && addedRowCount > 0 && addedRowCount === rowCount;
  return isFirstSave
    ? `Added ${formatCount(addedRowCount, 'row')} to ${describeSheets(sheets)}`
    : `Updated ${describeSheets(sheets)}`;
}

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

/** The label is never first, because right-to-left text would reverse the whole line. */
function describeConflict(conflict: EditConflict): string {
  const labelSuffix = conflict.label === null ? '' : ` for ${shortenText(conflict.label)}`;
  if (conflict.kind === 'row') return `The row you edited${labelSuffix} would be deleted.`;
  const [current, next] = [conflict.currentValue, conflict.newValue].map((value) =>
    value === '' ? 'blank' : `“${shortenText(value)}”`,
  );
  return `${shortenText(conflict.columnTitle)}: ${current} would become ${next}${labelSuffix}.`;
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

import type { Cell, ColumnType, SortDirection } from './types';
import { readIsoDate } from './values/parseDate';
import { isTimeStatus, readTimeMs } from './values/parseTime';

/** Groups keep this order in both directions. */
const SORT_GROUPS = { typedValue: 0, text: 1, timeStatus: 2, blank: 3 };
const NUMBER_PATTERN = /^[+-]?\d+(?:[.,]\d+)?$/;
const PADDED_DIGIT_COUNT = 16;

type SortKey = { group: number; value: number | string };

function readTypedValue(value: string, type: ColumnType): number | string | null {
  switch (type) {
    case 'time':
      return readTimeMs(value);
    case 'date':
      return readIsoDate(value);
    case 'text':
      return NUMBER_PATTERN.test(value) ? Number(value.replace(',', '.')) : null;
  }
}

/**
 * Ignores case and accents, and orders "Lane 2" before "Lane 10". Intl.Collator would make one
 * native call per comparison in Hermes.
 */
function createCollationKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/\d+(\.\d+)?/g, (number, fraction = '') =>
      number.padStart(PADDED_DIGIT_COUNT + fraction.length, '0'),
    );
}

function createSortKey(cell: Cell | undefined, columnType: ColumnType): SortKey {
  if (!cell || cell.value === '') return { group: SORT_GROUPS.blank, value: 0 };

  const hasColumnType = (cell.type ?? columnType) === columnType;
  const typedValue = hasColumnType ? readTypedValue(cell.value, columnType) : null;
  if (typedValue !== null) return { group: SORT_GROUPS.typedValue, value: typedValue };
  if (isTimeStatus(cell.value.toUpperCase())) return { group: SORT_GROUPS.timeStatus, value: 0 };
  return { group: SORT_GROUPS.text, value: createCollationKey(cell.value) };
}

/**
 * Sorts `rowKeys` by the `cells` of one column: values of its type (numbers, in a text column),
 * then other text, then DNF, DNS and DQ, then blanks. Equal rows keep their order.
 */
export function sortRowKeys(
  rowKeys: readonly number[],
  cells: readonly Cell[],
  columnType: ColumnType,
  direction: SortDirection,
): number[] {
  const cellsByRow = new Map(cells.map((cell) => [cell.row, cell]));
  const sign = direction === 'ascending' ? 1 : -1;
  return rowKeys
    .map((rowKey) => ({ rowKey, sortKey: createSortKey(cellsByRow.get(rowKey), columnType) }))
    .sort(({ sortKey: first }, { sortKey: second }) => {
      if (first.group !== second.group) return first.group - second.group;
      if (first.value === second.value) return 0;
      return first.value < second.value ? -sign : sign;
    })
    .map(({ rowKey }) => rowKey);
}

/**
 * Puts the rows of `currentKeys` that `orderedKeys` lists into that order. The other rows, which
 * were added after `orderedKeys` was recorded, keep their indexes.
 */
export function mergeRowOrder(
  currentKeys: readonly number[],
  orderedKeys: readonly number[],
): number[] {
  const currentKeySet = new Set(currentKeys);
  const orderedKeySet = new Set(orderedKeys);
  const remainingKeys = orderedKeys.filter((key) => currentKeySet.has(key));
  let nextIndex = 0;
  return currentKeys.map((key) => (orderedKeySet.has(key) ? remainingKeys[nextIndex++] : key));
}

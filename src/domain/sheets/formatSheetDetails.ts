import type { SheetSummary } from './types';
import { findRelativeDayName, formatShortDate } from '../format/formatDate';
import { formatCount } from '../format/formatQuantity';

/** Returns text such as "13 rows · Edited today". */
export function formatSheetDetails(
  { rowCount, updatedAt }: Pick<SheetSummary, 'rowCount' | 'updatedAt'>,
  nowMs: number,
): string {
  const day =
    findRelativeDayName(updatedAt, nowMs)?.toLowerCase() ?? formatShortDate(updatedAt, nowMs);
  return `${formatCount(rowCount, 'row')} · Edited ${day}`;
}

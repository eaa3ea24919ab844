import type { ColumnType } from '../types';
import { parseDate } from './parseDate';
import { acceptValue, type ParseResult } from './parseResult';
import { parseTime } from './parseTime';

/** Parses `text` to the canonical string of `type`. Blank `text` is valid and yields "". */
export function parseCellValue(text: string, type: ColumnType): ParseResult {
  switch (type) {
    case 'text':
      return acceptValue(text.trim());
    case 'date':
      return parseDate(text);
    case 'time':
      return parseTime(text);
  }
}

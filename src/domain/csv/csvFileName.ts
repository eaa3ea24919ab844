import { formatIsoDate } from '../format/formatDate';
import { normalizeName } from '../names';

export const CSV_EXTENSION = '.csv';

/** At four bytes per code point, the whole name stays within the 255 bytes of a file system. */
const MAX_STEM_LENGTH = 60;
/** Reserved by a file system or in a URI, or invisible: control characters and direction marks. */
const UNSAFE_PATTERN = /[/\\:*?"<>|%#[\]{}^`\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** Returns a name such as "100 m season 2027-01-09.csv", which is never hidden and never a path. */
export function createCsvFileName(sheetName: string, nowMs: number): string {
  const safeName = normalizeName(sheetName.replace(UNSAFE_PATTERN, ' ').replace(/^[.\s]+/, ''));
  const stem = [...safeName].slice(0, MAX_STEM_LENGTH).join('').trimEnd() || 'Sheet';
  return `${stem} ${formatIsoDate(nowMs)}${CSV_EXTENSION}`;
}

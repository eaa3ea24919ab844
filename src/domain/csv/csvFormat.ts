import { formatSeconds, formatTime } from '../format/formatTime';
import type { Settings } from '../settings/settings';
import type { ColumnType } from '../sheets/types';
import { readIsoDate } from '../sheets/values/parseDate';
import { readTimeMs } from '../sheets/values/parseTime';

export type DecimalMark = '.' | ',';

export type CsvFormat = { decimalMark: DecimalMark; timeFormat: Settings['csvTimeFormat'] };

/** Includes the full-width signs, which spreadsheets in East Asian locales also evaluate. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text such as 007, 1e3, (5), 3/4 and 1:30, which spreadsheets read as a number, date or time. */
const NUMBER_LIKE_PATTERN = /^[.,(]?\d(?:[\d.,:/%) -]|e[+-]?\d)*$/i;
/** Numbers such as ranks, which keep their meaning when converted. Doubles hold 15 digits. */
const PLAIN_NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^-?(?:0|[1-9]\d{0,8})(?:\.\d{1,6})?$/,
  ',': /^-?(?:0|[1-9]\d{0,8})(?:,\d{1,6})?$/,
};

/** Spreadsheets expect semicolons wherever the decimal mark is a comma. */
export function getDelimiter(decimalMark: DecimalMark): ',' | ';' {
  return decimalMark === ',' ? ';' : ',';
}

/** Prefixes an apostrophe if a spreadsheet would otherwise evaluate or convert `text`. */
export function formatTextField(text: string, { decimalMark }: CsvFormat): string {
  const isConvertible = FORMULA_PATTERN.test(text) || NUMBER_LIKE_PATTERN.test(text);
  return isConvertible && !PLAIN_NUMBER_PATTERNS[decimalMark].test(text) ? `'${text}` : text;
}

export function formatTimeField(timeMs: number, { decimalMark, timeFormat }: CsvFormat): string {
  const text = timeFormat === 'seconds' ? formatSeconds(timeMs) : formatTime(timeMs);
  return text.replace('.', decimalMark);
}

/** A `value` that is not of `type`, such as DNF, is formatted as text. */
export function formatValueField(value: string, type: ColumnType, format: CsvFormat): string {
  const timeMs = type === 'time' ? readTimeMs(value) : null;
  if (timeMs !== null) return formatTimeField(timeMs, format);
  const isoDate = type === 'date' ? readIsoDate(value) : null;
  return isoDate ?? formatTextField(value, format);
}

import { unparse } from 'papaparse';

import { type CsvFormat, formatTextField, formatValueField, getDelimiter } from './csvFormat';
import type { Column, RowCells } from '../sheets/types';

/** A column with comments is followed by a second CSV column that holds them. */
export type CsvColumn = Pick<Column, 'key' | 'title' | 'type'> & { hasComments: boolean };

/** Null is an empty field. */
type CsvRecord = (string | null)[];

/** Without it, Excel decodes the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** An importer may split on any of these, whichever one the file uses. */
const DELIMITER_PATTERN = /[,;\t]/;

function serializeRecords(records: CsvRecord[], { decimalMark }: CsvFormat): string {
  const text = unparse(records, {
    delimiter: getDelimiter(decimalMark),
    newline: LINE_BREAK,
    quotes: (field: string) => DELIMITER_PATTERN.test(field),
  });
  return text + LINE_BREAK;
}

function createRecord(
  cells: RowCells,
  columns: readonly CsvColumn[],
  format: CsvFormat,
): CsvRecord {
  const record: CsvRecord = [];
  for (const column of columns) {
    const cell = cells[column.key];
    record.push(cell ? formatValueField(cell.value, cell.type ?? column.type, format) : null);
    if (column.hasComments)
      record.push(cell?.comment ? formatTextField(cell.comment, format) : null);
  }
  return record;
}

/** Returns the start of the file: the byte order mark and the line of column titles. */
export function serializeHeader(columns: readonly CsvColumn[], format: CsvFormat): string {
  const record = columns
    .flatMap(({ title, hasComments }) => (hasComments ? [title, `${title} comment`] : [title]))
    .map((title) => formatTextField(title, format));
  return BYTE_ORDER_MARK + serializeRecords([record], format);
}

/** Returns one terminated line for each of `rows`, which must not be empty. */
export function serializeRows(
  rows: readonly RowCells[],
  columns: readonly CsvColumn[],
  format: CsvFormat,
): string {
  const records = rows.map((cells) => createRecord(cells, columns, format));
  return serializeRecords(records, format);
}

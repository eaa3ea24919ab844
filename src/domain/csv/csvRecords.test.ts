import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { type CsvFormat, getDelimiter } from './csvFormat';
import { type CsvColumn, serializeHeader, serializeRows } from './csvRecords';

const FORMAT: CsvFormat = { decimalMark: '.', timeFormat: 'display' };
const COLUMN: CsvColumn = { key: 1, title: '=Notes', type: 'text', hasComments: true };

it('escapes a formula in a title and in the title of its comment column', () => {
  expect(serializeHeader([COLUMN], FORMAT)).toBe("\uFEFF'=Notes,'=Notes comment\r\n");
});

it('escapes a formula in a comment', () => {
  const cell = { value: '', type: null, comment: '@coach' };

  expect(serializeRows([{ 1: cell }], [COLUMN], FORMAT)).toBe(",'@coach\r\n");
});

it('quotes a field that contains the delimiter of another locale', () => {
  const cell = { value: 'a;=1+1', type: null, comment: null };

  expect(serializeRows([{ 1: cell }], [COLUMN], FORMAT)).toBe('"a;=1+1",\r\n');
});

it('formats a cell by the type that it was entered as', () => {
  const cell = { value: '1:02.300', type: 'time' as const, comment: null };

  expect(serializeRows([{ 1: cell }], [COLUMN], { ...FORMAT, timeFormat: 'seconds' })).toBe(
    '62.300,\r\n',
  );
});

it('round-trips any text, with at most an apostrophe added', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'ab1 ,;"\'=\t\r\né🏃') });
  const property = fc.property(textArbitrary, fc.constantFrom('.', ','), (value, decimalMark) => {
    const cell = { value, type: null, comment: 'note' };

    const csv = serializeRows([{ 1: cell }], [COLUMN], { ...FORMAT, decimalMark });

    const [record] = parse<string[]>(csv, {
      delimiter: getDelimiter(decimalMark),
      newline: '\r\n',
    }).data;
    expect([
      [value, 'note'],
      [`'${value}`, 'note'],
    ]).toContainEqual(record);
  });

  fc.assert(property, { seed: 20270109, numRuns: 300 });
});

import { mergeRowOrder, sortRowKeys } from './rowOrder';
import type { Cell, ColumnType, SortDirection } from './types';

function createCell(value: string, row: number): Cell {
  return { row, col: 1, value, type: null, comment: null };
}

function sortValues(values: string[], type: ColumnType, direction: SortDirection = 'ascending') {
  return sortRowKeys([...values.keys()], values.map(createCell), type, direction).map(
    (row) => values[row],
  );
}

describe('sortRowKeys', () => {
  it.each<[ColumnType, string[]]>([
    ['time', ['0:09.580', '12,34', '2:00.000', '10:00.000', '1:00:00.000']],
    ['date', ['2026-12-31', '9 Jan 2027', '2027-01-10']],
    ['text', ['anna', 'Bo', 'Émile', 'Eva', 'zoe']],
    ['text', ['Lane 2', 'Lane 10']],
    ['text', ['1.25 km', '1.5 km', '10 km']],
    ['text', ['-1.2', '+0,8', '2', '10', 'calm']],
  ])('orders a %s column as %j', (type, expectedValues) => {
    expect(sortValues([...expectedValues].reverse(), type)).toEqual(expectedValues);
  });

  it.each<[SortDirection, string[]]>([
    ['ascending', ['0:12.340', '0:12.900', 'rain', 'DQ', 'DNF', 'DNS', '']],
    ['descending', ['0:12.900', '0:12.340', 'rain', 'DQ', 'DNF', 'DNS', '']],
  ])('puts other text, statuses and blanks last when %s', (direction, expectedValues) => {
    const values = ['', 'DQ', '0:12.900', 'DNF', 'rain', 'DNS', '0:12.340'];

    expect(sortValues(values, 'time', direction)).toEqual(expectedValues);
  });

  it.each<SortDirection>(['ascending', 'descending'])(
    'keeps the order of equal rows when %s',
    (direction) => {
      expect(sortValues(['maya', 'Maya', 'MAYA'], 'text', direction)).toEqual([
        'maya',
        'Maya',
        'MAYA',
      ]);
    },
  );

  it('does not read a cell entered as text as a time', () => {
    const cells = [{ ...createCell('5', 1), type: 'text' as const }, createCell('0:12.340', 2)];

    expect(sortRowKeys([1, 2], cells, 'time', 'ascending')).toEqual([2, 1]);
  });
});

describe('mergeRowOrder', () => {
  it('keeps the indexes of rows that orderedKeys lacks', () => {
    expect(mergeRowOrder([3, 9, 2, 1, 8], [1, 2, 3])).toEqual([1, 9, 2, 3, 8]);
  });

  it('ignores the keys of deleted rows', () => {
    expect(mergeRowOrder([3, 1], [1, 2, 3])).toEqual([1, 3]);
  });
});

import { describeConflicts, describeWrite } from './describeWrite';
import type { EditConflict } from './types';

describe('describeConflicts', () => {
  const conflict: EditConflict = {
    kind: 'cell',
    label: 'Maya',
    columnTitle: 'Time',
    currentValue: 'DQ',
    newValue: '0:12.360',
  };

  it('names the cell and both values', () => {
    expect(describeConflicts([conflict])).toBe('Time: “DQ” would become “0:12.360” for Maya.');
  });

  it('counts the conflicts after the third', () => {
    const lines = describeConflicts(Array(5).fill(conflict)).split('\n');
    expect(lines.slice(3)).toEqual(['And 2 more.']);
  });
});

describe('describeWrite', () => {
  const sheet = { sheetId: 'a', sheetName: 'Season', location: null, rowCount: 3 };

  it.each([
    [[3], 'Added 3 rows to Season'],
    [[1], 'Updated Season'],
    [[0, 0], 'Updated 2 sheets'],
    [[], 'Already up to date'],
  ])('describes added row counts %j as %j', (addedRowCounts, expected) => {
    const sheets = addedRowCounts.map((addedRowCount) => ({ ...sheet, addedRowCount }));
    expect(describeWrite(sheets)).toBe(expected);
  });
});

import { createCsvFileName } from './csvFileName';

const NOW_MS = new Date(2027, 0, 9, 23, 30).getTime();

it.each([
  ['100 m season', '100 m season 2027-01-09.csv'],
  ['../../splitframe.db', 'splitframe.db 2027-01-09.csv'],
  ['4x100: "A" <final> 50%?', '4x100 A final 50 2027-01-09.csv'],
  ['a\u0000b\u202Ec', 'a b c 2027-01-09.csv'],
  ['سباق 🏃', 'سباق 🏃 2027-01-09.csv'],
  ['///', 'Sheet 2027-01-09.csv'],
])('names the file of sheet %j as %j', (sheetName, expectedName) => {
  expect(createCsvFileName(sheetName, NOW_MS)).toBe(expectedName);
});

it('keeps the longest name within 255 bytes', () => {
  expect(Buffer.byteLength(createCsvFileName('🏃'.repeat(80), NOW_MS))).toBe(255);
});

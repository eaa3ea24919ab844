import { formatSheetDetails } from './formatSheetDetails';

const NOW_MS = new Date(2027, 0, 9, 16, 42).getTime();

it.each([
  [1, new Date(2027, 0, 9, 0, 1), '1 row · Edited today'],
  [0, new Date(2027, 0, 8, 23, 30), '0 rows · Edited yesterday'],
  [48, new Date(2027, 0, 7), '48 rows · Edited 7 Jan'],
  [5000, new Date(2026, 11, 19), '5,000 rows · Edited 19 Dec 2026'],
])('formats rowCount %d and updatedAt %j as %j', (rowCount, date, expectedText) => {
  expect(formatSheetDetails({ rowCount, updatedAt: date.getTime() }, NOW_MS)).toBe(expectedText);
});

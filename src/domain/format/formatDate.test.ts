import {
  findRelativeDayName,
  formatDayHeading,
  formatIsoDate,
  formatShortDate,
} from './formatDate';

const NOW_MS = new Date(2027, 0, 9, 0, 30).getTime();

it('keeps the local date of a time late in the evening', () => {
  expect(formatIsoDate(new Date(2027, 0, 9, 23, 30).getTime())).toBe('2027-01-09');
});

it.each([
  ['2027-01-07', '7 Jan'],
  ['2026-12-19', '19 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatShortDate(date, NOW_MS)).toBe(expected);
});

it.each([
  [9, 'Today'],
  [8, 'Yesterday'],
  [7, null],
])('names January %d as %s on January 9', (day, expected) => {
  expect(findRelativeDayName(new Date(2027, 0, day, 23).getTime(), NOW_MS)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 9), 'Today'],
  [new Date(2027, 0, 8), 'Yesterday'],
  [new Date(2027, 0, 7), 'Thursday 7 January'],
  [new Date(2026, 11, 31), 'Thursday 31 December 2026'],
])('formats the day heading of %s as %s', (date, expected) => {
  expect(formatDayHeading(date.getTime(), new Date(2027, 0, 9, 16).getTime())).toBe(expected);
});

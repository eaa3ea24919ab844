import { formatDayHeading, groupVideosByDay } from './groupVideosByDay';

it('starts a group at each local midnight', () => {
  const items = groupVideosByDay([
    { id: 'c', createdAt: new Date(2027, 0, 9, 23, 59).getTime() },
    { id: 'b', createdAt: new Date(2027, 0, 9, 0, 0).getTime() },
    { id: 'a', createdAt: new Date(2027, 0, 8, 23, 59).getTime() },
  ]);

  expect(items.map(({ kind }) => kind)).toEqual(['day', 'video', 'video', 'day', 'video']);
});

it.each([
  [new Date(2027, 0, 9), 'Today'],
  [new Date(2027, 0, 8), 'Yesterday'],
  [new Date(2027, 0, 7), 'Thursday 7 January'],
  [new Date(2026, 11, 31), 'Thursday 31 December 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatDayHeading(date.getTime(), new Date(2027, 0, 9, 16).getTime())).toBe(expected);
});

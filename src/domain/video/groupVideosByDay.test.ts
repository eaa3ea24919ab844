import { groupVideosByDay } from './groupVideosByDay';

it('starts a group at each local midnight', () => {
  const items = groupVideosByDay([
    { id: 'c', createdAt: new Date(2027, 0, 9, 23, 59).getTime() },
    { id: 'b', createdAt: new Date(2027, 0, 9, 0, 0).getTime() },
    { id: 'a', createdAt: new Date(2027, 0, 8, 23, 59).getTime() },
  ]);

  expect(items.map(({ kind }) => kind)).toEqual(['day', 'video', 'video', 'day', 'video']);
});

import { createTestColumns } from '@dev/testing/sheets/createTestColumns';

import { detectColumns } from './detectColumns';
import { createRoleColumn } from '../sheets/columns';
import type { RowCells } from '../sheets/types';

function createRow(values: string[]): RowCells {
  return Object.fromEntries(
    values.map((value, index) => [index + 1, { value, type: null, comment: null }]),
  );
}

it('finds renamed columns by their role', () => {
  const columns = createTestColumns([
    'Name',
    { title: 'Wer', type: 'text', role: 'athlete' },
    { title: 'Was', type: 'text', role: 'event' },
    { title: 'Wann', type: 'date', role: 'date' },
    { title: 'Wie', type: 'text', role: 'source' },
  ]);

  expect(detectColumns(columns, []).fields).toEqual({
    athlete: [2],
    event: [3],
    date: [4],
    source: [5],
  });
});

it.each([
  { titles: ['Lane', 'Swimmer'], field: 'athlete', expectedKeys: [2] },
  { titles: ['Event name', 'First name', 'Last name'], field: 'athlete', expectedKeys: [2, 3] },
  { titles: ['Name', 'Distance (m)', 'Stroke'], field: 'event', expectedKeys: [2, 3] },
] as const)(
  'finds the $field columns among $titles by title',
  ({ titles, field, expectedKeys }) => {
    expect(detectColumns(createTestColumns([...titles]), []).fields[field]).toEqual(expectedKeys);
  },
);

it('finds untitled columns by their values', () => {
  const columns = createTestColumns(['A', 'B', 'C', 'D', 'E']);
  const row = createRow(['4', '100m hurdles', '9 Jan 2027', 'manual', 'Maya']);

  expect(detectColumns(columns, [row]).fields).toEqual({
    athlete: [5],
    event: [2],
    date: [3],
    source: [4],
  });
});

it('does not use a notes column as the athlete', () => {
  const { fields } = detectColumns(createTestColumns(['Notes']), [createRow(['Wet track'])]);

  expect(fields.athlete).toEqual([]);
});

it('does not use a date of birth as the date', () => {
  const columns = createTestColumns([
    { title: 'Date of birth', type: 'date' },
    { title: 'Day', type: 'date' },
  ]);

  expect(detectColumns(columns, []).fields.date).toEqual([2]);
});

it('lists result columns before laps and gaps', () => {
  const columns = createTestColumns([
    createRoleColumn('lap', 1),
    { title: 'Gap', type: 'time' },
    { title: '200 m', type: 'time' },
    createRoleColumn('time'),
  ]);

  const { timeColumns, resultColumns } = detectColumns(columns, []);

  expect(timeColumns.map(({ title }) => title)).toEqual(['Time', '200 m', 'Lap 1', 'Gap']);
  expect(resultColumns.map(({ title }) => title)).toEqual(['Time', '200 m']);
});

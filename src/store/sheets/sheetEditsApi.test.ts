import { getCell } from '@/database/sheets/cellRepository';
import { listColumns } from '@/database/sheets/columnRepository';
import { getSheet } from '@/database/sheets/sheetRepository';
import type { SheetEdit } from '@/domain/sheets/edits';
import {
  addTestSheet,
  editTestSheet,
  readTestSheet,
  type TestSheet,
} from '@dev/testing/sheets/addTestSheet';
import { startTestApp } from '@dev/testing/startTestApp';

import { sheetsApi } from './sheetsApi';

const ROWS = [
  ['Maya', '2027-01-09', '0:12.340'],
  ['Jonas', '2027-01-02', '0:12.900'],
];

async function setUpSheet(testSheet: TestSheet = { rows: ROWS }) {
  const app = await startTestApp();
  const { id } = await addTestSheet(app, testSheet);
  return {
    ...app,
    sheetId: id,
    applyEdit: (edit: SheetEdit) => editTestSheet(app, id, edit),
    readValues: () => readTestSheet(app, id),
    readColumns: () => app.database.read((session) => listColumns(session, id)),
    readCell: (row: number, col: number) =>
      app.database.read((session) => getCell(session, id, { row, col })),
    countStoredCells: () =>
      app.services.nodeSqlite.database.prepare('SELECT * FROM cells').all().length,
  };
}

describe('cell edits', () => {
  it.each([
    { type: 'time', value: '1:02,3', expected: { value: '1:02.300', type: null } },
    { type: 'date', value: '9 Jan 2027', expected: { value: '2027-01-09', type: 'date' } },
    { type: 'text', value: '100', expected: { value: '100', type: 'text' } },
  ] as const)(
    'stores $value entered as $type in a time column',
    async ({ type, value, expected }) => {
      const { applyEdit, readCell } = await setUpSheet();

      await applyEdit({ kind: 'setCellValue', row: 1, col: 3, value, type });

      expect(await readCell(1, 3)).toMatchObject(expected);
    },
  );

  it.each(['007', '1e3', 'null', '{"a":[1]}', "'); DROP TABLE cells;--", 'a\\"\nb', '🏃‍♀️ مريم'])(
    'keeps the text %j unchanged',
    async (value) => {
      const { applyEdit, readValues } = await setUpSheet();

      await applyEdit({ kind: 'setCellValue', row: 1, col: 1, value, type: 'text' });

      expect((await readValues())[0][0]).toBe(value);
    },
  );

  it('keeps the comment when the value is cleared', async () => {
    const { applyEdit, readCell } = await setUpSheet();
    await applyEdit({ kind: 'setCellComment', row: 1, col: 3, comment: 'Headwind' });

    await applyEdit({ kind: 'setCellValue', row: 1, col: 3, value: '', type: 'time' });

    expect(await readCell(1, 3)).toMatchObject({ value: '', comment: 'Headwind' });
  });

  it('keeps the value when the comment is removed', async () => {
    const { applyEdit, readCell } = await setUpSheet();
    await applyEdit({ kind: 'setCellComment', row: 1, col: 3, comment: 'Headwind' });

    await applyEdit({ kind: 'setCellComment', row: 1, col: 3, comment: ' ' });

    expect(await readCell(1, 3)).toMatchObject({ value: '0:12.340', comment: null });
  });

  it('stores no cell that has neither a value nor a comment', async () => {
    const { applyEdit, countStoredCells } = await setUpSheet();

    await applyEdit({ kind: 'setCellValue', row: 1, col: 3, value: '', type: 'time' });

    expect(countStoredCells()).toBe(5);
  });

  it('replaces only the edited row in a cached window', async () => {
    const { applyEdit, store, sheetId } = await setUpSheet();
    const { initiate, select } = sheetsApi.endpoints.getCellWindow;
    const args = { sheetId, rowKeys: [1, 2], columnKeys: [1] };
    const previousWindow = await store.dispatch(initiate(args)).unwrap();

    await applyEdit({ kind: 'setCellValue', row: 1, col: 1, value: 'Priya', type: 'text' });

    const cellWindow = select(args)(store.getState()).data;
    expect(cellWindow?.[1]).toEqual({ 1: { value: 'Priya', type: null, comment: null } });
    expect(cellWindow?.[2]).toBe(previousWindow[2]);
  });

  it('sets updatedAt', async () => {
    const { applyEdit, database, sheetId } = await setUpSheet();
    jest.advanceTimersByTime(5000);

    await applyEdit({ kind: 'setCellValue', row: 1, col: 1, value: 'Priya', type: 'text' });

    const sheet = await database.read((session) => getSheet(session, sheetId));
    expect(sheet.updatedAt - sheet.createdAt).toBe(5000);
  });
});

describe('row and column edits', () => {
  it('does not reuse the key of a deleted row', async () => {
    const { applyEdit } = await setUpSheet();
    await applyEdit({ kind: 'deleteRow', row: 2 });

    expect(await applyEdit({ kind: 'insertRow' })).toEqual({
      kind: 'insertRow',
      row: 3,
      col: null,
    });
  });

  it('does not reuse the key of a deleted column', async () => {
    const { applyEdit } = await setUpSheet();
    await applyEdit({ kind: 'deleteColumn', col: 3 });

    expect(await applyEdit({ kind: 'insertColumn' })).toMatchObject({ col: 4 });
  });

  it.each([
    { edit: { kind: 'deleteRow', row: 1 }, expectedCount: 3 },
    { edit: { kind: 'deleteColumn', col: 1 }, expectedCount: 4 },
  ] as const)('leaves no orphaned cell after $edit.kind', async ({ edit, expectedCount }) => {
    const { applyEdit, countStoredCells } = await setUpSheet();

    await applyEdit(edit);

    expect(countStoredCells()).toBe(expectedCount);
  });

  it('gives a new column a title that is not in use', async () => {
    const { applyEdit, readColumns } = await setUpSheet({
      columns: [{ title: 'Column 2', type: 'text' }],
    });

    await applyEdit({ kind: 'insertColumn', index: 0 });

    expect((await readColumns()).map((column) => column.title)).toEqual(['Column 3', 'Column 2']);
  });

  it('keeps the role of a renamed and moved column', async () => {
    const { applyEdit, readColumns } = await setUpSheet();

    await applyEdit({ kind: 'renameColumn', col: 3, title: 'Zeit' });
    await applyEdit({ kind: 'moveColumn', col: 3, index: 0 });

    expect((await readColumns())[0]).toMatchObject({ key: 3, title: 'Zeit', role: 'time' });
  });

  it('keeps every value as typed when the column type changes', async () => {
    const { applyEdit, readValues } = await setUpSheet({
      columns: [{ title: 'Notes', type: 'text' }],
      rows: [['007'], ['12,34'], ['rain']],
    });

    await applyEdit({ kind: 'setColumnType', col: 1, type: 'time' });

    expect(await readValues()).toEqual([['007'], ['12,34'], ['rain']]);
  });

  it.each([
    [10, 64],
    [150.4, 150],
    [9000, 320],
  ])('stores the requested width %d as %d', async (width, expectedWidth) => {
    const { applyEdit, readColumns } = await setUpSheet();

    await applyEdit({ kind: 'resizeColumn', col: 1, width });

    expect((await readColumns())[0].width).toBe(expectedWidth);
  });
});

describe('rejected edits', () => {
  const longText = 'x'.repeat(2001);

  it.each<[string, SheetEdit]>([
    [
      'Seconds go up to 59, and this has 75.',
      { kind: 'setCellValue', row: 1, col: 3, value: '1:75', type: 'time' },
    ],
    [
      'Use 2,000 characters or fewer.',
      { kind: 'setCellValue', row: 1, col: 1, value: longText, type: 'text' },
    ],
    [
      'Use 2,000 characters or fewer.',
      { kind: 'setCellComment', row: 1, col: 1, comment: longText },
    ],
    [
      'That row has been deleted.',
      { kind: 'setCellValue', row: 9, col: 1, value: 'x', type: 'text' },
    ],
    ['That column has been deleted.', { kind: 'setCellComment', row: 1, col: 9, comment: 'x' }],
    ['That row has been deleted.', { kind: 'deleteRow', row: 9 }],
    ['Enter a name.', { kind: 'renameColumn', col: 1, title: ' ' }],
    ['Use 80 characters or fewer.', { kind: 'renameSheet', name: 'x'.repeat(81) }],
  ])('shows "%s" and changes nothing (case %#)', async (message, edit) => {
    const { applyEdit, readValues, store } = await setUpSheet();

    await expect(applyEdit(edit)).rejects.toMatchObject({ userMessage: message });

    expect(store.getState().toast).toMatchObject({ kind: 'error', message });
    expect(await readValues()).toEqual(ROWS);
  });

  it('accepts row 5,000 and rejects row 5,001', async () => {
    const { applyEdit } = await setUpSheet({ rows: Array(4999).fill([]) });
    await applyEdit({ kind: 'insertRow' });

    await expect(applyEdit({ kind: 'insertRow', index: 0 })).rejects.toMatchObject({
      userMessage: 'A sheet holds up to 5,000 rows. Delete some or use another sheet.',
    });
  });

  it('accepts column 1,000 and rejects column 1,001', async () => {
    const { applyEdit } = await setUpSheet({
      columns: Array(999).fill({ title: 'Lap', type: 'time' }),
    });
    await applyEdit({ kind: 'insertColumn' });

    await expect(applyEdit({ kind: 'insertColumn' })).rejects.toMatchObject({
      userMessage: 'A sheet holds up to 1,000 columns. Delete some or use another sheet.',
    });
  });

  it('rejects the deletion of the only column', async () => {
    const { applyEdit } = await setUpSheet({ columns: [{ title: 'Notes', type: 'text' }] });

    await expect(applyEdit({ kind: 'deleteColumn', col: 1 })).rejects.toMatchObject({
      userMessage: 'A sheet needs at least one column.',
    });
  });
});

import { getCell } from '@/database/sheets/cellRepository';
import { getRow, setRowMarker } from '@/database/sheets/rowRepository';
import { addTestSheet, editTestSheet, readTestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { sheetsApi } from './sheetsApi';

const { endpoints } = sheetsApi;

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function duplicateSheet(sheetId: string) {
  return app.store.dispatch(endpoints.duplicateSheet.initiate(sheetId)).unwrap();
}

function searchSheet(sheetId: string, query: string) {
  return app.store.dispatch(endpoints.searchCells.initiate({ sheetId, query })).unwrap();
}

it.each(['cells', 'sheet_rows', 'sheet_columns'])('stores %s without a rowid', (tableName) => {
  const table = app.services.nodeSqlite.database.prepare(`PRAGMA table_list(${tableName})`).get();

  expect(table?.wr).toBe(1);
});

it('lists the manual log first, then the most recently edited sheet', async () => {
  await addTestSheet(app, { name: 'Manual log', isManualLog: true });
  const { id } = await addTestSheet(app, { name: 'Edited' });
  await addTestSheet(app, { name: 'Unedited' });
  jest.advanceTimersByTime(1000);
  await editTestSheet(app, id, { kind: 'insertRow' });

  const sheets = await app.store.dispatch(endpoints.listSheets.initiate()).unwrap();

  expect(sheets.map((sheet) => sheet.name)).toEqual(['Manual log', 'Edited', 'Unedited']);
});

it('reads only the stored cells inside a window', async () => {
  const { id } = await addTestSheet(app, { rows: [['Maya'], ['Jonas', '2027-01-09'], []] });
  const args = { sheetId: id, rowKeys: [2, 3], columnKeys: [1, 3] };

  expect(await app.store.dispatch(endpoints.getCellWindow.initiate(args)).unwrap()).toEqual({
    2: { 1: { value: 'Jonas', type: null, comment: null } },
  });
});

describe('duplicateSheet', () => {
  it('copies comments and links', async () => {
    const { id } = await addTestSheet(app, { rows: [['Maya']] });
    await editTestSheet(app, id, { kind: 'setCellComment', row: 1, col: 1, comment: 'Headwind' });
    await app.database.write((session) => setRowMarker(session, id, 1, 'finish-marker'));

    const copy = await duplicateSheet(id);

    const cell = await app.database.read((session) =>
      getCell(session, copy.id, { row: 1, col: 1 }),
    );
    const row = await app.database.read((session) => getRow(session, copy.id, 1));
    expect([cell.comment, row.markerId]).toEqual(['Headwind', 'finish-marker']);
  });

  it('creates a copy that is edited independently', async () => {
    const { id } = await addTestSheet(app, { rows: [['Maya']] });
    const copy = await duplicateSheet(id);

    await editTestSheet(app, copy.id, { kind: 'insertRow' });
    await editTestSheet(app, copy.id, { kind: 'deleteColumn', col: 1 });

    expect(await readTestSheet(app, id)).toEqual([['Maya', '', '']]);
  });

  it('copies the manual log as an ordinary sheet', async () => {
    const { id } = await addTestSheet(app, { name: 'Manual log', isManualLog: true });

    expect(await duplicateSheet(id)).toMatchObject({ name: 'Manual log copy', isManualLog: false });
  });
});

describe('deleteSheet', () => {
  it.each(['sheets', 'sheet_columns', 'sheet_rows', 'cells', 'sheet_history'])(
    'empties %s',
    async (tableName) => {
      const { id } = await addTestSheet(app, { rows: [['Maya']] });
      await editTestSheet(app, id, { kind: 'insertRow' });

      await app.store.dispatch(endpoints.deleteSheet.initiate(id));

      expect(app.services.nodeSqlite.database.prepare(`SELECT * FROM ${tableName}`).all()).toEqual(
        [],
      );
    },
  );
});

describe('searchCells', () => {
  const values = [
    'Émile',
    'МАЙЯ',
    '100%',
    'a*b',
    '[heat]',
    'why?',
    'Straße',
    '🏃',
    '0:12.340',
    '1:02.300',
    '2027-01-09',
    'x^y',
  ];

  it.each([
    ['éMILE', 'Émile'],
    ['майя', 'МАЙЯ'],
    ['%', '100%'],
    ['*', 'a*b'],
    ['[heat]', '[heat]'],
    ['?', 'why?'],
    ['^', 'x^y'],
    ['ß', 'Straße'],
    ['🏃', '🏃'],
    [' 12.34 ', '0:12.340'],
    ['12,34', '0:12.340'],
    ['62.3', '1:02.300'],
    ['9 Jan 2027', '2027-01-09'],
  ])('matches the query %j with only %j', async (query, expectedValue) => {
    const { id } = await addTestSheet(app, { rows: values.map((value) => [value]) });

    const { matches } = await searchSheet(id, query);

    expect(matches.map(({ row }) => values[row - 1])).toEqual([expectedValue]);
  });

  it('matches comments', async () => {
    const { id } = await addTestSheet(app, { rows: [['Maya']] });
    await editTestSheet(app, id, { kind: 'setCellComment', row: 1, col: 3, comment: 'Headwind' });

    expect((await searchSheet(id, 'wind')).matches).toEqual([{ row: 1, col: 3 }]);
  });

  it('matches nothing with a blank query', async () => {
    const { id } = await addTestSheet(app, { rows: [['Lane 1']] });

    expect((await searchSheet(id, ' ')).matches).toEqual([]);
  });

  it('returns matches in display order', async () => {
    const { id } = await addTestSheet(app, { rows: [['xb', 'x'], ['xa']] });
    await editTestSheet(app, id, { kind: 'sortRows', col: 1, direction: 'ascending' });
    await editTestSheet(app, id, { kind: 'moveColumn', col: 2, index: 0 });

    expect((await searchSheet(id, 'x')).matches).toEqual([
      { row: 2, col: 1 },
      { row: 1, col: 2 },
      { row: 1, col: 1 },
    ]);
  });

  it.each([
    [1000, false],
    [1001, true],
  ])('returns 1,000 of %d matches with isTruncated %j', async (rowCount, isTruncated) => {
    const { id } = await addTestSheet(app, { rows: Array(rowCount).fill(['Maya']) });

    const result = await searchSheet(id, 'maya');

    expect([result.matches.length, result.isTruncated]).toEqual([1000, isTruncated]);
  });
});

import type { SheetEdit } from '@/domain/sheets/edits';
import {
  addTestSheet,
  editTestSheet,
  redoTestEdit,
  undoTestEdit,
} from '@dev/testing/sheets/addTestSheet';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { sheetsApi } from './sheetsApi';
import { hideToast } from '../toastSlice';

const TABLE_NAMES = ['sheets', 'sheet_columns', 'sheet_rows', 'cells', 'sheet_history'];

const EDITS_BY_KIND: { [Edit in SheetEdit as Edit['kind']]: Edit } = {
  setCellValue: { kind: 'setCellValue', row: 1, col: 1, value: '', type: 'text' },
  setCellComment: { kind: 'setCellComment', row: 1, col: 3, comment: 'Headwind' },
  insertRow: { kind: 'insertRow', index: 0 },
  deleteRow: { kind: 'deleteRow', row: 1 },
  sortRows: { kind: 'sortRows', col: 1, direction: 'ascending' },
  insertColumn: { kind: 'insertColumn', index: 0 },
  deleteColumn: { kind: 'deleteColumn', col: 1 },
  renameColumn: { kind: 'renameColumn', col: 1, title: 'Runner' },
  setColumnType: { kind: 'setColumnType', col: 1, type: 'time' },
  resizeColumn: { kind: 'resizeColumn', col: 1, width: 200 },
  moveColumn: { kind: 'moveColumn', col: 1, index: 2 },
  setFirstColumnPinned: { kind: 'setFirstColumnPinned', isPinned: true },
  renameSheet: { kind: 'renameSheet', name: 'Relay' },
};

let app: TestApp;
let sheetId: string;

beforeEach(async () => {
  app = await startTestApp();
  // Launch tasks finish first, so that every counted statement belongs to the write under test.
  await jest.advanceTimersByTimeAsync(0);
  const rows = [
    ['Maya', '2027-01-09', '0:12.340'],
    ['Jonas', '2027-01-02', '0:12.900'],
  ];
  sheetId = (await addTestSheet(app, { rows })).id;
});

function dumpTables() {
  const { database } = app.services.nodeSqlite;
  return TABLE_NAMES.map((name) => database.prepare(`SELECT * FROM ${name}`).all());
}

/** Fails `runWrite` at COMMIT and then at each of its statements, and finally lets it succeed. */
async function expectAtomicWrite(runWrite: () => Promise<unknown>) {
  const { faults, nodeSqlite } = app.services;
  const initialTables = dumpTables();
  async function expectReportedRollback() {
    app.store.dispatch(hideToast());
    await expect(runWrite()).rejects.toBeDefined();
    expect(dumpTables()).toEqual(initialTables);
    expect(app.store.getState().toast).toMatchObject({
      kind: 'error',
      message: 'That change could not be saved. Check your free storage and try again.',
    });
  }

  let statementCount = 0;
  nodeSqlite.onStatement = () => statementCount++;
  faults.setActive('databaseFailure');
  await expectReportedRollback();
  faults.setActive('databaseFailure', false);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    let statementIndex = 0;
    nodeSqlite.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('SQLITE_IOERR');
    };
    await expectReportedRollback();
  }

  nodeSqlite.onStatement = undefined;
  await runWrite();
  expect(dumpTables()).not.toEqual(initialTables);
}

describe.each(Object.values(EDITS_BY_KIND))('$kind', (edit) => {
  it('is atomic', async () => {
    await expectAtomicWrite(() => editTestSheet(app, sheetId, edit));
  });

  it('is undone atomically', async () => {
    await editTestSheet(app, sheetId, edit);

    await expectAtomicWrite(() => undoTestEdit(app, sheetId).unwrap());
  });

  it('is redone atomically', async () => {
    await editTestSheet(app, sheetId, edit);
    await undoTestEdit(app, sheetId);

    await expectAtomicWrite(() => redoTestEdit(app, sheetId).unwrap());
  });
});

it('creates a sheet atomically', async () => {
  const { initiate } = sheetsApi.endpoints.createSheet;

  await expectAtomicWrite(() =>
    app.store.dispatch(initiate({ name: 'Relay', templateId: 'blank' })).unwrap(),
  );
});

it('duplicates a sheet atomically', async () => {
  const { initiate } = sheetsApi.endpoints.duplicateSheet;

  await expectAtomicWrite(() => app.store.dispatch(initiate(sheetId)).unwrap());
});

it('deletes a sheet atomically', async () => {
  const { initiate } = sheetsApi.endpoints.deleteSheet;

  await expectAtomicWrite(() => app.store.dispatch(initiate(sheetId)).unwrap());
});

it('leaves a cached window unchanged when a cell edit fails', async () => {
  const { initiate, select } = sheetsApi.endpoints.getCellWindow;
  const args = { sheetId, rowKeys: [1], columnKeys: [1] };
  await app.store.dispatch(initiate(args));
  app.services.faults.setActive('databaseFailure');

  await expect(editTestSheet(app, sheetId, EDITS_BY_KIND.setCellValue)).rejects.toBeDefined();

  expect(select(args)(app.store.getState()).data?.[1]?.[1]?.value).toBe('Maya');
});

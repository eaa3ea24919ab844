import { writeCellValues } from '@/database/sheets/cellRepository';
import { addColumns, getColumn, updateColumn } from '@/database/sheets/columnRepository';
import { getHistoryStatus } from '@/database/sheets/historyRepository';
import { appendRows, deleteRow } from '@/database/sheets/rowRepository';
import { createRoleColumn } from '@/domain/sheets/columns';
import { relaunchServices } from '@dev/testing/createTestServices';
import {
  addTestSheet,
  editTestSheet,
  readTestSheet,
  redoTestEdit,
  undoTestEdit,
} from '@dev/testing/sheets/addTestSheet';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { sheetsApi } from './sheetsApi';

const UNDO_CONFLICT_MESSAGE = 'That undo was skipped, to keep a result that was saved later.';

let app: TestApp;
let sheetId: string;

beforeEach(async () => {
  app = await startTestApp();
  const columns = [createRoleColumn('athlete'), createRoleColumn('time')];
  const rows = [
    ['Maya', '0:12.900'],
    ['Jonas', '0:12.340'],
  ];
  sheetId = (await addTestSheet(app, { columns, rows })).id;
});

function setFirstAthlete(value: string) {
  return editTestSheet(app, sheetId, { kind: 'setCellValue', row: 1, col: 1, value, type: 'text' });
}

async function readAthletes() {
  return (await readTestSheet(app, sheetId)).map(([athlete]) => athlete);
}

function readHistoryStatus() {
  return app.database.read((session) => getHistoryStatus(session, sheetId));
}

function appendResult(...values: string[]) {
  const cells = values.map((value, index) => ({ col: index + 1, value }));
  return app.database.write((session) => appendRows(session, sheetId, [{ cells }]));
}

function updateResult(row: number, col: number, value: string) {
  return app.database.write((session) => writeCellValues(session, sheetId, [{ row, col, value }]));
}

describe('the history', () => {
  it('reports the kind and target of an undone edit', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 2 });

    expect(await undoTestEdit(app, sheetId).unwrap()).toEqual({
      kind: 'deleteRow',
      row: 2,
      col: null,
    });
  });

  it('resolves undo to null when it is empty', async () => {
    expect(await undoTestEdit(app, sheetId).unwrap()).toBeNull();
  });

  it('records no step for an edit that changes nothing', async () => {
    await setFirstAthlete('Maya');

    expect(await readHistoryStatus()).toEqual({ canUndo: false, canRedo: false });
  });

  it('empties the redo stack on a new edit', async () => {
    await setFirstAthlete('Priya');
    await undoTestEdit(app, sheetId);

    await setFirstAthlete('Noor');

    expect(await readHistoryStatus()).toEqual({ canUndo: true, canRedo: false });
  });

  it('keeps the newest 100 steps', async () => {
    for (let editNumber = 1; editNumber <= 102; editNumber++)
      await setFirstAthlete(`Lane ${editNumber}`);

    for (let undoCount = 0; undoCount < 102; undoCount++) await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Lane 2', 'Jonas']);
  });

  it('undoes two different steps for two concurrent requests', async () => {
    await setFirstAthlete('Priya');
    await setFirstAthlete('Noor');

    await Promise.all([undoTestEdit(app, sheetId), undoTestEdit(app, sheetId)]);

    expect(await readAthletes()).toEqual(['Maya', 'Jonas']);
  });

  it('refreshes a cached window after an undo', async () => {
    const { initiate, select } = sheetsApi.endpoints.getCellWindow;
    const args = { sheetId, rowKeys: [1], columnKeys: [1] };
    await app.store.dispatch(initiate(args));
    await setFirstAthlete('Priya');

    await undoTestEdit(app, sheetId);
    await jest.advanceTimersByTimeAsync(0);

    expect(select(args)(app.store.getState()).data?.[1]?.[1]?.value).toBe('Maya');
  });

  it('survives a relaunch', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 1 });
    app = await startTestApp(relaunchServices(app.services));

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Maya', 'Jonas']);
  });

  it('is separate for each sheet', async () => {
    await setFirstAthlete('Priya');
    const otherSheet = await addTestSheet(app);
    await editTestSheet(app, otherSheet.id, { kind: 'insertRow' });

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Maya', 'Jonas']);
    expect(await readTestSheet(app, otherSheet.id)).toHaveLength(1);
  });
});

describe('after a result is saved to the sheet', () => {
  it('undoes a sort and keeps the appended row last', async () => {
    await editTestSheet(app, sheetId, { kind: 'sortRows', col: 2, direction: 'ascending' });
    await appendResult('Priya', '0:11.000');

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Maya', 'Jonas', 'Priya']);
  });

  it('restores a deleted last row above the appended row', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 2 });
    await appendResult('Priya');

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Maya', 'Jonas', 'Priya']);
  });

  it('restores a deleted column beside the column that replaced it', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteColumn', col: 2 });
    await app.database.write((session) => addColumns(session, sheetId, [createRoleColumn('time')]));
    await updateResult(2, 3, '0:11.000');

    await undoTestEdit(app, sheetId);

    expect((await readTestSheet(app, sheetId))[1]).toEqual(['Jonas', '0:12.340', '0:11.000']);
  });

  it('undoes a rename and keeps the role that the column received', async () => {
    await editTestSheet(app, sheetId, { kind: 'renameColumn', col: 1, title: 'Race' });
    await app.database.write((session) => updateColumn(session, sheetId, 1, { role: 'event' }));

    await undoTestEdit(app, sheetId);

    const column = await app.database.read((session) => getColumn(session, sheetId, 1));
    expect(column).toMatchObject({ title: 'Athlete', role: 'event' });
  });

  it('skips undoing the insertion of a column that holds the result', async () => {
    await editTestSheet(app, sheetId, { kind: 'insertColumn' });
    await appendResult('Priya', '0:11.000', 'Video');

    await undoTestEdit(app, sheetId);

    expect((await readTestSheet(app, sheetId))[2]).toEqual(['Priya', '0:11.000', 'Video']);
    expect(app.store.getState().toast?.message).toBe(UNDO_CONFLICT_MESSAGE);
  });

  it('skips undoing the edit of a cell that the result overwrote', async () => {
    await setFirstAthlete('Priya');
    await updateResult(1, 1, 'Noor');

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Noor', 'Jonas']);
  });

  it('skips undoing an edit in a row that the result removed', async () => {
    await setFirstAthlete('Priya');
    await app.database.write((session) => deleteRow(session, sheetId, 1));

    await undoTestEdit(app, sheetId);

    expect(app.store.getState().toast?.message).toBe(UNDO_CONFLICT_MESSAGE);
  });

  it('skips redoing the deletion of a row that the result updated', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 1 });
    await undoTestEdit(app, sheetId);
    await updateResult(1, 2, '0:11.000');

    await redoTestEdit(app, sheetId);

    expect((await readTestSheet(app, sheetId))[0]).toEqual(['Maya', '0:11.000']);
  });

  it('undoes the step below a skipped step', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 2 });
    await setFirstAthlete('Priya');
    await updateResult(1, 1, 'Noor');
    await undoTestEdit(app, sheetId);

    await undoTestEdit(app, sheetId);

    expect(await readAthletes()).toEqual(['Noor', 'Jonas']);
  });

  it('keeps the step of a deleted row that no longer fits', async () => {
    await editTestSheet(app, sheetId, { kind: 'deleteRow', row: 1 });
    await app.database.write((session) =>
      appendRows(session, sheetId, Array(4999).fill({ cells: [] })),
    );

    await undoTestEdit(app, sheetId);

    expect(app.store.getState().toast?.message).toMatch(/^A sheet holds up to 5,000 rows/);
    expect(await readHistoryStatus()).toEqual({ canUndo: true, canRedo: false });
  });
});

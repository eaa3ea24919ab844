import { getCell } from '@/database/sheets/cellRepository';
import { listColumns } from '@/database/sheets/columnRepository';
import { findSheetLayout, listSheets } from '@/database/sheets/sheetRepository';
import { setTargetSheet, startRun, stopRun } from '@/store/stopwatch/stopwatchSlice';
import { TestRace } from '@dev/testing/sheets/TestRace';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

let app: TestApp;
let race: TestRace;

beforeEach(async () => {
  app = await startTestApp();
  race = await TestRace.create(app);
});

it('creates a sheet with one row per finish, dated as the clip', async () => {
  await race.saveResults({ sheetId: 'new', newSheetName: 'Heats', event: '100 m' });

  const shared = { Date: '2027-01-07', Event: '100 m', Source: 'Video' };
  const gaps = (gap: string) => ({ 'Gap to previous': gap, 'Gap to winner': gap });
  expect(await race.readSheet('Heats')).toEqual([
    { ...shared, Athlete: 'Maya', Time: '0:12.340', Rank: '1', ...gaps('') },
    { ...shared, Athlete: 'Jonas', Time: '0:12.900', Rank: '2', ...gaps('0:00.560') },
  ]);
});

it('writes 500 finishes as 500 rows', async () => {
  for (let rank = 3; rank <= 500; rank++) {
    await race.addMarker(`rank-${rank}`, 'finish', 14_000 + rank * 20);
  }

  await race.saveResults();

  const records = await race.readSheet();
  expect(records).toHaveLength(500);
  expect(records[499]).toMatchObject({ Rank: '500', Time: '0:23.000' });
});

it('adds no column for a skipped field', async () => {
  await race.saveResults({ mapping: { rank: 'skip', gapToPrevious: 'skip', gapToWinner: 'skip' } });

  expect(Object.keys((await race.readSheet())[0])).toEqual(['Athlete', 'Date', 'Time', 'Source']);
});

it('gives columns matched by title their roles', async () => {
  await race.replaceSheet({ columns: [{ title: 'Result', type: 'time' }] });

  await race.saveResults();

  const [column] = await app.database.read((session) => listColumns(session, race.sheetId));
  expect(column).toMatchObject({ title: 'Result', role: 'time' });
});

it('stores the type of a value whose column has another type', async () => {
  await race.replaceSheet({ columns: [{ title: 'Notes', type: 'text' }] });

  await race.saveResults({ mapping: { time: 1 } });

  const cell = await app.database.read((session) =>
    getCell(session, race.sheetId, { row: 1, col: 1 }),
  );
  expect(cell).toMatchObject({ value: '0:12.340', type: 'time' });
});

it('adds no rows when repeated', async () => {
  await Promise.all([race.saveResults(), race.saveResults()]);

  expect(await race.readSheet()).toHaveLength(2);
});

it('restores a deleted row when repeated', async () => {
  await race.saveResults();
  await race.editSheet({ kind: 'deleteRow', row: 1 });

  await race.saveResults();

  expect(await race.readSheet()).toMatchObject([{ Athlete: 'Jonas' }, { Athlete: 'Maya' }]);
});

it('moves values when repeated with another column', async () => {
  const columns = ['Time', 'Final'].map((title) => ({ title, type: 'time' as const }));
  await race.replaceSheet({ columns });
  await race.saveResults();

  await race.saveResults({ mapping: { time: 2 } });

  expect((await race.readSheet())[0]).toMatchObject({ Time: '', Final: '0:12.340' });
});

it('makes a stopwatch run use the columns chosen for the video', async () => {
  const columns = ['Time', 'Final'].map((title) => ({ title, type: 'time' as const }));
  await race.replaceSheet({ columns: [{ ...columns[0], role: 'time' }, columns[1]] });
  await race.saveResults({ mapping: { time: 2 } });

  app.store.dispatch(setTargetSheet(race.sheetId));
  app.store.dispatch(startRun({ wallMs: 0, monotonicMs: 0 }, 'run'));
  app.store.dispatch(stopRun({ wallMs: 13_100, monotonicMs: 13_100 }));

  expect((await race.readSheet()).slice(1)).toMatchObject([
    { Final: '0:12.900', Source: 'Video' },
    { Final: '0:13.100', Source: 'Manual' },
  ]);
});

it('writes no row and no column if the rows exceed the limit', async () => {
  await race.replaceSheet({ rows: Array(4999).fill([]) });

  await expect(race.saveResults()).rejects.toMatchObject({ message: 'rowCount 5001 exceeds 5000' });

  const layout = await app.database.read((session) => findSheetLayout(session, race.sheetId));
  expect(layout?.rowKeys).toHaveLength(4999);
  expect(layout?.columns).toHaveLength(3);
});

it('leaves no new sheet and shows an error, whichever statement fails', async () => {
  const { nodeSqlite } = app.services;
  let statementCount = 0;
  nodeSqlite.onStatement = () => void statementCount++;
  await race.saveResults({ sheetId: 'complete', newSheetName: 'Complete' });

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    let statementIndex = 0;
    nodeSqlite.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('SQLITE_IOERR');
    };
    await expect(race.saveResults({ sheetId: 'new', newSheetName: 'Heats' })).rejects.toBeDefined();
    expect(await app.database.read(listSheets)).toHaveLength(2);
  }
  expect(app.store.getState().toast?.kind).toBe('error');
});

describe('laps', () => {
  it('saves labeled laps with the finish of that label', async () => {
    await race.addMarker('lap-1', 'lap', 7780, 'maya');
    await race.addMarker('lap-2', 'lap', 8000, 'Jonas');

    await race.saveResults();

    expect(await race.readSheet()).toMatchObject([
      { 'Lap 1': '0:06.780', 'Last lap': '0:05.560' },
      { 'Lap 1': '0:07.000', 'Last lap': '0:05.900' },
    ]);
  });

  it('saves unlabeled laps with the chosen finish', async () => {
    await race.addMarker('lap', 'lap', 8000);

    await race.saveResults({ lapOwnerId: 'jonas' });

    expect(await race.readSheet()).toMatchObject([{ 'Lap 1': '' }, { 'Lap 1': '0:07.000' }]);
  });

  it('keeps unlabeled laps with the only finish after a second is added', async () => {
    await race.deleteMarker('maya');
    await race.addMarker('lap', 'lap', 8000);
    await race.saveResults();

    await race.addMarker('priya', 'finish', 14_020, 'Priya');
    await race.updateResults();

    expect(await race.readSheet()).toMatchObject([{ 'Lap 1': '0:07.000' }, { 'Lap 1': '' }]);
  });

  it('requires an owner for an unlabeled lap added after the save', async () => {
    await race.saveResults();

    await race.addMarker('lap', 'lap', 8000);

    expect(await race.listLinkedSheets()).toMatchObject([
      { isStale: true, requiresLapOwner: true },
    ]);
  });

  it('clears the cells of a deleted lap', async () => {
    await race.addMarker('lap', 'lap', 7780, 'Maya');
    await race.saveResults();

    await race.deleteMarker('lap');
    await race.updateResults();

    expect((await race.readSheet())[0]).toMatchObject({ 'Lap 1': '', 'Last lap': '' });
  });
});

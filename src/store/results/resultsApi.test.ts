import { insertMarkers } from '@/database/markerRepository';
import type { VideoSave } from '@/database/results/saveVideoResults';
import type { VideoUpdate } from '@/database/results/updateVideoResults';
import { videos } from '@/database/schema/videos';
import { getCell } from '@/database/sheets/cellRepository';
import { listColumns } from '@/database/sheets/columnRepository';
import { findSheetLayout, listSheets } from '@/database/sheets/sheetRepository';
import type { SheetEdit } from '@/domain/sheets/edits';
import type { MarkerKind } from '@/domain/timing/types';
import { addTestSheet, editTestSheet, type TestSheet } from '@dev/testing/addTestSheet';
import { addTestVideo } from '@dev/testing/addTestVideo';
import { readSheetRecords } from '@dev/testing/readSheetRecords';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { resultsApi } from './resultsApi';
import { markersApi, type MarkerUpdate } from '../markers/markersApi';
import { sheetEditsApi } from '../sheets/sheetEditsApi';
import { sheetsApi } from '../sheets/sheetsApi';
import { setTargetSheet, startRun, stopRun } from '../stopwatch/stopwatchSlice';
import { videosApi } from '../videos/videosApi';

const { endpoints } = resultsApi;
const UNCACHED = { subscribe: false, forceRefetch: true };
const TIME_COLUMN_KEY = 3;
const videoId = 'video';
let app: TestApp;
let sheetId: string;

function addMarker(id: string, kind: MarkerKind, timeMs: number, label: string | null = null) {
  const marker = { id, videoId, kind, timeMs, label, order: 0 };
  return app.database.write((session) => insertMarkers(session, [marker]));
}

function changeMarker(markerId: string, changes: MarkerUpdate) {
  const request = markersApi.endpoints.updateMarker.initiate({ videoId, markerId, changes });
  return app.store.dispatch(request).unwrap();
}

function deleteMarker(markerId: string) {
  const request = markersApi.endpoints.deleteMarker.initiate({ videoId, markerId });
  return app.store.dispatch(request).unwrap();
}

function saveResults(overrides: Partial<VideoSave> = {}) {
  const save = { videoId, sheetId, event: '', lapOwnerId: null, mapping: {}, ...overrides };
  return app.store.dispatch(endpoints.saveVideoResults.initiate(save)).unwrap();
}

function updateResults(overrides: Partial<VideoUpdate> = {}) {
  const request = endpoints.updateVideoResults.initiate({ videoId, ...overrides });
  return app.store.dispatch(request).unwrap();
}

async function listLinkedSheets() {
  const request = endpoints.getSaveStatus.initiate(videoId, UNCACHED);
  return (await app.store.dispatch(request).unwrap())?.linkedSheets;
}

function findLink(row: number, col: number) {
  const request = endpoints.getFrameLink.initiate({ sheetId, row, col }, UNCACHED);
  return app.store.dispatch(request).unwrap();
}

async function replaceSheet(sheet: TestSheet) {
  await app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(sheetId));
  sheetId = (await addTestSheet(app, { name: 'Season', ...sheet })).id;
}

const readSheet = (name = 'Season') => readSheetRecords(app, name);
const editSheet = (edit: SheetEdit) => editTestSheet(app, sheetId, edit);
const undoEdit = () => app.store.dispatch(sheetEditsApi.endpoints.undoSheetEdit.initiate(sheetId));
const typeTime = (row: number, value: string) =>
  editSheet({ kind: 'setCellValue', row, col: TIME_COLUMN_KEY, value, type: 'time' });

beforeEach(async () => {
  app = await startTestApp();
  const createdAt = new Date(2027, 0, 7, 23, 30).getTime();
  await addTestVideo(app, 'numbered/constant-30fps.mp4', { id: videoId, createdAt });
  await addMarker('start', 'start', 1000);
  await addMarker('maya', 'finish', 13_340, 'Maya');
  await addMarker('jonas', 'finish', 13_900, 'Jonas');
  sheetId = (await addTestSheet(app, { name: 'Season' })).id;
});

describe('saveVideoResults', () => {
  it('creates a sheet with one row per finish, dated as the clip', async () => {
    await saveResults({ sheetId: 'new', newSheetName: 'Heats', event: '100 m' });

    const shared = { Date: '2027-01-07', Event: '100 m', Source: 'Video' };
    const gaps = (gap: string) => ({ 'Gap to previous': gap, 'Gap to winner': gap });
    expect(await readSheet('Heats')).toEqual([
      { ...shared, Athlete: 'Maya', Time: '0:12.340', Rank: '1', ...gaps('') },
      { ...shared, Athlete: 'Jonas', Time: '0:12.900', Rank: '2', ...gaps('0:00.560') },
    ]);
  });

  it('writes 500 finishes as 500 rows', async () => {
    for (let rank = 3; rank <= 500; rank++) {
      await addMarker(`rank-${rank}`, 'finish', 14_000 + rank * 20);
    }

    await saveResults();

    const records = await readSheet();
    expect(records).toHaveLength(500);
    expect(records[499]).toMatchObject({ Rank: '500', Time: '0:23.000' });
  });

  it('adds no column for a skipped field', async () => {
    await saveResults({ mapping: { rank: 'skip', gapToPrevious: 'skip', gapToWinner: 'skip' } });

    expect(Object.keys((await readSheet())[0])).toEqual(['Athlete', 'Date', 'Time', 'Source']);
  });

  it('gives columns matched by title their roles', async () => {
    await replaceSheet({ columns: [{ title: 'Result', type: 'time' }] });

    await saveResults();

    const [column] = await app.database.read((session) => listColumns(session, sheetId));
    expect(column).toMatchObject({ title: 'Result', role: 'time' });
  });

  it('stores the type of a value whose column has another type', async () => {
    await replaceSheet({ columns: [{ title: 'Notes', type: 'text' }] });

    await saveResults({ mapping: { time: 1 } });

    const cell = await app.database.read((session) =>
      getCell(session, sheetId, { row: 1, col: 1 }),
    );
    expect(cell).toMatchObject({ value: '0:12.340', type: 'time' });
  });

  it('adds no rows when repeated', async () => {
    await Promise.all([saveResults(), saveResults()]);

    expect(await readSheet()).toHaveLength(2);
  });

  it('restores a deleted row when repeated', async () => {
    await saveResults();
    await editSheet({ kind: 'deleteRow', row: 1 });

    await saveResults();

    expect(await readSheet()).toMatchObject([{ Athlete: 'Jonas' }, { Athlete: 'Maya' }]);
  });

  it('moves values when repeated with another column', async () => {
    const columns = ['Time', 'Final'].map((title) => ({ title, type: 'time' as const }));
    await replaceSheet({ columns });
    await saveResults();

    await saveResults({ mapping: { time: 2 } });

    expect((await readSheet())[0]).toMatchObject({ Time: '', Final: '0:12.340' });
  });

  it('makes a stopwatch run use the columns chosen for the video', async () => {
    const columns = ['Time', 'Final'].map((title) => ({ title, type: 'time' as const }));
    await replaceSheet({ columns: [{ ...columns[0], role: 'time' }, columns[1]] });
    await saveResults({ mapping: { time: 2 } });

    app.store.dispatch(setTargetSheet(sheetId));
    app.store.dispatch(startRun({ wallMs: 0, monotonicMs: 0 }, 'run'));
    app.store.dispatch(stopRun({ wallMs: 13_100, monotonicMs: 13_100 }));

    expect((await readSheet()).slice(1)).toMatchObject([
      { Final: '0:12.900', Source: 'Video' },
      { Final: '0:13.100', Source: 'Manual' },
    ]);
  });

  it('writes no row and no column if the rows exceed the limit', async () => {
    await replaceSheet({ rows: Array(4999).fill([]) });

    await expect(saveResults()).rejects.toMatchObject({ message: 'rowCount 5001 exceeds 5000' });

    const layout = await app.database.read((session) => findSheetLayout(session, sheetId));
    expect(layout?.rowKeys).toHaveLength(4999);
    expect(layout?.columns).toHaveLength(3);
  });

  it('leaves no new sheet and shows an error, whichever statement fails', async () => {
    const { nodeSqlite } = app.services;
    let statementCount = 0;
    nodeSqlite.onStatement = () => void statementCount++;
    await saveResults({ sheetId: 'complete', newSheetName: 'Complete' });

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let statementIndex = 0;
      nodeSqlite.onStatement = () => {
        if (statementIndex++ === failingIndex) throw new Error('SQLITE_IOERR');
      };
      await expect(saveResults({ sheetId: 'new', newSheetName: 'Heats' })).rejects.toBeDefined();
      expect(await app.database.read(listSheets)).toHaveLength(2);
    }
    expect(app.store.getState().toast?.kind).toBe('error');
  });
});

describe('laps', () => {
  it('saves labelled laps with the finish of that label', async () => {
    await addMarker('lap-1', 'lap', 7780, 'maya');
    await addMarker('lap-2', 'lap', 8000, 'Jonas');

    await saveResults();

    expect(await readSheet()).toMatchObject([
      { 'Lap 1': '0:06.780', 'Last lap': '0:05.560' },
      { 'Lap 1': '0:07.000', 'Last lap': '0:05.900' },
    ]);
  });

  it('saves unlabelled laps with the chosen finish', async () => {
    await addMarker('lap', 'lap', 8000);

    await saveResults({ lapOwnerId: 'jonas' });

    expect(await readSheet()).toMatchObject([{ 'Lap 1': '' }, { 'Lap 1': '0:07.000' }]);
  });

  it('keeps unlabelled laps with the only finish after a second is added', async () => {
    await deleteMarker('maya');
    await addMarker('lap', 'lap', 8000);
    await saveResults();

    await addMarker('priya', 'finish', 14_020, 'Priya');
    await updateResults();

    expect(await readSheet()).toMatchObject([{ 'Lap 1': '0:07.000' }, { 'Lap 1': '' }]);
  });

  it('requires an owner for an unlabelled lap added after the save', async () => {
    await saveResults();

    await addMarker('lap', 'lap', 8000);

    expect(await listLinkedSheets()).toMatchObject([{ isStale: true, requiresLapOwner: true }]);
  });

  it('clears the cells of a deleted lap', async () => {
    await addMarker('lap', 'lap', 7780, 'Maya');
    await saveResults();

    await deleteMarker('lap');
    await updateResults();

    expect((await readSheet())[0]).toMatchObject({ 'Lap 1': '', 'Last lap': '' });
  });
});

describe('getSaveStatus', () => {
  beforeEach(() => saveResults());

  it('reports saved rows as current', async () => {
    expect(await listLinkedSheets()).toMatchObject([{ sheetName: 'Season', isStale: false }]);
  });

  it.each([
    ['moving a finish', () => changeMarker('maya', { timeMs: 13_360 })],
    ['moving the start', () => changeMarker('start', { timeMs: 1020 })],
    ['renaming a finish', () => changeMarker('maya', { label: 'Maja' })],
    ['adding a finish', () => addMarker('priya', 'finish', 14_020)],
    ['adding a labelled lap', () => addMarker('lap', 'lap', 7780, 'Maya')],
    ['deleting a finish', () => deleteMarker('jonas')],
    [
      'changing slowMotionFactor',
      () => {
        const update = { videoId, changes: { slowMotionFactor: 4 } };
        return app.store.dispatch(videosApi.endpoints.updateVideo.initiate(update)).unwrap();
      },
    ],
  ])('reports stale rows after %s, until they are updated', async (_title, changeVideo) => {
    await changeVideo();
    expect(await listLinkedSheets()).toMatchObject([{ isStale: true }]);

    await updateResults();
    expect(await listLinkedSheets()).toMatchObject([{ isStale: false }]);
  });

  it.each([
    ['editing a cell', () => typeTime(1, 'DQ')],
    ['deleting a row', () => editSheet({ kind: 'deleteRow', row: 2 })],
    ['deleting a column', () => editSheet({ kind: 'deleteColumn', col: 2 })],
    [
      'a change of the clip’s local date',
      () => app.database.write((session) => session.update(videos).set({ createdAt: 0 })),
    ],
  ])('reports current rows after %s', async (_title, changeData) => {
    await changeData();

    expect(await listLinkedSheets()).toMatchObject([{ isStale: false }]);
  });

  it('reports current rows after a correction is reverted', async () => {
    await changeMarker('maya', { timeMs: 13_360 });
    await changeMarker('maya', { timeMs: 13_340 });

    expect(await listLinkedSheets()).toMatchObject([{ isStale: false }]);
  });

  it.each<SheetEdit>([
    { kind: 'deleteRow', row: 1 },
    { kind: 'deleteColumn', col: TIME_COLUMN_KEY },
  ])('reports stale rows if $kind is undone after an update', async (edit) => {
    await editSheet(edit);
    await changeMarker('maya', { timeMs: 13_360 });
    await updateResults();

    await undoEdit();

    expect(await listLinkedSheets()).toMatchObject([{ isStale: true }]);
  });

  it('omits a sheet from which every row was deleted', async () => {
    await editSheet({ kind: 'deleteRow', row: 1 });
    await editSheet({ kind: 'deleteRow', row: 2 });

    expect(await listLinkedSheets()).toEqual([]);
  });

  it('omits a deleted sheet', async () => {
    await app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(sheetId));

    expect(await listLinkedSheets()).toEqual([]);
  });
});

describe('updateVideoResults', () => {
  beforeEach(() => saveResults());

  it('changes rows in place after a sort and a renamed column', async () => {
    await editSheet({ kind: 'sortRows', col: 1, direction: 'ascending' });
    await editSheet({ kind: 'renameColumn', col: TIME_COLUMN_KEY, title: 'Zeit' });

    await changeMarker('maya', { timeMs: 14_000 });
    await updateResults();

    expect(await readSheet()).toMatchObject([
      { Athlete: 'Jonas', Zeit: '0:12.900', Rank: '1', 'Gap to winner': '' },
      { Athlete: 'Maya', Zeit: '0:13.000', Rank: '2', 'Gap to winner': '0:00.100' },
    ]);
  });

  it('updates every sheet that the video was saved to', async () => {
    await saveResults({ sheetId: 'new', newSheetName: 'Heats' });

    await changeMarker('maya', { timeMs: 13_360 });
    await updateResults();

    const times = [(await readSheet())[0].Time, (await readSheet('Heats'))[0].Time];
    expect(times).toEqual(['0:12.360', '0:12.360']);
  });

  it('keeps the comment of a changed cell', async () => {
    const address = { row: 1, col: TIME_COLUMN_KEY };
    await editSheet({ kind: 'setCellComment', ...address, comment: 'Headwind' });

    await changeMarker('maya', { timeMs: 13_360 });
    await updateResults();

    const cell = await app.database.read((session) => getCell(session, sheetId, address));
    expect(cell).toMatchObject({ value: '0:12.360', comment: 'Headwind' });
  });

  it('deletes the row of a deleted finish', async () => {
    await deleteMarker('maya');
    await updateResults();

    expect(await readSheet()).toMatchObject([{ Athlete: 'Jonas', Rank: '1' }]);
  });

  it('reuses the row of a finish that was deleted and marked again', async () => {
    await deleteMarker('maya');
    await addMarker('maya-again', 'finish', 13_360, 'Maya');

    await updateResults();

    expect(await readSheet()).toMatchObject([{ Time: '0:12.360' }, { Time: '0:12.900' }]);
    expect(await findLink(1, TIME_COLUMN_KEY)).toEqual({ videoId, markerId: 'maya-again' });
  });

  it('restores neither a deleted row nor a deleted column', async () => {
    await editSheet({ kind: 'deleteRow', row: 2 });
    await editSheet({ kind: 'deleteColumn', col: 2 });

    await changeMarker('start', { timeMs: 1020 });
    await updateResults();

    const records = await readSheet();
    expect(records).toMatchObject([{ Athlete: 'Maya', Time: '0:12.320' }]);
    expect(records[0]).not.toHaveProperty('Date');
  });

  it('keeps an edited cell whose result has not changed', async () => {
    await typeTime(2, 'DQ');

    await changeMarker('maya', { timeMs: 13_360 });
    await updateResults();

    expect(await readSheet()).toMatchObject([{ Time: '0:12.360' }, { Time: 'DQ' }]);
  });

  describe('with an edited cell whose result has changed', () => {
    beforeEach(async () => {
      await typeTime(1, 'DQ');
      await changeMarker('start', { timeMs: 1020 });
    });

    it('returns the conflict', async () => {
      const values = { currentValue: 'DQ', newValue: '0:12.320' };
      expect((await updateResults()).conflicts).toEqual([
        { kind: 'cell', label: 'Maya', columnTitle: 'Time', ...values },
      ]);
    });

    it.each([
      [undefined, ['DQ', '0:12.900']],
      ['keep', ['DQ', '0:12.880']],
      ['overwrite', ['0:12.320', '0:12.880']],
    ] as const)('with resolution %s leaves times %j', async (resolution, expectedTimes) => {
      await updateResults({ resolution });

      expect((await readSheet()).map((record) => record.Time)).toEqual(expectedTimes);
    });

    it('reports current rows once the edit is kept', async () => {
      await updateResults({ resolution: 'keep' });

      expect(await listLinkedSheets()).toMatchObject([{ isStale: false }]);
    });
  });

  describe('with a comment in the row of a deleted finish', () => {
    beforeEach(async () => {
      await editSheet({ kind: 'setCellComment', row: 2, col: 1, comment: 'Guest' });
      await deleteMarker('jonas');
    });

    it('returns the conflict', async () => {
      expect((await updateResults()).conflicts).toEqual([{ kind: 'row', label: 'Jonas' }]);
    });

    it.each([
      ['keep', 2],
      ['overwrite', 1],
    ] as const)('with resolution %s leaves %i rows', async (resolution, expectedCount) => {
      await updateResults({ resolution });

      expect(await readSheet()).toHaveLength(expectedCount);
    });
  });
});

describe('getFrameLink', () => {
  it('links a time to its finish', async () => {
    await saveResults();

    expect(await findLink(2, TIME_COLUMN_KEY)).toEqual({ videoId, markerId: 'jonas' });
  });

  it('links a lap time to its lap', async () => {
    await replaceSheet({ columns: [{ title: 'Lap 1', type: 'time' }] });
    await addMarker('lap', 'lap', 7780, 'Maya');
    await saveResults();

    expect(await findLink(1, 1)).toEqual({ videoId, markerId: 'lap' });
  });

  it('returns null for rows that remain after their video is deleted', async () => {
    await saveResults();

    await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(videoId)).unwrap();

    expect(await readSheet()).toHaveLength(2);
    expect(await findLink(1, TIME_COLUMN_KEY)).toBeNull();
  });
});

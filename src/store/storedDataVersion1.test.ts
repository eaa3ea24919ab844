import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listRemoteDeletions } from '@/database/backup/remoteDeletionRepository';
import { createDatabase } from '@/database/Database';
import { listMarkers } from '@/database/markerRepository';
import { getCell } from '@/database/sheets/cellRepository';
import { getFrameTable, listVideoSummaries } from '@/database/videoRepository';
import storedValues from '@dev/fixtures/version1/storage.json';
import { getRecoveryCode } from '@dev/testing/backup/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { readSheetRecords } from '@dev/testing/sheets/readSheetRecords';
import { startTestApp } from '@dev/testing/startTestApp';

import { selectHasAccess } from './entitlement/entitlementSlice';
import { resultsApi } from './results/resultsApi';
import { sheetEditsApi } from './sheets/sheetEditsApi';

const FIXTURE_DATABASE_PATH = path.join(__dirname, '../../dev/fixtures/version1/splitframe.db');
const LAUNCH_TIME_MS = Date.UTC(2027, 0, 9, 12, 1);
const RACE_VIDEO_ID = '00000000-0000-4000-8000-000000000002';
const SHEET_ID = '00000000-0000-4000-8000-000000000010';
const WINNING_TIME_CELL = { row: 1, col: 3 };

let temporaryDirectory;
beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'splitframe-'));
});
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

/** Creates the services of an offline phone that holds the data of release 1.0.0. */
function createFixtureServices() {
  const databasePath = path.join(temporaryDirectory, 'splitframe.db');
  copyFileSync(FIXTURE_DATABASE_PATH, databasePath);
  const services = createTestServices({ databasePath });
  for (const [storageName, valuesByKey] of Object.entries(storedValues)) {
    Object.entries(valuesByKey).forEach(([key, value]) =>
      services[storageName].values.set(key, value),
    );
  }
  services.clock.shiftWallTime(LAUNCH_TIME_MS - services.clock.getWallTimeMs());
  services.faults.setActive('offline');
  return services;
}

const startFixtureApp = () => startTestApp(createFixtureServices());

it('keeps every value of every table through the migrations', async () => {
  const { nodeSqlite, sqlite } = createFixtureServices();
  const selectRows = (sql) => nodeSqlite.database.prepare(sql).all();
  const queries = selectRows("select name from sqlite_master where type = 'table'").map((table) => {
    const columnNames = selectRows(`pragma table_info(${table.name})`).map(
      ({ name }) => `"${name}"`,
    );
    return `select ${columnNames} from ${table.name} order by ${columnNames}`;
  });
  const expectedRows = queries.map(selectRows);

  await createDatabase(sqlite).read(async () => {});

  expect(queries.map(selectRows)).toEqual(expectedRows);
});

it('reads the videos with their winning times', async () => {
  const { database } = await startFixtureApp();

  expect(await database.read(listVideoSummaries)).toMatchObject([
    {
      title: 'Block start',
      slowMotionFactor: 8,
      winningTimeMs: 250,
      soloSessionId: expect.any(String),
    },
    {
      title: '100 m, heat 2',
      localUri: `media/clips/${RACE_VIDEO_ID}.mp4`,
      guideLine: { start: { x: 0.71, y: 0.07 }, end: { x: 0.71, y: 0.93 } },
      backupState: 'done',
      winningTimeMs: 12_340,
    },
  ]);
});

it('reads the markers', async () => {
  const { database } = await startFixtureApp();

  const markers = await database.read((session) => listMarkers(session, RACE_VIDEO_ID));

  expect(markers).toMatchObject([
    { kind: 'start', timeMs: 1000, label: null },
    { kind: 'lap', timeMs: 7780, label: 'Maya' },
    { kind: 'finish', timeMs: 13_340, label: 'Maya' },
    { kind: 'finish', timeMs: 13_900, label: 'Zoé 🏃' },
  ]);
});

it('reads the frame table', async () => {
  const { database } = await startFixtureApp();

  const frameTable = await database.read((session) => getFrameTable(session, RACE_VIDEO_ID));

  expect(frameTable[667]).toBe(13_340);
});

it('reads the video and manual rows of the sheet', async () => {
  const app = await startFixtureApp();

  expect(await readSheetRecords(app, '100 m season')).toMatchObject([
    { Athlete: 'Maya', Date: '2027-01-09', Time: '0:12.340', 'Lap 1': '0:06.780' },
    { Athlete: 'Zoé 🏃', Time: '0:12.900', 'Gap to winner': '0:00.560', Source: 'Video' },
    { Athlete: 'Jonas', Time: '0:13.040', Event: '100 m', Source: 'Manual' },
  ]);
});

it('links a saved time to its video', async () => {
  const { store } = await startFixtureApp();

  const { data: link } = await store.dispatch(
    resultsApi.endpoints.getFrameLink.initiate({ sheetId: SHEET_ID, ...WINNING_TIME_CELL }),
  );

  expect(link.videoId).toBe(RACE_VIDEO_ID);
});

it('reports the saved rows as up to date', async () => {
  const { store } = await startFixtureApp();

  const { data: status } = await store.dispatch(
    resultsApi.endpoints.getSaveStatus.initiate(RACE_VIDEO_ID),
  );

  expect(status.linkedSheets).toMatchObject([{ sheetName: '100 m season', isStale: false }]);
});

it('undoes a stored history step', async () => {
  const { store, database } = await startFixtureApp();
  const readComment = async () =>
    (await database.read((session) => getCell(session, SHEET_ID, WINNING_TIME_CELL))).comment;
  expect(await readComment()).toBe('Headwind, wet track');

  await store.dispatch(sheetEditsApi.endpoints.undoSheetEdit.initiate(SHEET_ID));

  expect(await readComment()).toBeNull();
});

it('reads the settings', async () => {
  const { store } = await startFixtureApp();

  expect(store.getState().settings).toMatchObject({
    defaultFrameRate: 120,
    isBackupEnabled: true,
    isBackupWifiOnly: false,
    csvTimeFormat: 'seconds',
    solo: {
      clipCount: 6,
      clipLengthSec: 20,
      restSec: 90,
      firstCountdownSec: 15,
      isManualStop: true,
      cameraPosition: 'front',
      frameRate: 30,
    },
  });
});

it('continues the running stopwatch', async () => {
  const { store } = await startFixtureApp();

  expect(store.getState().stopwatch).toMatchObject({
    run: { label: 'Priya', event: '400 m', lapsMs: [29_500], sheetId: SHEET_ID },
    checkpoint: { elapsedMs: 35_860 },
  });
});

it('reads the cached entitlement', async () => {
  const { store } = await startFixtureApp();

  expect(selectHasAccess(store.getState(), { feature: 'compare' })).toBe(true);
});

it('keeps the recovery code', async () => {
  const app = await startFixtureApp();

  expect(getRecoveryCode(app)).toBe('5SA69-C20P0-3J6A1-MNPMW-FHE9H-0JZ4V');
});

it('keeps a queued remote deletion', async () => {
  const { database } = await startFixtureApp();

  expect(await database.read(listRemoteDeletions)).toHaveLength(1);
});

import { videos } from '@/database/schema/videos';
import type { SheetEdit } from '@/domain/sheets/edits';
import { TestRace, TIME_COLUMN_KEY } from '@dev/testing/sheets/TestRace';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { sheetsApi } from '../sheets/sheetsApi';
import { videosApi } from '../videos/videosApi';

let app: TestApp;
let race: TestRace;

beforeEach(async () => {
  app = await startTestApp();
  race = await TestRace.create(app);
});

beforeEach(() => race.saveResults());

it('reports saved rows as current', async () => {
  expect(await race.listLinkedSheets()).toMatchObject([{ sheetName: 'Season', isStale: false }]);
});

it.each([
  ['moving a finish', () => race.changeMarker('maya', { timeMs: 13_360 })],
  ['moving the start', () => race.changeMarker('start', { timeMs: 1020 })],
  ['renaming a finish', () => race.changeMarker('maya', { label: 'Maja' })],
  ['adding a finish', () => race.addMarker('priya', 'finish', 14_020)],
  ['adding a labeled lap', () => race.addMarker('lap', 'lap', 7780, 'Maya')],
  ['deleting a finish', () => race.deleteMarker('jonas')],
  [
    'changing slowMotionFactor',
    () => {
      const update = { videoId: race.videoId, changes: { slowMotionFactor: 4 } };
      return app.store.dispatch(videosApi.endpoints.updateVideo.initiate(update)).unwrap();
    },
  ],
])('reports stale rows after %s, until they are updated', async (_title, changeVideo) => {
  await changeVideo();
  expect(await race.listLinkedSheets()).toMatchObject([{ isStale: true }]);

  await race.updateResults();
  expect(await race.listLinkedSheets()).toMatchObject([{ isStale: false }]);
});

it.each([
  ['editing a cell', () => race.typeTime(1, 'DQ')],
  ['deleting a row', () => race.editSheet({ kind: 'deleteRow', row: 2 })],
  ['deleting a column', () => race.editSheet({ kind: 'deleteColumn', col: 2 })],
  [
    'a change of the clip’s local date',
    () => app.database.write((session) => session.update(videos).set({ createdAt: 0 })),
  ],
])('reports current rows after %s', async (_title, changeData) => {
  await changeData();

  expect(await race.listLinkedSheets()).toMatchObject([{ isStale: false }]);
});

it('reports current rows after a correction is reverted', async () => {
  await race.changeMarker('maya', { timeMs: 13_360 });
  await race.changeMarker('maya', { timeMs: 13_340 });

  expect(await race.listLinkedSheets()).toMatchObject([{ isStale: false }]);
});

it.each<SheetEdit>([
  { kind: 'deleteRow', row: 1 },
  { kind: 'deleteColumn', col: TIME_COLUMN_KEY },
])('reports stale rows if $kind is undone after an update', async (edit) => {
  await race.editSheet(edit);
  await race.changeMarker('maya', { timeMs: 13_360 });
  await race.updateResults();

  await race.undoEdit();

  expect(await race.listLinkedSheets()).toMatchObject([{ isStale: true }]);
});

it('omits a sheet from which every row was deleted', async () => {
  await race.editSheet({ kind: 'deleteRow', row: 1 });
  await race.editSheet({ kind: 'deleteRow', row: 2 });

  expect(await race.listLinkedSheets()).toEqual([]);
});

it('omits a deleted sheet', async () => {
  await app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(race.sheetId));

  expect(await race.listLinkedSheets()).toEqual([]);
});

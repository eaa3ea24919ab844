import { TestRace, TIME_COLUMN_KEY } from '@dev/testing/sheets/TestRace';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { videosApi } from '../videos/videosApi';

let app: TestApp;
let race: TestRace;

beforeEach(async () => {
  app = await startTestApp();
  race = await TestRace.create(app);
});

it('links a time to its finish', async () => {
  await race.saveResults();

  expect(await race.findLink(2, TIME_COLUMN_KEY)).toEqual({
    videoId: race.videoId,
    markerId: 'jonas',
  });
});

it('links a lap time to its lap', async () => {
  await race.replaceSheet({ columns: [{ title: 'Lap 1', type: 'time' }] });
  await race.addMarker('lap', 'lap', 7780, 'Maya');
  await race.saveResults();

  expect(await race.findLink(1, 1)).toEqual({ videoId: race.videoId, markerId: 'lap' });
});

it('returns null for rows that remain after their video is deleted', async () => {
  await race.saveResults();

  await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(race.videoId)).unwrap();

  expect(await race.readSheet()).toHaveLength(2);
  expect(await race.findLink(1, TIME_COLUMN_KEY)).toBeNull();
});

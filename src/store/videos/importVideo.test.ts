import type { PickedVideo } from '@/services/VideoPicker';
import { TEST_START_TIME_MS } from '@dev/testing/createTestServices';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { listStoredPaths, listStoredVideos } from '@dev/testing/videos/videoLibrary';

import { importVideo } from './importVideo';
import { videosApi } from './videosApi';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function importClip(clipName: string, overrides: Partial<PickedVideo> = {}) {
  app.services.videoPicker.selectClip(clipName, overrides);
  return app.store.dispatch(importVideo((await app.services.videoPicker.pickVideo())!));
}

async function expectEmptyLibrary() {
  expect(await listStoredVideos(app)).toEqual([]);
  expect(listStoredPaths(app)).toEqual([]);
}

it('stores the metadata under the title of the file', async () => {
  await importClip('race/sprint-100m-50fps.mp4', { fileName: 'Heat 2.MOV' });

  expect(await listStoredVideos(app)).toMatchObject([
    { title: 'Heat 2', fps: 50, durationMs: 14_960, width: 960, height: 540, sizeBytes: 784_473 },
  ]);
});

it('leaves only the thumbnail and the clip, with the extension of its container', async () => {
  const { id } = await importClip('numbered/fragmented.mov', { fileName: 'renamed.mp4' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredPaths(app)).toEqual([`media/clips/${id}.mov`, `media/thumbnails/${id}.jpg`]);
});

it.each([
  ['slow-motion-8x.mp4', 8],
  ['tagged-normal-speed.mp4', 1],
  ['constant-240fps.mp4', 1],
])('gives %s a slowMotionFactor of %d', async (clipName, expected) => {
  expect((await importClip(`numbered/${clipName}`)).slowMotionFactor).toBe(expected);
});

it.each([
  ['the filming date', 1_700_000_000_000, 1_700_000_000_000],
  ['the current time for an unknown date', null, TEST_START_TIME_MS],
  ['the current time for a future date', TEST_START_TIME_MS + 1, TEST_START_TIME_MS],
])('sets createdAt to %s', async (_description, filmedAt, expected) => {
  expect((await importClip('numbered/ntsc.mp4', { filmedAt })).createdAt).toBe(expected);
});

it.each([
  ['empty.mp4', 'is empty'],
  ['audio-only.mp4', 'has no picture'],
  ['truncated-no-index.mp4', 'incomplete or damaged'],
])('rejects %s with its cause and stores nothing', async (clipName, cause) => {
  await expect(importClip(`invalid/${clipName}`)).rejects.toMatchObject({
    userMessage: expect.stringContaining(cause),
  });

  await expectEmptyLibrary();
});

it('accepts a player duration that differs by 500 ms', async () => {
  const video = await importClip('numbered/constant-60fps.mp4', { playerDurationMs: 3500 });

  expect(video.durationMs).toBe(4000);
});

it('rejects a player duration that differs by 501 ms and stores nothing', async () => {
  await expect(
    importClip('numbered/constant-60fps.mp4', { playerDurationMs: 3499 }),
  ).rejects.toMatchObject({ reason: 'edited' });

  await expectEmptyLibrary();
});

it('stores nothing if the database write fails', async () => {
  app.services.faults.setActive('databaseFailure');

  await expect(importClip('numbered/ntsc.mp4')).rejects.toThrow('SQLITE_FULL');

  await expectEmptyLibrary();
});

it('updates the cached list without waiting for the thumbnail', async () => {
  const { listVideos } = videosApi.endpoints;
  jest.spyOn(app.services.thumbnails, 'createThumbnail').mockReturnValue(new Promise(() => {}));
  await app.store.dispatch(listVideos.initiate());

  await importClip('numbered/ntsc.mp4');
  await jest.advanceTimersByTimeAsync(0);

  expect(listVideos.select()(app.store.getState()).data).toMatchObject([{ thumbnailPath: null }]);
});

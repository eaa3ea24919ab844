import { TEST_START_TIME_MS } from '@dev/testing/createTestServices';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';
import { getClipPath } from '@dev/testing/videos/getClipPath';
import { listStoredPaths, listStoredVideos } from '@dev/testing/videos/videoLibrary';

import { videosApi } from './videosApi';

const VIDEO_ID = '785d0776-0382-424d-8c48-859f85c1dd48';
const CLIP_PATH = `media/clips/${VIDEO_ID}.mp4`;

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function storeFile(clipName: string, path = CLIP_PATH) {
  return app.services.files.copyFromUri(getClipPath(clipName), path);
}

describe('a clip file without a row', () => {
  it('is adopted with its ID and modification time', async () => {
    await storeFile('numbered/constant-60fps.mp4');
    app.services.clock.shiftWallTime(60_000);

    app = await relaunchApp(app);

    expect(await listStoredVideos(app)).toMatchObject([
      { id: VIDEO_ID, title: 'Recovered video', createdAt: TEST_START_TIME_MS, fps: 60 },
    ]);
  });

  it('is adopted once', async () => {
    await storeFile('numbered/constant-60fps.mp4', 'media/clips/recording.mp4');

    app = await relaunchApp(app);
    app = await relaunchApp(app);

    expect(await listStoredVideos(app)).toHaveLength(1);
  });

  it('is adopted at the next launch after a failed write', async () => {
    await storeFile('numbered/constant-60fps.mp4');
    app.services.faults.setActive('databaseFailure');
    app = await relaunchApp(app);
    app.services.faults.setActive('databaseFailure', false);

    app = await relaunchApp(app);

    expect(await listStoredVideos(app)).toMatchObject([{ id: VIDEO_ID }]);
  });

  it('is not quarantined after a failed read', async () => {
    await storeFile('numbered/constant-60fps.mp4');
    jest.spyOn(app.services.files, 'readRange').mockRejectedValue(new Error('EIO'));

    app = await relaunchApp(app);

    expect(listStoredPaths(app)).toEqual([CLIP_PATH]);
  });

  it('is quarantined if it does not parse', async () => {
    await storeFile('invalid/truncated-no-index.mp4');

    app = await relaunchApp(app);

    expect(listStoredPaths(app)).toEqual([`media/damaged/${VIDEO_ID}.mp4`]);
  });

  it('is deleted if it is empty', async () => {
    await storeFile('invalid/empty.mp4');

    app = await relaunchApp(app);

    expect(listStoredPaths(app)).toEqual([]);
  });
});

describe('a deletion whose files remain', () => {
  let deleteFile: jest.SpyInstance;

  beforeEach(async () => {
    const video = await addTestVideo(app);
    deleteFile = jest.spyOn(app.services.files, 'deleteFile').mockRejectedValue(new Error('EIO'));
    await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(video.id)).unwrap();
  });

  it('is completed', async () => {
    deleteFile.mockRestore();

    app = await relaunchApp(app);

    expect(listStoredPaths(app)).toEqual([]);
  });

  it('is not reverted by adoption', async () => {
    app = await relaunchApp(app);

    expect(await listStoredVideos(app)).toEqual([]);
  });
});

it('deletes the files of an interrupted import', async () => {
  await storeFile('numbered/ntsc.mp4', `media/temporary/${VIDEO_ID}.tmp`);
  app.services.videoPicker.hasCachedCopy = true;

  app = await relaunchApp(app);

  expect(listStoredPaths(app)).toEqual([]);
  expect(app.services.videoPicker.hasCachedCopy).toBe(false);
});

it('retries a failed thumbnail', async () => {
  app.services.thumbnails.isFailing = true;
  const video = await addTestVideo(app);
  expect(video.thumbnailPath).toBeNull();
  app.services.thumbnails.isFailing = false;

  app = await relaunchApp(app);

  expect(await listStoredVideos(app)).toMatchObject([
    { thumbnailPath: `media/thumbnails/${video.id}.jpg` },
  ]);
});

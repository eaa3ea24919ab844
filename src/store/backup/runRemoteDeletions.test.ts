import type { Video } from '@/domain/video/types';
import {
  addFourChunkVideo,
  advanceQueue,
  getRemoteBackups,
  interceptRoute,
  listChunkOffsetsMiB,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { relaunchApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

import { storeEntitlement } from '../entitlement/entitlementThunks';
import { updateSettings } from '../settings/settingsThunks';
import { videosApi } from '../videos/videosApi';

async function deleteVideo({ store }: TestApp, { id }: Video) {
  await store.dispatch(videosApi.endpoints.deleteVideo.initiate(id));
  await advanceQueue();
}

it('deletes the remote copy without premium', async () => {
  const app = await startBackupApp();
  const [keptVideo, deletedVideo] = [await addFourChunkVideo(app), await addFourChunkVideo(app)];
  await app.store.dispatch(storeEntitlement({ premium: false, expiresAt: null }));

  await deleteVideo(app, deletedVideo);

  expect([...getRemoteBackups(app).keys()]).toEqual([keptVideo.id]);
});

it('deletes a partial copy after backup is turned off', async () => {
  const app = await startBackupApp();
  interceptRoute(app, UPLOAD_ROUTE, () => {
    void app.store.dispatch(updateSettings({ isBackupEnabled: false }));
  });
  const video = await addFourChunkVideo(app);
  expect(getRemoteBackups(app).get(video.id)?.bytes).toHaveLength(1_048_576);

  await deleteVideo(app, video);

  expect(getRemoteBackups(app).size).toBe(0);
});

it('performs after a relaunch a deletion that was made offline', async () => {
  const app = await startBackupApp();
  const video = await addFourChunkVideo(app);
  app.services.faults.setActive('offline');
  await deleteVideo(app, video);
  await relaunchApp(app);

  app.services.faults.setActive('offline', false);
  await advanceQueue();

  expect(getRemoteBackups(app).size).toBe(0);
});

it('retries a deletion until the server recovers', async () => {
  const app = await startBackupApp();
  const video = await addFourChunkVideo(app);
  app.services.faults.setActive('serverFailure');
  await deleteVideo(app, video);
  await advanceQueue(3_000_000);

  app.services.faults.setActive('serverFailure', false);
  await advanceQueue(600_000);

  expect(getRemoteBackups(app).size).toBe(0);
});

it.each([
  ['first', addFourChunkVideo],
  ['only', (app: TestApp) => addTestVideo(app, 'numbered/constant-30fps.mp4')],
])(
  'leaves no copy of a video deleted while its %s chunk is in flight',
  async (_position, addVideo) => {
    const app = await startBackupApp();
    app.services.server.delayMs = 100;
    const video = await addVideo(app);
    await advanceQueue(250);

    await deleteVideo(app, video);
    await advanceQueue(1000);

    expect(listChunkOffsetsMiB(app)).toEqual([0]);
    expect(getRemoteBackups(app).size).toBe(0);
  },
);

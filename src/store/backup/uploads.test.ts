import { startPremiumApp } from '@dev/testing/activatePremium';
import {
  addFourChunkVideo,
  advanceQueue,
  enableBackup,
  failRequest,
  getBackupState,
  getRemoteBackups,
  interceptRoute,
  listChunkOffsetsMiB,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { hashBytes } from '@dev/testing/backup/hashBytes';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

import { selectTransfer } from './backupSlice';
import { runBackgroundBackup } from './runBackgroundBackup';
import { markersApi } from '../markers/markersApi';
import { videosApi } from '../videos/videosApi';

function renameVideo({ store }: TestApp, videoId: string, title: string) {
  return store.dispatch(videosApi.endpoints.updateVideo.initiate({ videoId, changes: { title } }));
}

it('sends nothing before the user opts in', async () => {
  const app = await startPremiumApp();
  const [keptVideo, deletedVideo] = [await addTestVideo(app), await addTestVideo(app)];

  await renameVideo(app, keptVideo.id, 'Final');
  await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(deletedVideo.id));
  await runBackgroundBackup((await relaunchApp(app)).services);
  await advanceQueue(3_600_000);

  expect(app.services.server.requests).toEqual([]);
});

it('uploads the existing clips, newest first, when backup is turned on', async () => {
  const app = await startTestApp();
  const olderVideo = await addTestVideo(app, undefined, { createdAt: 1000 });
  const newerVideo = await addTestVideo(app, undefined, { createdAt: 2000 });

  await enableBackup(app);

  expect([...getRemoteBackups(app).keys()]).toEqual([newerVideo.id, olderVideo.id]);
  expect(await getBackupState(app, olderVideo)).toBe('done');
});

it('uploads a clip byte for byte in chunks of 1 MiB', async () => {
  const app = await startBackupApp();

  const video = await addFourChunkVideo(app);

  expect(listChunkOffsetsMiB(app)).toEqual([0, 1, 2, 3]);
  expect(hashBytes(getRemoteBackups(app).get(video.id)!.bytes)).toBe(
    hashBytes(app.services.files.readFile(video.localUri)),
  );
});

it('sends the metadata before the clip', async () => {
  const app = await startBackupApp();
  app.services.server.requests.length = 0;

  await addTestVideo(app, 'numbered/constant-30fps.mp4');
  await advanceQueue();

  expect(app.services.server.requests.map(({ route }) => route)).toEqual([
    'GET /backup/:id/:id/status',
    'PUT /backup/:id/:id/metadata',
    'PUT /backup/:id/:id',
  ]);
});

it('reports the state and the offset of a running upload', async () => {
  const app = await startBackupApp();
  failRequest(app, UPLOAD_ROUTE, 2, 'timeout');

  const video = await addFourChunkVideo(app);

  expect(await getBackupState(app, video)).toBe('uploading');
  expect(selectTransfer(app.store.getState())).toEqual({
    videoId: video.id,
    offset: 2_097_152,
    sizeBytes: 3_500_000,
  });
});

it('continues with a new token when one expires during an upload', async () => {
  const app = await startBackupApp();
  const [account] = app.services.server.backend.accounts.values();
  interceptRoute(app, UPLOAD_ROUTE, (index) => {
    if (index === 2) account.accessTokens.clear();
  });

  const video = await addFourChunkVideo(app);

  expect(await getBackupState(app, video)).toBe('done');
});

it('sends later title and marker changes without sending the clip again', async () => {
  const app = await startBackupApp();
  const { id: videoId } = await addFourChunkVideo(app);

  await renameVideo(app, videoId, 'نهائي 🏁');
  await app.store.dispatch(
    markersApi.endpoints.addMarker.initiate({ videoId, kind: 'start', timeMs: 1000 }),
  );
  await advanceQueue();

  expect(getRemoteBackups(app).get(videoId)?.metadata).toMatchObject({
    title: 'نهائي 🏁',
    markers: [{ kind: 'start', timeMs: 1000 }],
  });
  expect(listChunkOffsetsMiB(app)).toEqual([0, 1, 2, 3]);
});

it('sends a change that was made while the metadata was in flight', async () => {
  const app = await startBackupApp();
  const { id: videoId } = await addFourChunkVideo(app);
  app.services.server.delayMs = 100;
  await renameVideo(app, videoId, 'First');
  await advanceQueue(150);

  await renameVideo(app, videoId, 'Second');
  await advanceQueue(1000);

  expect(getRemoteBackups(app).get(videoId)?.metadata?.title).toBe('Second');
});

it('sends the metadata and the clip again if the partial upload expires', async () => {
  const app = await startBackupApp();
  interceptRoute(app, UPLOAD_ROUTE, (index) => {
    if (index === 2) getRemoteBackups(app).clear();
  });

  const video = await addFourChunkVideo(app, 'Heat 2');
  await advanceQueue(2000);

  expect(listChunkOffsetsMiB(app)).toEqual([0, 1, 2, 0, 1, 2, 3]);
  expect(getRemoteBackups(app).get(video.id)?.metadata?.title).toBe('Heat 2');
});

it('uploads at launch a clip that the server no longer stores', async () => {
  const app = await startBackupApp();
  const video = await addFourChunkVideo(app);
  getRemoteBackups(app).clear();

  await relaunchApp(app);

  expect(getRemoteBackups(app).get(video.id)?.bytes).toHaveLength(3_500_000);
});

it('uploads every clip again after another phone has deleted the account', async () => {
  const app = await startBackupApp();
  await addFourChunkVideo(app);
  app.services.server.backend.accounts.clear();

  await addFourChunkVideo(app);
  await advanceQueue(2000);

  expect(getRemoteBackups(app).size).toBe(2);
});

import { listVideoSummaries } from '@/database/videoRepository';
import type { Video } from '@/domain/video/types';
import {
  addFourChunkVideo,
  advanceQueue,
  createSecondPhoneServices,
  DOWNLOAD_ROUTE,
  getBackupState,
  getRecoveryCode,
  getRemoteBackups,
  listChunkOffsetsMiB,
  startBackupApp,
  startRestore,
  updateVideo,
} from '@dev/testing/backup/backupHelpers';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { listStoredPaths } from '@dev/testing/videos/videoLibrary';

import { IDENTITY_STORAGE_KEY } from '../identity/identityThunks';
import { markersApi } from '../markers/markersApi';
import { updateSettings } from '../settings/settingsThunks';
import { videosApi } from '../videos/videosApi';

async function startWithStoredVideo() {
  const app = await startBackupApp();
  return { app, video: await addFourChunkVideo(app), code: getRecoveryCode(app) };
}

/** The phone's own backup holds the database and the settings, and no media files. */
function relaunchWithoutFiles(app: TestApp) {
  app.services.files.filesByPath.clear();
  return relaunchApp(app);
}

function getClipSizeBytes({ services }: TestApp, { localUri }: Video) {
  return services.files.getSizeBytes(localUri);
}

it('restores the clip and the newer metadata of the backup', async () => {
  const { app: source, video, code } = await startWithStoredVideo();
  const target = await startTestApp(createSecondPhoneServices(source));
  await startRestore(target, code);
  await updateVideo(source, video, { title: 'Renamed elsewhere' });
  const app = await relaunchWithoutFiles(target);

  await startRestore(app, code);

  expect(await app.database.read(listVideoSummaries)).toMatchObject([
    { title: 'Renamed elsewhere' },
  ]);
  expect(await getClipSizeBytes(app, video)).toBe(3_500_000);
});

it('keeps the edits that are not backed up', async () => {
  const { app, video, code } = await startWithStoredVideo();
  await app.store.dispatch(updateSettings({ isBackupEnabled: false }));
  await updateVideo(app, video, { title: 'Renamed here' });

  await startRestore(await relaunchWithoutFiles(app), code);

  expect(await app.database.read(listVideoSummaries)).toMatchObject([{ title: 'Renamed here' }]);
  expect(await getClipSizeBytes(app, video)).toBe(3_500_000);
});

it('sends an edit that was made without the clip once the clip is restored', async () => {
  const { app: previousApp, video, code } = await startWithStoredVideo();
  const app = await relaunchWithoutFiles(previousApp);
  await updateVideo(app, video, { title: 'Renamed here' });

  await startRestore(app, code);

  expect(getRemoteBackups(app).get(video.id)?.metadata?.title).toBe('Renamed here');
});

it('restores the clip on a phone that has also lost its secret', async () => {
  const { app, video, code } = await startWithStoredVideo();
  app.services.secureStorage.values.delete(IDENTITY_STORAGE_KEY);

  await startRestore(await relaunchWithoutFiles(app), code);

  expect(await getBackupState(app, video)).toBe('done');
  expect(await getClipSizeBytes(app, video)).toBe(3_500_000);
});

it('leaves no row or file of a video that is deleted during its download', async () => {
  const { app: previousApp, video, code } = await startWithStoredVideo();
  const app = await relaunchWithoutFiles(previousApp);
  app.services.faults.setActive('cellular');
  await startRestore(app, code);
  app.services.server.delayMs = 100;
  app.services.faults.setActive('cellular', false);
  await advanceQueue(150);
  expect(listChunkOffsetsMiB(app, DOWNLOAD_ROUTE)).toEqual([0, 1]);

  await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(video.id));
  await advanceQueue(10_000);

  expect(await app.database.read(listVideoSummaries)).toEqual([]);
  expect(listStoredPaths(app)).toEqual([]);
});

describe('with a database from before the video was marked and uploaded', () => {
  async function startWithStaleDatabase() {
    const { app, video, code } = await startWithStoredVideo();
    await app.store.dispatch(
      markersApi.endpoints.addMarker.initiate({ videoId: video.id, kind: 'start', timeMs: 100 }),
    );
    await advanceQueue();
    app.services.nodeSqlite.database.exec(`
      DELETE FROM markers;
      DELETE FROM uploads;
      UPDATE videos SET backup_state = 'pending', remote_key = NULL, metadata_revision = 1;
    `);
    return { app: await relaunchWithoutFiles(app), video, code };
  }

  it('does not overwrite the markers on the server', async () => {
    const { app, video } = await startWithStaleDatabase();

    expect(getRemoteBackups(app).get(video.id)?.metadata?.markers).toHaveLength(1);
  });

  it('restores the markers', async () => {
    const { app, code } = await startWithStaleDatabase();

    await startRestore(app, code);

    expect(await app.database.read(listVideoSummaries)).toMatchObject([
      { markerCount: 1, backupState: 'done' },
    ]);
  });
});

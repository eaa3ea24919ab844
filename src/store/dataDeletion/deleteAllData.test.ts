import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listVideoSummaries } from '@/database/videoRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createErrorResponse } from '@dev/fakes/FakeBackend';
import {
  addFourChunkVideo,
  advanceQueue,
  failRequest,
  getCredentials,
  getRecoveryCode,
  listChunkOffsetsMiB,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { addTestSheet } from '@dev/testing/sheets/addTestSheet';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { listStoredPaths } from '@dev/testing/videos/videoLibrary';

import { deleteAllData } from './deleteAllData';
import { selectDeletionStatus } from '../backup/backupSlice';
import { selectPremiumStatus } from '../entitlement/entitlementSlice';
import { planRestore } from '../restore/planRestore';
import { readClocks } from '../stopwatch/readClocks';
import { startRun } from '../stopwatch/stopwatchSlice';
import { importVideo } from '../videos/importVideo';
import { saveThumbnail } from '../videos/saveThumbnail';

const ATHLETE_NAME = 'Maya Okonkwo';

async function startAppWithData(services = createTestServices()) {
  const app = await startBackupApp(services);
  await addFourChunkVideo(app, ATHLETE_NAME);
  await addTestSheet(app, { rows: Array(500).fill([ATHLETE_NAME, '2027-01-09', '0:12.340']) });
  return app;
}

async function runDeletion({ store }: TestApp) {
  await store.dispatch(deleteAllData());
  await advanceQueue();
}

function getStatus({ services, store }: TestApp) {
  return selectDeletionStatus(store.getState(), services.server.baseUrl !== null);
}

function listNonEmptyTables({ services: { nodeSqlite } }: TestApp) {
  const { database } = nodeSqlite;
  return database
    .prepare("SELECT name FROM sqlite_master WHERE type = 'table'")
    .all()
    .map(({ name }) => name)
    .filter((name) => database.prepare(`SELECT 1 FROM "${name}"`).get());
}

describe('the local wipe', () => {
  it('empties every table', async () => {
    const app = await startAppWithData();
    app.services.nodeSqlite.database.exec('CREATE TABLE future_table AS SELECT 1 AS value');
    app.services.faults.setActive('offline');

    await runDeletion(app);

    expect(listNonEmptyTables(app)).toEqual([]);
  });

  it('leaves no deleted content in the database and WAL files', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'splitframe-'));
    const listFilesWithName = () =>
      readdirSync(directory).filter((fileName) =>
        readFileSync(path.join(directory, fileName)).includes(ATHLETE_NAME),
      );
    const services = createTestServices({ databasePath: path.join(directory, 'app.db') });
    try {
      const app = await startAppWithData(services);
      services.nodeSqlite.database.exec('PRAGMA wal_checkpoint(PASSIVE)');
      expect(listFilesWithName()).toEqual(['app.db', 'app.db-wal']);

      await runDeletion(app);

      expect(listFilesWithName()).toEqual([]);
    } finally {
      services.nodeSqlite.database.close();
      rmSync(directory, { recursive: true });
    }
  });

  it('deletes every file', async () => {
    const app = await startAppWithData();
    const { files } = app.services;
    for (const filePath of ['media/temporary/a', 'media/damaged/b', 'media/downloads/c']) {
      files.writeFile(filePath, new Uint8Array(1));
    }

    await runDeletion(app);

    expect(listStoredPaths(app)).toEqual([]);
  });

  it('deletes a thumbnail that is saved while the files are being deleted', async () => {
    const app = await startTestApp();
    const video = await addFourChunkVideo(app);
    jest.spyOn(app.services.videoPicker, 'clearCache').mockImplementationOnce(async () => {
      await advanceQueue();
      await app.store.dispatch(saveThumbnail(video));
    });

    await runDeletion(app);

    expect(listStoredPaths(app)).toEqual([]);
  });

  it('leaves no row or file of an import that is being parsed', async () => {
    const app = await startTestApp();
    const { files, videoPicker } = app.services;
    videoPicker.selectClip('numbered/constant-30fps.mp4');
    const pickedVideo = (await videoPicker.pickVideo())!;
    const readRange = files.readRange.bind(files);
    jest.spyOn(files, 'readRange').mockImplementationOnce(async (...range) => {
      const bytes = await readRange(...range);
      await runDeletion(app);
      return bytes;
    });

    const result = app.store.dispatch(importVideo(pickedVideo));

    await expect(result).rejects.toThrow('does not exist');
    expect(await app.database.read(listVideoSummaries)).toEqual([]);
    expect(listStoredPaths(app)).toEqual([]);
  });

  it('deletes the other clips if one cannot be deleted', async () => {
    const app = await startTestApp();
    const { files } = app.services;
    const { localUri: lockedPath } = await addFourChunkVideo(app);
    await addFourChunkVideo(app);
    jest.spyOn(files, 'deleteFile').mockImplementation(async (filePath) => {
      if (filePath === lockedPath) throw new Error('EIO');
      files.filesByPath.delete(filePath);
    });

    await runDeletion(app);

    expect(listStoredPaths(app)).toEqual([lockedPath]);
    expect(getStatus(app)).toBe('failed');
  });

  it('keeps no stored key except a new install ID', async () => {
    const app = await startAppWithData();
    const { services, store } = app;
    const { installId: oldInstallId } = getCredentials(app);
    store.dispatch(startRun(readClocks(services.clock), 'run-1'));

    await runDeletion(app);

    expect([...services.keyValueStorage.values.keys()]).toEqual(['installId']);
    expect(services.keyValueStorage.values.get('installId')).not.toBe(oldInstallId);
  });

  it('resets the settings', async () => {
    const app = await startAppWithData();

    await runDeletion(app);

    expect(app.store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('refreshes premium from the app store', async () => {
    const app = await startAppWithData();

    await runDeletion(app);

    expect(selectPremiumStatus(app.store.getState())).toBe('active');
  });

  it('is completed by the next launch after the process is killed', async () => {
    const app = await startAppWithData();
    jest.spyOn(app.services.files, 'deleteFile').mockReturnValueOnce(new Promise(() => {}));
    void app.store.dispatch(deleteAllData());
    await advanceQueue();

    const relaunchedApp = await relaunchApp(app);

    expect(await relaunchedApp.database.read(listVideoSummaries)).toEqual([]);
    expect(app.services.files.filesByPath.size).toBe(0);
    expect(getStatus(relaunchedApp)).toBe('confirmed');
  });

  it('reports a failed database write', async () => {
    const app = await startAppWithData();
    app.services.faults.setActive('databaseFailure');

    await runDeletion(app);

    expect(getStatus(app)).toBe('failed');
  });

  it('keeps at the next launch a video that was added after a failed wipe', async () => {
    const app = await startAppWithData();
    jest.spyOn(app.services.thumbnails, 'clearCache').mockRejectedValue(new Error('EIO'));
    await runDeletion(app);
    await addFourChunkVideo(app, 'New video');

    const { database } = await relaunchApp(app);

    expect(await database.read(listVideoSummaries)).toMatchObject([{ title: 'New video' }]);
  });

  it('keeps at the next launch a video that was added after the outcome could not be stored', async () => {
    const app = await startAppWithData();
    jest.spyOn(app.services.thumbnails, 'clearCache').mockImplementationOnce(async () => {
      jest.spyOn(app.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('EIO'));
    });
    await runDeletion(app);
    await addFourChunkVideo(app, 'New video');

    const relaunchedApp = await relaunchApp(app);

    expect(await app.database.read(listVideoSummaries)).toMatchObject([{ title: 'New video' }]);
    expect(getStatus(relaunchedApp)).toBe('failed');
  });

  it('deletes nothing if the request cannot be stored', async () => {
    const app = await startAppWithData();
    jest.spyOn(app.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('EIO'));

    await expect(app.store.dispatch(deleteAllData())).rejects.toThrow('EIO');

    expect(await app.database.read(listVideoSummaries)).toHaveLength(1);
  });

  it('completes without a request in a build that has no server address', async () => {
    const services = createTestServices();
    services.server.baseUrl = null;
    const app = await startAppWithData(services);

    await runDeletion(app);

    expect(getStatus(app)).toBe('confirmed');
    expect(services.server.requests).toEqual([]);
  });
});

describe('the remote deletion', () => {
  it('deletes the account, then the old secret', async () => {
    const app = await startAppWithData();
    const { secret } = getCredentials(app);

    await runDeletion(app);

    expect(app.services.server.backend.accounts.size).toBe(0);
    expect([...app.services.secureStorage.values.values()].join()).not.toContain(secret);
  });

  it('stays pending across a relaunch while offline, then is confirmed', async () => {
    const app = await startAppWithData();
    app.services.faults.setActive('offline');
    await runDeletion(app);
    const relaunchedApp = await relaunchApp(app);
    expect(getStatus(relaunchedApp)).toBe('pending');

    app.services.faults.setActive('offline', false);
    await advanceQueue();

    expect(getStatus(relaunchedApp)).toBe('confirmed');
  });

  it('is confirmed although its 204 was lost', async () => {
    const app = await startAppWithData();
    failRequest(app, 'DELETE /data/:id', 0, 'lostResponse');
    await runDeletion(app);
    expect(getStatus(app)).toBe('pending');

    await advanceQueue(2000);

    expect(getStatus(app)).toBe('confirmed');
    expect(app.services.server.backend.accounts.size).toBe(0);
  });

  it('is confirmed for an install that never registered', async () => {
    const app = await startTestApp();

    await runDeletion(app);

    expect(getStatus(app)).toBe('confirmed');
  });

  it('is confirmed if the install ID has since been registered with another secret', async () => {
    const app = await startTestApp();
    failRequest(app, 'PUT /installs/:id', 0, createErrorResponse(409, 'install_id_taken'));

    await runDeletion(app);

    expect(getStatus(app)).toBe('confirmed');
  });

  it('still covers the first account after a second wipe while offline', async () => {
    const app = await startAppWithData();
    app.services.faults.setActive('offline');
    await runDeletion(app);
    await runDeletion(app);

    app.services.faults.setActive('offline', false);
    await advanceQueue();

    expect(app.services.server.backend.accounts.size).toBe(0);
  });

  it('stops an upload that is in flight', async () => {
    const app = await startBackupApp();
    failRequest(app, UPLOAD_ROUTE, 1, 'timeout');
    await addFourChunkVideo(app);

    await runDeletion(app);
    await advanceQueue(600_000);

    expect(listChunkOffsetsMiB(app)).toEqual([0, 1]);
    expect(app.services.server.backend.accounts.size).toBe(0);
  });

  it('makes the old recovery code invalid while it is pending', async () => {
    const app = await startAppWithData();
    const code = getRecoveryCode(app);
    failRequest(app, 'DELETE /data/:id', 0, 'timeout');

    await runDeletion(app);

    await expect(app.store.dispatch(planRestore(code))).rejects.toThrow('pending deletion');
  });
});

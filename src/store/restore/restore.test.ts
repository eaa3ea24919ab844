import { listDownloads } from '@/database/backup/downloadRepository';
import { listMarkers } from '@/database/markerRepository';
import { listVideoSummaries } from '@/database/videoRepository';
import { DOWNLOAD_DIRECTORY } from '@/domain/video/clipPaths';
import type { Video } from '@/domain/video/types';
import {
  addFourChunkVideo,
  advanceQueue,
  createSecondPhoneServices,
  DOWNLOAD_ROUTE,
  failRequest,
  getRecoveryCode,
  getRemoteBackups,
  interceptRoute,
  listChunkOffsetsMiB,
  startBackupApp,
  startRestore,
  updateVideo,
} from '@dev/testing/backup/backupHelpers';
import { hashBytes } from '@dev/testing/backup/hashBytes';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

import { planRestore } from './planRestore';
import { restoreApi } from './restoreApi';
import { markersApi } from '../markers/markersApi';

/** The first phone has backed up one video. The second is a fresh install without premium. */
async function startTwoPhones() {
  const source = await startBackupApp();
  const video = await addFourChunkVideo(source);
  const target = await startTestApp(createSecondPhoneServices(source));
  return { source, target, video, code: getRecoveryCode(source) };
}

function hashClip({ services }: TestApp, { localUri }: Video) {
  return hashBytes(services.files.readFile(localUri));
}

describe('planRestore', () => {
  it('rejects a code with a typo before any request', async () => {
    const { target, code } = await startTwoPhones();
    const mistypedCode = (code[0] === 'A' ? 'B' : 'A') + code.slice(1);

    await expect(target.store.dispatch(planRestore(mistypedCode))).rejects.toThrow('checksum');

    expect(target.services.server.requests).toEqual([]);
  });

  it('rejects the code of an unknown account and does not register it', async () => {
    const app = await startTestApp();

    await expect(app.store.dispatch(planRestore(getRecoveryCode(app)))).rejects.toMatchObject({
      userMessage: expect.stringContaining('There is no backup for this code.'),
    });

    expect(app.services.server.backend.accounts.size).toBe(0);
  });

  it('lists every page, newest first', async () => {
    const { source, target, code } = await startTwoPhones();
    await addTestVideo(source, undefined, { title: 'Oldest', createdAt: 1000 });
    await addTestVideo(source, undefined, { title: 'Older', createdAt: 2000 });
    await advanceQueue();
    source.services.server.backend.maxPageSize = 2;

    const { missingBackups } = await target.store.dispatch(planRestore(code));

    expect(missingBackups.map(({ metadata }) => metadata?.title)).toEqual([
      'Heat 1',
      'Older',
      'Oldest',
    ]);
  });

  it('reports the storage that the phone lacks', async () => {
    const { target, code } = await startTwoPhones();
    target.services.files.freeBytes = 101_000_000;

    const { shortfallBytes } = await target.store.dispatch(planRestore(code));

    expect(shortfallBytes).toBe(2_500_000);
  });
});

it('restores a byte-identical clip without premium', async () => {
  const { source, target, video, code } = await startTwoPhones();

  await startRestore(target, code);

  expect(hashClip(target, video)).toBe(hashClip(source, video));
});

it('restores the title, date, markers, guide line and slow-motion factor', async () => {
  const { source, target, video, code } = await startTwoPhones();
  const guideLine = { start: { x: 0.25, y: 0 }, end: { x: 0.3, y: 1 } };
  const { addMarker } = markersApi.endpoints;
  await source.store.dispatch(
    addMarker.initiate({ videoId: video.id, kind: 'start', timeMs: 100 }),
  );
  await source.store.dispatch(
    addMarker.initiate({ videoId: video.id, kind: 'finish', timeMs: 1700 }),
  );
  await updateVideo(source, video, { title: 'Final', slowMotionFactor: 8, guideLine });
  await advanceQueue(60_000);

  await startRestore(target, code);

  expect(await target.database.read(listVideoSummaries)).toMatchObject([
    {
      title: 'Final',
      createdAt: video.createdAt,
      guideLine,
      winningTimeMs: 200,
      backupState: 'done',
    },
  ]);
  const readMarkers = ({ database }: TestApp) =>
    database.read((session) => listMarkers(session, video.id));
  expect(await readMarkers(target)).toEqual(await readMarkers(source));
});

it('skips a clip that is already on the phone', async () => {
  const { target, code } = await startTwoPhones();
  await startRestore(target, code);

  await startRestore(target, code);

  expect(listChunkOffsetsMiB(target, DOWNLOAD_ROUTE)).toEqual([0, 1, 2, 3]);
});

it('resumes a download after the process is killed', async () => {
  const { source, target, video, code } = await startTwoPhones();
  failRequest(target, DOWNLOAD_ROUTE, 2, 'timeout');
  await startRestore(target, code);

  await relaunchApp(target);

  expect(listChunkOffsetsMiB(target, DOWNLOAD_ROUTE)).toEqual([0, 1, 2, 2, 3]);
  expect(hashClip(target, video)).toBe(hashClip(source, video));
});

it('completes a restore that was killed before the downloaded file was moved', async () => {
  const { source, target, video, code } = await startTwoPhones();
  jest.spyOn(target.services.files, 'moveFile').mockReturnValueOnce(new Promise(() => {}));
  await startRestore(target, code);

  await relaunchApp(target);

  expect(await target.database.read(listVideoSummaries)).toMatchObject([{ title: 'Heat 1' }]);
  expect(hashClip(target, video)).toBe(hashClip(source, video));
});

it('discards a truncated range', async () => {
  const { source, target, video, code } = await startTwoPhones();
  failRequest(target, DOWNLOAD_ROUTE, 1, { status: 206, body: Buffer.alloc(1000) });

  await startRestore(target, code);
  await advanceQueue(2000);

  expect(hashClip(target, video)).toBe(hashClip(source, video));
});

it('fails a clip that does not fit, and restores it after Retry', async () => {
  const { target, code } = await startTwoPhones();
  target.services.files.freeBytes = 101_000_000;
  await startRestore(target, code);
  expect(await target.database.read(listDownloads)).toMatchObject([
    { failureReason: 'storageFull' },
  ]);

  target.services.files.freeBytes = 200_000_000;
  await target.store.dispatch(restoreApi.endpoints.retryDownloads.initiate());
  await advanceQueue();

  expect(await target.database.read(listDownloads)).toMatchObject([{ isDone: true }]);
});

it('fails a clip that was deleted from the backup after it was listed', async () => {
  const { source, target, code } = await startTwoPhones();
  interceptRoute(target, DOWNLOAD_ROUTE, () => getRemoteBackups(source).clear());

  await startRestore(target, code);

  expect(await target.database.read(listDownloads)).toMatchObject([
    { failureReason: 'missingBackup' },
  ]);
});

it('fails a download that is not a video and keeps no file', async () => {
  const { source, target, video, code } = await startTwoPhones();
  getRemoteBackups(source).get(video.id)!.bytes.fill(7);

  await startRestore(target, code);

  expect(await target.database.read(listDownloads)).toMatchObject([
    { failureReason: 'invalidClip' },
  ]);
  expect(target.services.files.filesByPath.size).toBe(0);
});

it('deletes the partial download when the restore is stopped', async () => {
  const { target, code } = await startTwoPhones();
  failRequest(target, DOWNLOAD_ROUTE, 2, 'timeout');
  await startRestore(target, code);

  await target.store.dispatch(restoreApi.endpoints.closeRestore.initiate());
  await advanceQueue(600_000);

  expect(await target.services.files.listFiles(DOWNLOAD_DIRECTORY)).toEqual([]);
  expect(await target.database.read(listVideoSummaries)).toEqual([]);
});

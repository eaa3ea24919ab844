import { CHUNK_TIMEOUT_MS } from '@/api/AccountClient';
import { getBackupSummary } from '@/database/backup/uploadRepository';
import { createErrorResponse } from '@dev/fakes/FakeBackend';
import {
  addFourChunkVideo,
  advanceQueue,
  enableBackup,
  failRequest,
  getBackupState,
  interceptRoute,
  listChunkOffsetsMiB,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

import { backupApi } from './backupApi';

const SERVER_ERROR = createErrorResponse(500, 'internal_error');

async function listFailureReasons({ database }: TestApp) {
  return (await database.read(getBackupSummary)).failures.map(({ reason }) => reason);
}

describe('an interruption resends one chunk at most', () => {
  it.each([
    ['a timeout', 'timeout', [0, 1, 2, 2, 3]],
    ['a 500', SERVER_ERROR, [0, 1, 2, 2, 3]],
    ['a lost response', 'lostResponse', [0, 1, 2, 3]],
  ] as const)('after %s', async (_description, failure, expectedOffsetsMiB) => {
    const app = await startBackupApp();
    failRequest(app, UPLOAD_ROUTE, 2, failure);

    const video = await addFourChunkVideo(app);
    await advanceQueue(CHUNK_TIMEOUT_MS + 2000);

    expect(listChunkOffsetsMiB(app)).toEqual(expectedOffsetsMiB);
    expect(await getBackupState(app, video)).toBe('done');
  });

  it('after the process is killed', async () => {
    const app = await startBackupApp();
    failRequest(app, UPLOAD_ROUTE, 2, 'timeout');
    const video = await addFourChunkVideo(app);

    await relaunchApp(app);

    expect(listChunkOffsetsMiB(app)).toEqual([0, 1, 2, 2, 3]);
    expect(await getBackupState(app, video)).toBe('done');
  });
});

it('retries 3 times with backoff, then marks the clip as failed', async () => {
  const app = await startBackupApp();
  const startTimeMs = Date.now();
  const attemptTimesMs: number[] = [];
  interceptRoute(app, UPLOAD_ROUTE, () => {
    attemptTimesMs.push(Date.now() - startTimeMs);
    return SERVER_ERROR;
  });

  await addFourChunkVideo(app);
  await advanceQueue(1_000_000);

  expect(attemptTimesMs).toEqual([0, 2000, 10_000, 40_000]);
  expect(await listFailureReasons(app)).toEqual(['serverError']);
});

it('uploads a failed clip after Retry', async () => {
  const app = await startBackupApp();
  app.services.faults.setActive('serverFailure');
  const video = await addFourChunkVideo(app);
  await advanceQueue(40_000);
  app.services.faults.setActive('serverFailure', false);
  expect(await getBackupState(app, video)).toBe('failed');

  await app.store.dispatch(backupApi.endpoints.retryUploads.initiate({ videoId: video.id }));
  await advanceQueue();

  expect(await getBackupState(app, video)).toBe('done');
});

it('completes an upload in which every chunk fails twice', async () => {
  const app = await startBackupApp();
  interceptRoute(app, UPLOAD_ROUTE, (index) => (index % 3 < 2 ? SERVER_ERROR : undefined));

  const video = await addFourChunkVideo(app);
  await advanceQueue(40_000);

  expect(await getBackupState(app, video)).toBe('done');
});

it('leaves a clip pending if the network is lost during its last attempt', async () => {
  const app = await startBackupApp();
  interceptRoute(app, UPLOAD_ROUTE, (index) => {
    if (index === 3) app.services.faults.setActive('offline');
    return SERVER_ERROR;
  });

  const video = await addFourChunkVideo(app);
  await advanceQueue(1_000_000);

  expect(await getBackupState(app, video)).toBe('pending');
});

it('waits for the delay of a rate limit', async () => {
  const app = await startBackupApp();
  const body = { code: 'rate_limited', retryAfterSeconds: 60 };
  failRequest(app, UPLOAD_ROUTE, 0, { status: 429, body });
  const video = await addFourChunkVideo(app);

  await advanceQueue(59_999);
  expect(await getBackupState(app, video)).toBe('pending');
  await advanceQueue(1);
  expect(await getBackupState(app, video)).toBe('done');
});

it.each([
  [413, 'quota_exceeded', 'quotaExceeded'],
  [413, 'clip_too_large', 'clipTooLarge'],
  [507, 'insufficient_storage', 'serverFull'],
] as const)('fails without a retry after %i %s', async (status, code, expectedReason) => {
  const app = await startBackupApp();
  failRequest(app, UPLOAD_ROUTE, 0, createErrorResponse(status, code));

  await addFourChunkVideo(app);

  expect(await listFailureReasons(app)).toEqual([expectedReason]);
});

it('fails a clip whose file is missing and continues with the next', async () => {
  const app = await startTestApp();
  const intactVideo = await addTestVideo(app, undefined, { createdAt: 1000 });
  const missingVideo = await addTestVideo(app, undefined, { createdAt: 2000 });
  await app.services.files.deleteFile(missingVideo.localUri);

  await enableBackup(app);

  expect(await listFailureReasons(app)).toEqual(['missingFile']);
  expect(await getBackupState(app, intactVideo)).toBe('done');
});

it('does not mark a clip as done after a 200 that is not from the backup server', async () => {
  const app = await startBackupApp();
  app.services.server.onRequest = () => ({ status: 200, body: Buffer.from('<html></html>') });

  await addFourChunkVideo(app);
  await advanceQueue(40_000);

  expect(await listFailureReasons(app)).toEqual(['serverError']);
});

it('completes an upload once the database can be written again', async () => {
  const app = await startBackupApp();
  const { faults } = app.services;
  interceptRoute(app, UPLOAD_ROUTE, () => faults.setActive('databaseFailure'));
  const video = await addFourChunkVideo(app);

  faults.setActive('databaseFailure', false);
  await advanceQueue(2000);

  expect(await getBackupState(app, video)).toBe('done');
});

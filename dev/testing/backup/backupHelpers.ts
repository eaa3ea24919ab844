import { getVideo } from '@/database/videoRepository';
import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import { getClipFilePath } from '@/domain/video/clipPaths';
import type { Video, VideoChanges } from '@/domain/video/types';
import { selectIdentity } from '@/store/backup/backupSlice';
import { planRestore } from '@/store/restore/planRestore';
import { restoreApi } from '@/store/restore/restoreApi';
import { updateSettings } from '@/store/settings/settingsThunks';
import { saveClip } from '@/store/videos/saveClip';
import { videosApi } from '@/store/videos/videosApi';

import { createFourChunkClip } from './createFourChunkClip';
import type { InjectedFailure } from '../../fakes/FakeServer';
import { activatePremium } from '../activatePremium';
import { createTestServices } from '../createTestServices';
import { startTestApp, type TestApp } from '../startTestApp';

export const UPLOAD_ROUTE = 'PUT /backup/:id/:id';
export const DOWNLOAD_ROUTE = 'GET /backup/:id/:id';

/** Runs the queue until it needs more than `durationMs` to continue. */
export async function advanceQueue(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function enableBackup(app: TestApp) {
  await activatePremium(app);
  await app.store.dispatch(updateSettings({ isBackupEnabled: true }));
  await advanceQueue();
}

/** Starts an app with premium and with backup turned on. */
export async function startBackupApp(services = createTestServices()) {
  const app = await startTestApp(services);
  await enableBackup(app);
  return app;
}

/** Creates the services of a fresh install that uses the same server as `app`. */
export function createSecondPhoneServices(app: TestApp) {
  const services = createTestServices();
  services.server.backend = app.services.server.backend;
  return services;
}

export async function addFourChunkVideo({ services, store }: TestApp, title = 'Heat 1') {
  const videoId = services.crypto.createUuid();
  const path = getClipFilePath(videoId, 'mp4');
  services.files.writeFile(path, createFourChunkClip());
  const video = await store.dispatch(saveClip({ videoId, path, title }));
  await advanceQueue();
  return video;
}

export async function updateVideo(
  { store }: TestApp,
  { id: videoId }: Video,
  changes: VideoChanges,
) {
  await store.dispatch(videosApi.endpoints.updateVideo.initiate({ videoId, changes }));
  await advanceQueue();
}

/** Calls `getFailure` for each request to `route`, with the index of that request. */
export function interceptRoute(
  { services }: Pick<TestApp, 'services'>,
  route: string,
  getFailure: (requestIndex: number) => InjectedFailure | void,
) {
  let requestIndex = 0;
  services.server.onRequest = (request) =>
    request.route === route ? getFailure(requestIndex++) : undefined;
}

/** Injects `failure` into one request to `route`. */
export function failRequest(
  app: Pick<TestApp, 'services'>,
  route: string,
  requestIndex: number,
  failure: InjectedFailure,
) {
  interceptRoute(app, route, (index) => (index === requestIndex ? failure : undefined));
}

/** Returns the first byte of each chunk request to `route`, in MiB. */
export function listChunkOffsetsMiB({ services }: TestApp, route = UPLOAD_ROUTE) {
  return services.server.requests
    .filter((request) => request.route === route)
    .map(({ headers }) => Number(/\d+/.exec(headers['content-range'] ?? headers.range)) / 2 ** 20);
}

export function getCredentials({ store }: TestApp) {
  return selectIdentity(store.getState())!.current;
}

export function getRecoveryCode(app: TestApp) {
  return formatRecoveryCode(getCredentials(app).secret);
}

/** Returns the stored and partial backups of the app's current account, by video ID. */
export function getRemoteBackups(app: TestApp) {
  return app.services.server.backend.accounts.get(getCredentials(app).installId)!.backups;
}

export async function getBackupState({ database }: TestApp, { id }: Video) {
  return (await database.read((session) => getVideo(session, id))).backupState;
}

export async function startRestore({ store }: TestApp, recoveryCode: string) {
  const plan = await store.dispatch(planRestore(recoveryCode));
  await store.dispatch(restoreApi.endpoints.startRestore.initiate(plan)).unwrap();
  await advanceQueue();
}

import { deleteVideoRow } from '@/database/videoRepository';
import {
  addFourChunkVideo,
  advanceQueue,
  createSecondPhoneServices,
  failRequest,
  getBackupState,
  getCredentials,
  getRecoveryCode,
  getRemoteBackups,
  startBackupApp,
  startRestore,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { relaunchApp, startTestApp } from '@dev/testing/startTestApp';

import { deleteAllData } from '../dataDeletion/deleteAllData';
import { updateSettings } from '../settings/settingsThunks';
import { videosApi } from '../videos/videosApi';

/** Each phone has backed up one video to an account of its own. */
async function startTwoPhones() {
  const source = await startBackupApp();
  await addFourChunkVideo(source);
  const target = await startBackupApp(createSecondPhoneServices(source));
  const ownVideo = await addFourChunkVideo(target, 'Own video');
  const { accounts } = source.services.server.backend;
  const formerInstallId = getCredentials(target).installId;
  return { source, target, ownVideo, accounts, formerInstallId, code: getRecoveryCode(source) };
}

it('keeps the recovered credentials across a relaunch', async () => {
  const { source, target, code } = await startTwoPhones();

  await startRestore(target, code);

  expect(getCredentials(await relaunchApp(target))).toEqual(getCredentials(source));
});

it('uploads its own clips to the recovered account', async () => {
  const { source, target, ownVideo, code } = await startTwoPhones();

  await startRestore(target, code);

  const backup = getRemoteBackups(source).get(ownVideo.id);
  expect([backup?.metadata?.title, backup?.bytes.length]).toEqual(['Own video', 3_500_000]);
});

it('deletes the former account only after its clips are stored again', async () => {
  const { target, accounts, formerInstallId, code } = await startTwoPhones();
  failRequest(target, UPLOAD_ROUTE, 3, 'timeout');

  await startRestore(target, code);
  expect(accounts.has(formerInstallId)).toBe(true);

  await relaunchApp(target);
  expect(accounts.has(formerInstallId)).toBe(false);
});

it('keeps the former account if one of its clips exceeds the quota of the recovered one', async () => {
  const { target, accounts, formerInstallId, code } = await startTwoPhones();
  target.services.server.backend.quotaBytes = 5_000_000;

  await startRestore(target, code);

  expect(accounts.has(formerInstallId)).toBe(true);
});

it('does not list the accounts again after a write that changes no video', async () => {
  const { target, code } = await startTwoPhones();
  target.services.server.backend.quotaBytes = 5_000_000;
  await startRestore(target, code);
  target.services.server.requests.length = 0;

  await target.store.dispatch(videosApi.endpoints.deleteDamagedClips.initiate());
  await advanceQueue();

  expect(target.services.server.requests).toEqual([]);
});

it('keeps the former account if it holds a clip that is not on the phone', async () => {
  const { target, ownVideo, accounts, formerInstallId, code } = await startTwoPhones();
  await target.database.write((session) => deleteVideoRow(session, ownVideo.id));

  await startRestore(target, code);

  expect(accounts.has(formerInstallId)).toBe(true);
});

describe('while backup is off and the former account still exists', () => {
  async function startWithFormerAccount() {
    const phones = await startTwoPhones();
    await phones.target.store.dispatch(updateSettings({ isBackupEnabled: false }));
    await startRestore(phones.target, phones.code);
    expect(phones.accounts.size).toBe(2);
    return phones;
  }

  it('deletes the former account with its last video', async () => {
    const { target, ownVideo, accounts, formerInstallId } = await startWithFormerAccount();

    await target.store.dispatch(videosApi.endpoints.deleteVideo.initiate(ownVideo.id));
    await advanceQueue();

    expect(accounts.has(formerInstallId)).toBe(false);
  });

  it('deletes both accounts with all data', async () => {
    const { target, accounts } = await startWithFormerAccount();

    await target.store.dispatch(deleteAllData());
    await advanceQueue();

    expect(accounts.size).toBe(0);
  });
});

describe('while backup is off and the other phone has deleted all data', () => {
  async function startAfterDeletionElsewhere() {
    const source = await startBackupApp();
    const video = await addFourChunkVideo(source);
    const target = await startTestApp(createSecondPhoneServices(source));
    await startRestore(target, getRecoveryCode(source));
    await source.store.dispatch(deleteAllData());
    await advanceQueue();
    return { app: await relaunchApp(target), video };
  }

  it('stops showing a restored video as backed up', async () => {
    const { app, video } = await startAfterDeletionElsewhere();

    expect(await getBackupState(app, video)).toBe('pending');
  });

  it('does not register the deleted account', async () => {
    const { app } = await startAfterDeletionElsewhere();

    expect(app.services.server.backend.accounts.size).toBe(0);
  });
});

import {
  advanceQueue,
  getCredentials,
  getRemoteBackups,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { relaunchApp, startTestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

import { deriveCredentials } from './credentials';
import { IDENTITY_STORAGE_KEY, INSTALL_ID_STORAGE_KEY } from './identityThunks';

it('derives the install ID from the secret, as every issued recovery code requires', async () => {
  const { crypto } = createTestServices();

  const { installId } = await deriveCredentials(crypto, '0123456789ABCDEFGHJKMNPQRV');

  expect(installId).toBe('26b886f9-4c45-8dd7-a602-5e08fb1ccef2');
});

it('keeps only the install ID outside the secure storage', async () => {
  const app = await startTestApp();

  expect([...app.services.keyValueStorage.values]).toEqual([
    ['installId', getCredentials(app).installId],
  ]);
});

it('keeps the credentials across a relaunch', async () => {
  const app = await startTestApp();

  expect(getCredentials(await relaunchApp(app))).toEqual(getCredentials(app));
});

it('overwrites an install ID that differs from the one in the secure storage', async () => {
  const app = await startTestApp();
  const { values } = app.services.keyValueStorage;
  values.set(INSTALL_ID_STORAGE_KEY, 'other');

  await relaunchApp(app);

  expect(values.get(INSTALL_ID_STORAGE_KEY)).toBe(getCredentials(app).installId);
});

it('replaces an install ID that has lost its secret, and uploads its clips again', async () => {
  const app = await startBackupApp();
  const video = await addTestVideo(app);
  await advanceQueue();
  app.services.secureStorage.values.delete(IDENTITY_STORAGE_KEY);

  const relaunchedApp = await relaunchApp(app);

  expect(getCredentials(relaunchedApp).installId).not.toBe(getCredentials(app).installId);
  expect([...getRemoteBackups(relaunchedApp).keys()]).toEqual([video.id]);
});

it('keeps the credentials if the secure storage cannot be read at launch', async () => {
  const app = await startTestApp();
  const getItem = jest.spyOn(app.services.secureStorage, 'getItem');
  getItem.mockRejectedValue(new Error('errSecInteractionNotAllowed'));
  const relaunchedApp = await relaunchApp(app);

  getItem.mockRestore();
  await advanceQueue(2000);

  expect(getCredentials(relaunchedApp)).toEqual(getCredentials(app));
});

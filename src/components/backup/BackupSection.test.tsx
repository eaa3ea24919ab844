import { act, screen } from '@testing-library/react-native';

import { storeEntitlement } from '@/store/entitlement/entitlementThunks';
import { IDENTITY_STORAGE_KEY } from '@/store/identity/identityThunks';
import { startPremiumApp } from '@dev/testing/activatePremium';
import {
  addFourChunkVideo,
  advanceQueue,
  getRecoveryCode,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { relaunchApp } from '@dev/testing/startTestApp';

it('sends nothing while Settings is open with backup off', async () => {
  const { services } = await renderApp('/settings');

  await act(() => advanceQueue(60_000));

  expect(screen.getByRole('switch', { name: 'Cloud backup' })).not.toBeChecked();
  expect(services.server.requests).toEqual([]);
});

it('opens the purchase screen when a free user turns backup on', async () => {
  const { user, store, getPathname } = await renderApp('/settings');

  await user.press(await screen.findByRole('switch', { name: 'Cloud backup' }));

  expect(getPathname()).toBe('/premium');
  expect(store.getState().settings.isBackupEnabled).toBe(false);
});

it('shows the backed-up videos and the cloud usage after backup is turned on', async () => {
  const app = await startPremiumApp();
  await addFourChunkVideo(app);
  const { user } = await renderApp('/settings', app.services);

  await user.press(await screen.findByRole('switch', { name: 'Cloud backup' }));

  expect(await screen.findByText('1 video backed up')).toBeOnTheScreen();
  expect(await screen.findByText('4 MB of 50 GB')).toBeOnTheScreen();
});

it('closes the socket when the user leaves Settings', async () => {
  const { services } = await startBackupApp();
  const { user } = await renderApp('/settings', services);
  await act(() => advanceQueue());
  expect(services.server.openSockets.size).toBe(1);

  await user.press(screen.getByRole('tab', { name: 'Videos' }));

  expect(services.server.openSockets.size).toBe(0);
});

it.each([
  ['offline', /0 of 1 video backed up\sWaiting for a connection/],
  ['cellular', /0 of 1 video backed up\sWaiting for Wi-Fi/],
] as const)('says what the queue waits for while %s', async (faultName, expectedText) => {
  const app = await startBackupApp();
  app.services.faults.setActive(faultName);
  await addFourChunkVideo(app);

  await renderApp('/settings', app.services);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names the reason of a failure', async () => {
  const app = await startBackupApp();
  app.services.server.backend.quotaBytes = 1_000_000;
  await addFourChunkVideo(app);

  await renderApp('/settings', app.services);

  expect(
    await screen.findByText(/^1 video could not be backed up\. Your cloud storage is full\./),
  ).toBeOnTheScreen();
});

it('says that backup is paused when premium ends', async () => {
  const { services, store } = await startBackupApp();
  await store.dispatch(storeEntitlement({ premium: false, expiresAt: null }));

  await renderApp('/settings', services);

  expect(await screen.findByText(/^Backup is paused without Premium/)).toBeOnTheScreen();
});

it('offers no backup in a build without a server address', async () => {
  const services = createTestServices();
  services.server.baseUrl = null;

  await renderApp('/settings', services);

  expect(await screen.findByText(/^Cloud backup is not available/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Cloud backup' })).not.toBeOnTheScreen();
});

it('reveals the recovery code on request and copies it', async () => {
  const app = await renderApp('/settings');
  await app.user.press(await screen.findByRole('button', { name: 'Recovery code' }));
  expect(screen.getByLabelText('Recovery code, hidden')).toHaveTextContent('•'.repeat(30));

  await app.user.press(screen.getByRole('button', { name: 'Show code' }));
  await app.user.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith(getRecoveryCode(app));
});

it('says, until it is dismissed, that a phone which lost its secret has a new code', async () => {
  const app = await startBackupApp();
  await addFourChunkVideo(app);
  app.services.secureStorage.values.delete(IDENTITY_STORAGE_KEY);
  const { user } = await renderApp('/settings', (await relaunchApp(app)).services);
  expect(await screen.findByText(/This phone has a new recovery code/)).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'OK' }));

  expect(screen.queryByText(/This phone has a new recovery code/)).not.toBeOnTheScreen();
});

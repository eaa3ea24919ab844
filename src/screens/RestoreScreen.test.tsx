import { screen } from '@testing-library/react-native';

import {
  addFourChunkVideo,
  createSecondPhoneServices,
  getRecoveryCode,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';

async function createBackup() {
  const source = await startBackupApp();
  await addFourChunkVideo(source);
  return { source, code: getRecoveryCode(source), services: createSecondPhoneServices(source) };
}

async function submitCode(services: TestServices, code: string) {
  const app = await renderApp('/backup/restore', services);
  await app.user.paste(await screen.findByLabelText('Recovery code'), code);
  await app.user.press(screen.getByRole('button', { name: 'Find my videos' }));
  return app;
}

it('lists the backups, restores them and opens Videos', async () => {
  const { services, code } = await createBackup();
  const { user, getPathname } = await submitCode(services, code);
  expect(await screen.findByText('9 Jan · 0 marks · 4 MB')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Restore 1 video' }));
  await user.press(await screen.findByRole('button', { name: 'Show my videos' }));

  expect(await screen.findByTestId('video-card')).toHaveTextContent(/Heat 1/);
  expect(getPathname()).toBe('/');
});

it('keeps an invalid code and shows its error', async () => {
  await submitCode(createTestServices(), 'abcde');

  expect(await screen.findByRole('alert')).toHaveTextContent(/You entered 5 characters/);
  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('abcde');
});

it('says that the service cannot be reached while offline', async () => {
  const { services, code } = await createBackup();
  services.faults.setActive('offline');

  await submitCode(services, code);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
});

it('keeps the code when the user goes back from the list', async () => {
  const { services, code } = await createBackup();
  const { user } = await submitCode(services, code);
  await screen.findByText('1 video found');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(code);
});

it('warns if the backup does not fit on the phone', async () => {
  const { services, code } = await createBackup();
  services.files.freeBytes = 101_500_000;

  await submitCode(services, code);

  expect(await screen.findByText(/^Free up 2 MB to restore everything/)).toBeOnTheScreen();
});

it('waits for Wi-Fi until the user allows mobile data', async () => {
  const { services, code } = await createBackup();
  services.faults.setActive('cellular');
  const { user } = await submitCode(services, code);
  await user.press(await screen.findByRole('button', { name: 'Restore 1 video' }));
  await screen.findByText('Waiting for Wi-Fi');

  await user.press(screen.getByRole('switch', { name: 'Wi-Fi only' }));

  expect(await screen.findByText('1 video restored')).toBeOnTheScreen();
});

it('offers no download if the phone has every clip of its own backup', async () => {
  const { source } = await createBackup();
  const { user } = await renderApp('/backup/restore', source.services);

  await user.press(await screen.findByRole('button', { name: 'Use this phone’s own code' }));

  expect(await screen.findByText('On this phone')).toBeOnTheScreen();
  expect(screen.queryByTestId('start-restore')).not.toBeOnTheScreen();
});

it('says that a backup without clips is empty', async () => {
  const source = await startBackupApp();

  await submitCode(createSecondPhoneServices(source), getRecoveryCode(source));

  expect(await screen.findByText('This backup is empty')).toBeOnTheScreen();
});

it('is unavailable in a build without a server address', async () => {
  const services = createTestServices();
  services.server.baseUrl = null;

  await renderApp('/backup/restore', services);

  expect(await screen.findByText('Restore is unavailable')).toBeOnTheScreen();
});

it('says after a restore that backup is off on this phone', async () => {
  const { services, code } = await createBackup();
  const { user } = await submitCode(services, code);

  await user.press(await screen.findByRole('button', { name: 'Restore 1 video' }));

  expect(await screen.findByText(/^Cloud backup is off/)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import {
  addFourChunkVideo,
  getBackupState,
  getCredentials,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';
import { renderApp } from '@dev/testing/renderApp';

async function openConfirmation() {
  const app = await startBackupApp();
  const video = await addFourChunkVideo(app);
  const { user } = await renderApp('/', app.services);
  await screen.findByText('Heat 1');
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: 'Delete all my data' }));
  return { app, user, video };
}

it('copies the whole install ID', async () => {
  const app = await renderApp('/settings');

  await app.user.press(await screen.findByRole('button', { name: /^Copy install ID/ }));

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith(getCredentials(app).installId);
});

it('deletes nothing if the confirmation is cancelled', async () => {
  const { app, user, video } = await openConfirmation();

  await user.press(screen.getByText('Cancel'));

  expect(await getBackupState(app, video)).toBe('done');
});

it('empties the list of a tab that is already mounted', async () => {
  const { user } = await openConfirmation();

  await user.press(screen.getByText('Delete all'));
  await screen.findByText(/Cloud deletion is confirmed/);
  await user.press(screen.getByRole('tab', { name: 'Videos' }));

  expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
});

it('shows the cloud deletion as pending while offline, then as confirmed', async () => {
  const { app, user } = await openConfirmation();
  await act(async () => app.services.faults.setActive('offline'));

  await user.press(screen.getByText('Delete all'));
  expect(await screen.findByText(/Cloud deletion is pending/)).toBeOnTheScreen();

  await act(async () => app.services.faults.setActive('offline', false));
  expect(await screen.findByText(/Cloud deletion is confirmed/)).toBeOnTheScreen();
});

it('hides the confirmed notice when it is dismissed', async () => {
  const { user } = await openConfirmation();
  await user.press(screen.getByText('Delete all'));

  await user.press(await screen.findByRole('button', { name: 'OK' }));

  expect(screen.queryByText(/Cloud deletion is confirmed/)).not.toBeOnTheScreen();
});

it('offers to try again after a failed wipe', async () => {
  const { app, user } = await openConfirmation();
  await act(async () => app.services.faults.setActive('databaseFailure'));

  await user.press(screen.getByText('Delete all'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

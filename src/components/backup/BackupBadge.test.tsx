import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/store/settings/settingsThunks';
import {
  addFourChunkVideo,
  advanceQueue,
  failRequest,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import { renderApp } from '@dev/testing/renderApp';

it.each([
  [true, 1],
  [false, 0],
])(
  'with isBackupEnabled %s, a waiting clip has %i pending badges',
  async (isBackupEnabled, expectedCount) => {
    const app = await startBackupApp();
    app.services.faults.setActive('offline');
    await addFourChunkVideo(app);
    await app.store.dispatch(updateSettings({ isBackupEnabled }));

    await renderApp('/', app.services);

    await screen.findByText('Heat 1');
    expect(screen.queryAllByRole('img', { name: 'Backup pending' })).toHaveLength(expectedCount);
  },
);

it('shows the progress of an upload', async () => {
  const app = await startBackupApp();
  failRequest(app, UPLOAD_ROUTE, 2, 'timeout');
  await addFourChunkVideo(app);

  await renderApp('/', app.services);

  expect(await screen.findByRole('progressbar', { name: 'Backing up' })).toHaveTextContent('59%');
});

it('uploads a failed clip when Retry is pressed', async () => {
  const app = await startBackupApp();
  app.services.faults.setActive('serverFailure');
  await addFourChunkVideo(app);
  await advanceQueue(40_000);
  app.services.faults.setActive('serverFailure', false);
  const { user } = await renderApp('/', app.services);

  await user.press(await screen.findByRole('button', { name: 'Retry backup of Heat 1' }));

  expect(await screen.findByRole('img', { name: 'Backed up' })).toBeOnTheScreen();
});

it('says why a clip was refused before it retries', async () => {
  const app = await startBackupApp();
  app.services.server.backend.maxClipBytes = 1_000_000;
  await addFourChunkVideo(app);
  const { user } = await renderApp('/', app.services);

  await user.press(await screen.findByHintText('The video is larger than cloud backup allows.'));

  expect(
    await screen.findByText('The video is larger than cloud backup allows.'),
  ).toBeOnTheScreen();
});

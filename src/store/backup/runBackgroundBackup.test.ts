import {
  addFourChunkVideo,
  advanceQueue,
  getBackupState,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';
import { relaunchServices } from '@dev/testing/createTestServices';
import { startTestApp } from '@dev/testing/startTestApp';

import { runBackgroundBackup } from './runBackgroundBackup';
import { deleteAllData } from '../dataDeletion/deleteAllData';
import { updateSettings } from '../settings/settingsThunks';

it('uploads the pending clips before it resolves, in a launch without UI', async () => {
  const app = await startBackupApp();
  app.services.faults.setActive('offline');
  const video = await addFourChunkVideo(app);
  const services = relaunchServices(app.services);
  services.appLifecycle.setInForeground(false);
  services.faults.setActive('offline', false);

  await runBackgroundBackup(services);

  expect(await getBackupState(app, video)).toBe('done');
});

it('is scheduled only while backup is on', async () => {
  const { services, store } = await startBackupApp();
  expect(services.backgroundTask.isScheduled).toBe(true);

  await store.dispatch(updateSettings({ isBackupEnabled: false }));
  await advanceQueue();

  expect(services.backgroundTask.isScheduled).toBe(false);
});

it('is scheduled while a deletion is pending', async () => {
  const { services, store } = await startTestApp();
  services.faults.setActive('offline');

  await store.dispatch(deleteAllData());
  await advanceQueue();

  expect(services.backgroundTask.isScheduled).toBe(true);
});

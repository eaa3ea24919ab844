import {
  addFourChunkVideo,
  advanceQueue,
  getBackupState,
  interceptRoute,
  listChunkOffsetsMiB,
  startBackupApp,
  UPLOAD_ROUTE,
} from '@dev/testing/backup/backupHelpers';
import type { TestApp } from '@dev/testing/startTestApp';

import { beginTimingActivity, endTimingActivity } from '../activitySlice';
import { storeEntitlement } from '../entitlement/entitlementThunks';
import { updateSettings } from '../settings/settingsThunks';
import { readClocks } from '../stopwatch/readClocks';
import { startRun, stopRun } from '../stopwatch/stopwatchSlice';

const CONDITIONS: [string, (app: TestApp, isActive: boolean) => unknown][] = [
  [
    'the connection is cellular',
    ({ services }, isActive) => services.faults.setActive('cellular', isActive),
  ],
  [
    'a timing screen is open',
    ({ store }, isActive) => store.dispatch(isActive ? beginTimingActivity() : endTimingActivity()),
  ],
  [
    'the stopwatch runs',
    ({ services, store }, isActive) => {
      const now = readClocks(services.clock);
      store.dispatch(isActive ? startRun(now, 'run-1') : stopRun(now));
    },
  ],
  [
    'backup is off',
    ({ store }, isActive) => store.dispatch(updateSettings({ isBackupEnabled: !isActive })),
  ],
  [
    'premium is inactive',
    ({ store }, isActive) =>
      store.dispatch(storeEntitlement({ premium: !isActive, expiresAt: null })),
  ],
];

it.each(CONDITIONS)('pauses between chunks while %s', async (_description, setCondition) => {
  const app = await startBackupApp();
  interceptRoute(app, UPLOAD_ROUTE, (index) => {
    if (index === 1) setCondition(app, true);
  });

  const video = await addFourChunkVideo(app);
  await advanceQueue(600_000);
  expect(listChunkOffsetsMiB(app)).toEqual([0, 1]);
  expect(await getBackupState(app, video)).toBe('pending');

  setCondition(app, false);
  await advanceQueue();
  expect(listChunkOffsetsMiB(app)).toEqual([0, 1, 2, 3]);
  expect(await getBackupState(app, video)).toBe('done');
});

it('leaves a clip pending while offline and uploads it when the network returns', async () => {
  const app = await startBackupApp();
  app.services.faults.setActive('offline');

  const video = await addFourChunkVideo(app);
  await advanceQueue(600_000);
  expect(await getBackupState(app, video)).toBe('pending');

  app.services.faults.setActive('offline', false);
  await advanceQueue();
  expect(await getBackupState(app, video)).toBe('done');
});

it('uploads on a cellular connection when Wi-Fi only is off', async () => {
  const app = await startBackupApp();
  app.services.faults.setActive('cellular');
  const video = await addFourChunkVideo(app);

  await app.store.dispatch(updateSettings({ isBackupWifiOnly: false }));
  await advanceQueue();

  expect(await getBackupState(app, video)).toBe('done');
});

it('uploads in the background although a timing screen is open', async () => {
  const app = await startBackupApp();
  app.store.dispatch(beginTimingActivity());
  const video = await addFourChunkVideo(app);

  app.services.appLifecycle.setInForeground(false);
  await advanceQueue();

  expect(await getBackupState(app, video)).toBe('done');
});

import { createTestServices, relaunchServices } from '@dev/testing/createTestServices';

import { startApp } from '../startApp';
import { updateSettings } from './settingsThunks';

it('restores updated settings after a relaunch', async () => {
  const services = createTestServices();
  await (await startApp(services)).dispatch(updateSettings({ defaultFrameRate: 120 }));

  const store = await startApp(relaunchServices(services));

  expect(store.getState().settings.defaultFrameRate).toBe(120);
});

it('reverts an update that cannot be stored', async () => {
  const services = createTestServices();
  const store = await startApp(services);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await store.dispatch(updateSettings({ defaultFrameRate: 120 }));

  expect(store.getState()).toMatchObject({
    settings: { defaultFrameRate: 60 },
    toast: { kind: 'error' },
  });
});

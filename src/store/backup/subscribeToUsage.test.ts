import {
  addFourChunkVideo,
  advanceQueue,
  getCredentials,
  startBackupApp,
} from '@dev/testing/backup/backupHelpers';

import { selectUsage } from './backupSlice';
import { subscribeToUsage } from './subscribeToUsage';

async function startSubscribedApp() {
  const app = await startBackupApp();
  const unsubscribe = app.store.dispatch(subscribeToUsage(getCredentials(app)));
  await advanceQueue();
  return { app, server: app.services.server, unsubscribe };
}

it('updates the usage from the events', async () => {
  const { app } = await startSubscribedApp();

  await addFourChunkVideo(app);

  expect(selectUsage(app.store.getState())).toEqual({
    usedBytes: 3_500_000,
    quotaBytes: 50_000_000_000,
  });
});

it('reconnects after the server closes the socket', async () => {
  const { server } = await startSubscribedApp();
  const [socket] = server.openSockets;

  server.closeSocket(socket);
  await advanceQueue(2000);

  expect(server.openSockets.size).toBe(1);
});

it('stays disconnected after unsubscribing', async () => {
  const { server, unsubscribe } = await startSubscribedApp();

  unsubscribe();
  await advanceQueue(600_000);

  expect(server.openSockets.size).toBe(0);
});

it('does not register an account that was deleted', async () => {
  const { server } = await startSubscribedApp();
  const [socket] = server.openSockets;

  server.backend.accounts.clear();
  server.closeSocket(socket);
  await advanceQueue(600_000);

  expect(server.backend.accounts.size).toBe(0);
});

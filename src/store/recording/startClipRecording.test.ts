import { StorageFullError } from '@/domain/recording/storage';
import { startTestApp } from '@dev/testing/startTestApp';

import { startClipRecording } from './startClipRecording';

it('limits the file to the free storage minus 100 MB', async () => {
  const { services, store } = await startTestApp();
  services.files.freeBytes = 400_000_000;

  await store.dispatch(startClipRecording('clip'));

  expect(services.camera.recordingOptions?.maxSizeBytes).toBe(300_000_000);
});

it('rejects if the storage is full', async () => {
  const { services, store } = await startTestApp();
  services.files.freeBytes = 110_000_000;

  await expect(store.dispatch(startClipRecording('clip'))).rejects.toThrow(StorageFullError);
});

it('reports a camera error on a full disk as storageFull', async () => {
  const { services, store } = await startTestApp();
  const { completion } = await store.dispatch(startClipRecording('clip'));

  services.files.freeBytes = 0;
  services.camera.endRecording('interrupted');

  expect((await completion).endReason).toBe('storageFull');
});

it('stops if the app moves to the background while the camera starts', async () => {
  const { services, store } = await startTestApp();

  const pendingRecording = store.dispatch(startClipRecording('clip'));
  services.appLifecycle.setInForeground(false);
  const { completion } = await pendingRecording;

  expect((await completion).endReason).toBe('interrupted');
});

import { createFourChunkClip } from '@dev/testing/backup/createFourChunkClip';

import {
  enableBackup,
  importBuffer,
  interceptChunks,
  listServerBackups,
  readCredentials,
} from './support/backup';
import { loadSampleData, setFault } from './support/devMenu';
import { openTab, pressBack } from './support/navigation';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test(
  'keeps a clip pending while offline, then uploads it',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await enableBackup(page);
    await setFault(page, 'offline');
    await openTab(page, 'Videos');

    await page.getByTestId('open-recorder').click();
    await page.getByRole('button', { name: 'Start recording' }).click();
    await expect(page.getByTestId('recording-duration')).not.toHaveText(/0:0[01]/);
    await page.getByRole('button', { name: 'Stop recording' }).click();
    await expect(page.getByTestId('elapsed-time')).toBeVisible();
    await pressBack(page);
    await expect(page.getByRole('img', { name: 'Backup pending' })).toBeVisible();

    await setFault(page, 'offline', false);

    await expect(page.getByRole('img', { name: 'Backed up' })).toBeVisible();
    expect(await listServerBackups(page, await readCredentials(page))).toHaveLength(1);
  },
);

test('resends only the chunk whose connection dropped', async ({ page }) => {
  const contentRanges: string[] = [];
  await interceptChunks(page, (route, requestIndex) => {
    contentRanges.push(route.request().headers()['content-range']);
    return requestIndex === 2 ? route.abort('connectionreset') : route.continue();
  });
  await importBuffer(page, 'Heat.mp4', createFourChunkClip());
  await pressBack(page);

  await enableBackup(page);

  await expect(page.getByText('1 video backed up', { exact: true })).toBeVisible();
  expect(contentRanges).toEqual([
    'bytes 0-1048575/3500000',
    'bytes 1048576-2097151/3500000',
    'bytes 2097152-3145727/3500000',
    'bytes 2097152-3145727/3500000',
    'bytes 3145728-3499999/3500000',
  ]);
});

test('updates the cloud usage while Settings is open', async ({ page }) => {
  await enableBackup(page);
  await expect(page.getByTestId('cloud-usage')).toContainText('0 KB of 50 GB');

  await loadSampleData(page);

  await expect(page.getByTestId('cloud-usage')).toContainText('2 MB of 50 GB');
});

test('deletes the remote copy of a deleted video', async ({ page }) => {
  await loadSampleData(page);
  await enableBackup(page);
  await expect(page.getByText('4 videos backed up', { exact: true })).toBeVisible();
  await openTab(page, 'Videos');

  await page.getByRole('button', { name: 'Options for 100 m, heat 1' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  const credentials = await readCredentials(page);
  await expect.poll(() => listServerBackups(page, credentials)).toHaveLength(3);
});

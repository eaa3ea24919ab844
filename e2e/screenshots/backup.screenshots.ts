import type { Page } from '@playwright/test';

import { createFourChunkClip } from '@dev/testing/backup/createFourChunkClip';

import {
  enableBackup,
  importBuffer,
  interceptChunks,
  readRecoveryCode,
  scrollToRow,
  submitRecoveryCode,
} from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { loadSampleData, setFault } from '../support/devMenu';
import { openTab, pressBack } from '../support/navigation';
import { expect, test } from '../support/test';

const LONG_FILE_NAME =
  'County championships under 17 women 4 x 100 m relay semi-final 2 from lane eight.mp4';

/** Refuses the first clip, and stalls the next at its third chunk until the result is called. */
async function disruptTransfers(page: Page, status: number, code: string) {
  const stall = Promise.withResolvers<void>();
  await interceptChunks(page, async (route, requestIndex) => {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    if (requestIndex === 0) return route.fulfill({ status, headers, json: { code } });
    if (requestIndex === 3) await stall.promise;
    return route.continue();
  });
  return stall.resolve;
}

/** Makes the next listing report each clip as 150 MB. */
function enlargeListedClips(page: Page) {
  return page.route(
    /\/backup\/[\da-f-]{36}\?/,
    async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      for (const item of json.items) item.sizeBytes = 150_000_000;
      await route.fulfill({ response, json });
    },
    { times: 1 },
  );
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await importBuffer(page, LONG_FILE_NAME, createFourChunkClip());
  await pressBack(page);
  await loadSampleData(page);
});

test('backup and deletion', async ({ page }) => {
  const resumeTransfer = await disruptTransfers(page, 413, 'quota_exceeded');
  await enableBackup(page);
  await openTab(page, 'Videos');
  await expect(page.getByText('59%')).toBeVisible();
  await captureScreen(page, 'backup-badges-uploading');

  resumeTransfer();
  await expect(page.getByRole('img', { name: 'Backed up' })).toHaveCount(4);
  await page.getByTestId('retry-backup').click();
  await captureScreen(page, 'backup-badges-quota');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openTab(page, 'Settings');
  await scrollToRow(page, 'backup-failures');
  await captureScreen(page, 'backup-settings-failed');
  await page.getByRole('button', { name: 'Retry', exact: true }).click();
  await expect(page.getByText('5 videos backed up', { exact: true })).toBeVisible();
  await captureScreen(page, 'backup-settings');

  await page.getByTestId('open-recovery-code').click();
  await captureScreen(page, 'recovery-code-hidden');
  await page.getByTestId('show-code').click();
  await captureScreen(page, 'recovery-code');
  await pressBack(page);

  await setFault(page, 'offline');
  await page.getByTestId('delete-all-data').click();
  await captureScreen(page, 'deletion-confirmation');
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
  await expect(page.getByText('Cloud deletion is pending')).toBeVisible();
  await scrollToRow(page, 'delete-all-data');
  await captureScreen(page, 'deletion-pending');
  await setFault(page, 'offline', false);
  await expect(page.getByText('Cloud deletion is confirmed')).toBeVisible();
  await scrollToRow(page, 'delete-all-data');
  await captureScreen(page, 'deletion-confirmed');
});

test('restore', async ({ browser, page: sourcePage }) => {
  await enableBackup(sourcePage);
  await expect(sourcePage.getByText('5 videos backed up', { exact: true })).toBeVisible();
  const code = await readRecoveryCode(sourcePage);

  const page = await browser.newPage();
  await page.goto('/backup/restore');
  await expect(page.getByTestId('find-backups')).toBeVisible();
  await captureScreen(page, 'restore-code');
  await submitRecoveryCode(page, '7G2KD-W4M9X-QQ3TB-H8ZC5-N6RVA-1EYPS');
  await captureScreen(page, 'restore-typo');

  await setFault(page, 'lowStorage');
  await enlargeListedClips(page);
  await submitRecoveryCode(page, code);
  await expect(page.getByText('to restore everything')).toBeVisible();
  await captureScreen(page, 'restore-low-storage');
  await pressBack(page);

  await submitRecoveryCode(page, code);
  await expect(page.getByText('5 videos found')).toBeVisible();
  await captureScreen(page, 'restore-preview');

  await setFault(page, 'cellular');
  await page.getByTestId('start-restore').click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await captureScreen(page, 'restore-cellular');

  const resumeTransfer = await disruptTransfers(page, 404, 'not_found');
  await setFault(page, 'cellular', false);
  await expect(page.getByText('59%')).toBeVisible();
  await captureScreen(page, 'restore-running');

  resumeTransfer();
  await page.getByTestId('retry-restore').click();
  await expect(page.getByText('5 videos restored')).toBeVisible();
  await captureScreen(page, 'restore-done');
  await page.close();
});

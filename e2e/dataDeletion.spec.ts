import {
  deleteAllData,
  enableBackup,
  hashStoredClips,
  listServerBackups,
  readCredentials,
} from './support/backup';
import { loadSampleData } from './support/devMenu';
import { openTab } from './support/navigation';
import { expect, test } from './support/test';

const DELETION_URL_PATTERN = /\/data\/[\da-f-]{36}$/;

test.beforeEach(async ({ page }) => {
  await page.goto('/sheets');
  await loadSampleData(page);
  await openTab(page, 'Videos');
  await enableBackup(page);
  await expect(page.getByText('4 videos backed up', { exact: true })).toBeVisible();
});

test(
  'deletes the data on the phone and on the server',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const credentials = await readCredentials(page);
    expect(await listServerBackups(page, credentials)).toHaveLength(4);

    await deleteAllData(page);

    await expect(page.getByText('Cloud deletion is confirmed')).toBeVisible();
    expect(await listServerBackups(page, credentials)).toBeNull();
    expect(await hashStoredClips(page)).toEqual([]);
    await openTab(page, 'Videos');
    await expect(page.getByText('No videos yet')).toBeVisible();
    await openTab(page, 'Sheets');
    await expect(page.getByText('Create your first sheet')).toBeVisible();
  },
);

test('confirms after a restart a deletion whose 204 was lost', async ({ page }) => {
  const credentials = await readCredentials(page);
  await page.route(DELETION_URL_PATTERN, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  const lostResponse = page.waitForEvent('requestfailed', (request) =>
    DELETION_URL_PATTERN.test(request.url()),
  );
  await deleteAllData(page);
  await lostResponse;
  await page.reload();
  await expect(page.getByText('Cloud deletion is pending')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();

  await expect(page.getByText('Cloud deletion is confirmed')).toBeVisible();
  expect(await listServerBackups(page, credentials)).toBeNull();
});

import { deleteAllData, enableBackup, scrollToRow } from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { loadSampleData, setFault } from '../support/devMenu';
import { openTab, pressBack } from '../support/navigation';
import { expect, test } from '../support/test';

test('a build without a server', async ({ page }) => {
  await page.goto('/backup/restore?server=none');
  await expect(page.getByText('Restore is unavailable')).toBeVisible();
  await captureScreen(page, 'restore-no-server');

  await pressBack(page);
  await openTab(page, 'Settings');
  await scrollToRow(page, 'install-id');
  await captureScreen(page, 'backup-settings-no-server');
});

test('an empty backup', async ({ page }) => {
  await page.goto('/');
  await enableBackup(page);
  await expect(page.getByTestId('cloud-usage')).toContainText('50 GB');
  await page.getByTestId('open-restore').click();
  await page.getByTestId('use-own-code').click();
  await expect(page.getByText('This backup is empty')).toBeVisible();
  await captureScreen(page, 'restore-empty');
});

test('a failed wipe', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await setFault(page, 'databaseFailure');
  await deleteAllData(page);
  await expect(page.getByText('could not be deleted')).toBeVisible();
  await scrollToRow(page, 'delete-all-data');
  await captureScreen(page, 'deletion-failed');
});

test('a lost secret and lapsed premium', async ({ page }) => {
  await page.goto('/');
  await loadSampleData(page);
  await enableBackup(page);
  await expect(page.getByText(/^\d+ videos backed up$/)).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('secure.identity'));
  await page.reload();
  await expect(page.getByText(/^\d+ videos backed up$/)).toBeVisible();
  await scrollToRow(page, 'new-code-notice');
  await captureScreen(page, 'backup-settings-new-code');
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByTestId('new-code-notice')).toBeHidden();

  await page.evaluate(() => localStorage.setItem('fakeBilling.expiresAt', String(Date.now())));
  await page.reload();
  await expect(page.getByText('Backup is paused without Premium')).toBeVisible();
  await scrollToRow(page, 'open-restore');
  await captureScreen(page, 'backup-settings-lapsed');
});

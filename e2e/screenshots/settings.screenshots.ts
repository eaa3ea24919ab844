import { captureScreen } from '../support/captureScreen';
import { loadSampleData } from '../support/devMenu';
import { openTab } from '../support/navigation';
import { purchasePremium } from '../support/purchasePremium';
import { expect, test } from '../support/test';

test('settings of a free user', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByTestId('storage-used')).toContainText('KB');
  await captureScreen(page, 'settings-free');

  await page.getByTestId('default-frame-rate').click();
  await captureScreen(page, 'settings-frame-rate');
});

test('settings of a subscriber', async ({ page }) => {
  await purchasePremium(page);
  await loadSampleData(page);
  await openTab(page, 'Settings');
  await expect(page.getByTestId('storage-used')).toContainText('MB');
  await captureScreen(page, 'settings-premium');

  await page.getByTestId('storage-used').click();
  await captureScreen(page, 'settings-storage');
});

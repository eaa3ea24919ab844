import { captureScreen } from '../support/captureScreen';
import { setFault } from '../support/devMenu';
import { completePurchase } from '../support/purchasePremium';
import { expect, test } from '../support/test';

test('locked feature', async ({ page }) => {
  await page.goto('/compare');
  await expect(page.getByTestId('subscribe')).toBeVisible();
  await captureScreen(page, 'premium-locked', { hasLandscape: true });
});

test('purchase', async ({ page }) => {
  await page.goto('/premium');
  await expect(page.getByTestId('subscribe')).toBeVisible();
  await captureScreen(page, 'premium', { hasLandscape: true });

  await page.getByTestId('restore-purchase').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'premium-nothing-to-restore');

  await completePurchase(page);
  await captureScreen(page, 'premium-active');
});

for (const [fault, name] of [
  ['purchaseCancelled', 'cancelled'],
  ['purchaseRefused', 'refused'],
] as const) {
  test(`${name} purchase`, async ({ page }) => {
    await page.goto('/premium');
    await setFault(page, fault);
    await page.getByTestId('subscribe').click();
    await expect(page.getByRole('alert')).toContainText(name);
    await captureScreen(page, `premium-${name}`, { hasLandscape: true });
  });
}

for (const [fault, name] of [
  ['offline', 'offline'],
  ['billingUnavailable', 'unavailable'],
] as const) {
  test(`${name} store`, async ({ page }) => {
    await page.goto('/settings');
    await setFault(page, fault);
    await page.getByTestId('premium-status').click();
    await expect(page.getByTestId('paywall').getByRole('alert')).toBeVisible();
    await captureScreen(page, `premium-${name}`);
  });
}

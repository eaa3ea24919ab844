import { purchasePremium } from './support/purchasePremium';
import { expect, test } from './support/test';

test('a sandbox purchase is still active after a restart', async ({ page }) => {
  await purchasePremium(page);

  await page.goto('/settings');

  await expect(page.getByTestId('premium-status')).toContainText('Active until');
});

import { expect, type Page } from '@playwright/test';

/** Makes a sandbox purchase on the open purchase screen. */
export async function completePurchase(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByTestId('paywall')).toBeHidden();
}

/** Loads the app, makes a sandbox purchase and ends on the Videos tab. */
export async function purchasePremium(page: Page): Promise<void> {
  await page.goto('/premium');
  await completePurchase(page);
  await page.getByRole('button', { name: 'Done' }).click();
}

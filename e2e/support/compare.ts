import { expect, type Page } from '@playwright/test';

/** Selects the two sample sprints in the open picker. A is 60 fps and B is 120 fps. */
export async function selectSampleSprints(page: Page) {
  await page.getByRole('button', { name: /^30 m starts, clip 1/ }).click();
  await page.getByRole('button', { name: /^30 m starts, clip 2/ }).click();
}

export async function startComparison(page: Page) {
  await page.getByTestId('start-compare').click();
  await expect(page.locator('video')).toHaveCount(2);
}

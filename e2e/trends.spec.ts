import type { Page } from '@playwright/test';

import { loadSampleData } from './support/devMenu';
import { openTrends } from './support/openTrends';
import { expect, test } from './support/test';

/** Near Maya's first and slowest time, 12.710 s, at the top left of her chart. */
const FIRST_POINT_POSITION = { x: 20, y: 30 };

test.use({ hasTouch: true });

async function openAthleteChart(page: Page) {
  await page.goto('/');
  await loadSampleData(page);
  await openTrends(page, '100 m season');
  await page.getByRole('button', { name: 'Maya', exact: true }).click();
  return page.getByTestId('trend-chart');
}

for (const action of ['tap', 'click'] as const) {
  test(`a ${action} on a point opens its row, and Back returns to the chart`, async ({ page }) => {
    const chart = await openAthleteChart(page);

    await chart[action]({ position: FIRST_POINT_POSITION });
    await expect(page.getByTestId('selection-panel').last()).toContainText('0:12.710');

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(chart).toBeVisible();
    await expect(page.getByTestId('trend-headline')).toContainText('Personal best');
  });
}

test('holding a point shows its time until it is released', async ({ page }) => {
  const chart = await openAthleteChart(page);
  const headline = page.getByTestId('trend-headline');

  await chart.hover({ position: FIRST_POINT_POSITION });
  await page.mouse.down();
  await expect(headline).toContainText('0:12.710');

  await page.mouse.up();
  await expect(headline).toContainText('Personal best');
  await expect(chart).toBeVisible();
});

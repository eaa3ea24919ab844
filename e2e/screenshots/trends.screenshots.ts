import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { loadSampleData, runDevAction } from '../support/devMenu';
import { openTrends } from '../support/openTrends';
import { expect, test } from '../support/test';

async function chooseFilter(page: Page, filterName: string, choiceIndex: number) {
  await page.getByTestId(`trend-filter-${filterName}`).click();
  await captureScreen(page, `trends-filter-${filterName}`);
  await page.getByRole('radio').nth(choiceIndex).click();
}

test('trends of a season', async ({ page }) => {
  await page.goto('/sheets');
  await loadSampleData(page);
  await expect(page.getByTestId('sparkline').first()).toBeVisible();
  await captureScreen(page, 'trends-sparklines');

  await openTrends(page, '100 m season');
  await captureScreen(page, 'trends-everyone');

  await page.getByRole('button', { name: 'Maya', exact: true }).click();
  await captureScreen(page, 'trends-athlete');

  await chooseFilter(page, 'source', 2);
  await captureScreen(page, 'trends-no-match');

  await page.getByTestId('trend-options').click();
  await captureScreen(page, 'trends-options');
});

test('trends of one run with long names', async ({ page }) => {
  await page.goto('/stopwatch');
  await page.getByTestId('stopwatch-label').fill('Maximiliane '.repeat(7).slice(0, 80));
  await page.getByTestId('stopwatch-event').fill('Hill sprint '.repeat(7).slice(0, 80));
  await page.getByTestId('stopwatch-primary').click();
  await expect(page.getByTestId('stopwatch-time')).not.toContainText('0:00.');
  await page.getByTestId('stopwatch-primary').click();
  await expect(page.getByTestId('saved-run')).toBeVisible();

  await openTrends(page, 'Manual log');
  await captureScreen(page, 'trends-one-point');
});

test('trends of a blank sheet', async ({ page }) => {
  await page.goto('/sheets');
  await page.getByTestId('new-sheet').last().click();
  await page.getByTestId('sheet-name').fill('Club notes');
  await page.getByTestId('template-blank').click();
  await page.getByTestId('create-sheet').click();
  await page.getByTestId('open-trends').click();
  await expect(page.getByText('No time column')).toBeVisible();
  await captureScreen(page, 'trends-no-time-column');

  await page.getByTestId('choose-time-column').click();
  await page.getByRole('radio', { name: 'Column 3' }).click();
  await expect(page.getByText('No times yet')).toBeVisible();
  await captureScreen(page, 'trends-no-times');
});

test('trends of 5,000 rows', async ({ page }) => {
  test.slow();
  await page.goto('/sheets');
  await runDevAction(page, 'Load a 5,000 × 1,000 sheet');
  await openTrends(page, 'Large sheet');
  await captureScreen(page, 'trends-many-athletes');

  await chooseFilter(page, 'athlete', 1);
  await captureScreen(page, 'trends-many-points');
});

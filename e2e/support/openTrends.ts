import { expect, type Page } from '@playwright/test';

import { openTab } from './navigation';

/** Goes from any tab to the Trends screen of the sheet named `sheetName`. */
export async function openTrends(page: Page, sheetName: string): Promise<void> {
  await openTab(page, 'Sheets');
  await page.getByTestId('sheet-card').filter({ hasText: sheetName }).click();
  await page.getByTestId('open-trends').click();
  await expect(page.getByTestId('trend-chart')).toBeVisible();
}

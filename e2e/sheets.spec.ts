import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { loadSampleData } from './support/devMenu';
import { pressBack } from './support/navigation';
import { completePurchase } from './support/purchasePremium';
import { expect, test } from './support/test';

async function chooseSheetAction(page: Page, sheetName: string, action: string) {
  await page.getByRole('button', { name: `Options for ${sheetName}`, exact: true }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('a created sheet is duplicated, renamed and deleted', async ({ page }) => {
  await page.goto('/sheets');
  await page.getByTestId('new-sheet').click();
  await page.getByTestId('create-sheet').dblclick();
  await pressBack(page);

  await chooseSheetAction(page, 'Race results', 'Duplicate');
  await chooseSheetAction(page, 'Race results copy', 'Rename');
  await page.getByRole('textbox', { name: 'Sheet name' }).fill('Relay');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await chooseSheetAction(page, 'Race results', 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByTestId('sheet-card')).toHaveCount(1);
  await page.reload();

  await expect(page.getByTestId('sheet-card')).toHaveAccessibleName('Relay, 0 rows · Edited today');
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('a CSV export continues after a purchase and has semicolons', async ({ page }) => {
    await page.goto('/sheets');
    await loadSampleData(page);
    await page.getByTestId('sheet-card').filter({ hasText: '100 m season' }).click();

    await page.getByTestId('export-csv').click();
    await completePurchase(page);
    await page.getByTestId('time-format-seconds').click();
    const downloadEvent = page.waitForEvent('download');
    await page.getByTestId('share-csv').click();

    const download = await downloadEvent;
    const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
    expect(download.suggestedFilename()).toMatch(/^100 m season \d{4}-\d\d-\d\d\.csv$/);
    expect(lines[0]).toMatch(/^\uFEFFAthlete;.*Time;Time comment;/);
    expect(lines[7]).toMatch(/^Maya;.*"12,660";"Headwind, wet track";/);
  });
});

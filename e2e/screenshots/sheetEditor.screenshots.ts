import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { loadSampleData, runDevAction, setFault } from '../support/devMenu';
import {
  chooseMenuItem,
  createSheet,
  getCell,
  getCellText,
  openComment,
  openSheet,
  pressKeys,
} from '../support/sheetEditor';
import { expect, test } from '../support/test';

const LONG_NAME =
  'Regional under-17 indoor championships, qualifying heats and finals, 9 Jan. 2027';

function captureEditor(page: Page, stateName: string) {
  return captureScreen(page, `sheet-editor-${stateName}`, { hasLandscape: true });
}

async function openSeasonSheet(page: Page) {
  await page.goto('/sheets');
  await loadSampleData(page);
  await openSheet(page, '100 m season');
}

test('sheet editor cells', async ({ page }) => {
  await openSeasonSheet(page);
  await captureEditor(page, 'opened');

  await getCell(page, 4, 2).click();
  await captureEditor(page, 'time-untouched');
  await pressKeys(page, '13.04');
  await captureEditor(page, 'time');
  await page.getByTestId('cell-input').fill('1:75');
  await page.getByTestId('key-done').click();
  await captureEditor(page, 'time-invalid');

  await getCell(page, 4, 1).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByTestId('cell-input').fill('9 Jan 2027');
  await captureEditor(page, 'date');
  await page.getByTestId('open-calendar').click();
  await captureEditor(page, 'calendar');
  await page.getByTestId('close-sheet').click();

  await getCell(page, 4, 0).click();
  await captureEditor(page, 'text');

  await openComment(page, 10, 2);
  await page.getByTestId('comment-input').fill('Headwind, wet track');
  await captureEditor(page, 'comment');
  await page.getByTestId('save-comment').click();
  await expect(page.getByTestId('open-video')).toBeVisible();
  await captureEditor(page, 'selected');
});

test('sheet editor menus', async ({ page }) => {
  await openSeasonSheet(page);
  await page.getByTestId('find').click();
  await page.getByTestId('find-input').fill('maya');
  await captureEditor(page, 'find');
  await page.getByRole('button', { name: 'Close find' }).click();

  await page.getByTestId('column-header-1').click();
  await captureEditor(page, 'column-menu');
  await page.getByRole('menuitem', { name: 'Resize or move' }).click();
  await captureEditor(page, 'column-layout');

  await chooseMenuItem(page, 'sheet-menu', 'Pin first column');
  await chooseMenuItem(page, 'column-header-1', 'Change type');
  await page.getByRole('menuitem', { name: 'Time' }).click();
  await getCell(page, 2, 1).click();
  await page.getByTestId('key-done').click();
  await captureEditor(page, 'flagged');
});

test('sheet editor states', async ({ page }) => {
  await createSheet(page, LONG_NAME, 'raceResults');
  await captureEditor(page, 'empty');

  await chooseMenuItem(page, 'column-header-0', 'Rename');
  await page.getByLabel('Column name').fill(LONG_NAME);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByTestId('append-row').click();
  await page.getByTestId('cell-input').fill(LONG_NAME);
  await page.getByTestId('key-done').click();
  await expect(getCellText(page, 0, 0)).toHaveText(LONG_NAME);
  await captureEditor(page, 'long-names');

  await setFault(page, 'databaseFailure');
  await getCell(page, 0, 2).click();
  await pressKeys(page, '12.5');
  await page.getByTestId('key-done').click();
  await expect(page.getByText('Time · row 1 was not saved')).toBeVisible();
  await captureEditor(page, 'save-failed');

  await page.goto('/sheet/deleted');
  await expect(page.getByText('This sheet was deleted')).toBeVisible();
  await captureEditor(page, 'deleted');
});

test('sheet editor limit', async ({ page }) => {
  await page.goto('/sheets');
  await runDevAction(page, 'Load a 5,000 × 1,000 sheet');
  await openSheet(page, 'Large sheet');
  await chooseMenuItem(page, 'sheet-menu', 'Go to row');
  await page.getByLabel('Row number').fill('5000');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await page.getByTestId('add-row').click();
  await expect(page.getByTestId('toast')).toContainText('5,000 rows', { timeout: 120_000 });
  await captureEditor(page, 'limit');
});

import type { Page } from '@playwright/test';

import { addMarker, readFrameIndex } from './support/markerEditor';
import { getCellText } from './support/sheetEditor';
import { markRace, saveResults } from './support/sheetPicker';
import { expect, test } from './support/test';

async function openSavedRows(page: Page, sheetName: string) {
  await page.getByRole('button', { name: 'Saved' }).click();
  await page.getByRole('menuitem', { name: `Open ${sheetName}` }).click();
}

test('saves labels and times to a new sheet', { tag: '@acceptance-5' }, async ({ page }) => {
  await markRace(page);

  await page.getByRole('button', { name: 'Save to sheet' }).click();
  await page.getByLabel('Sheet name').fill('100 m season');
  await page.getByRole('button', { name: 'Add 2 rows' }).click();

  await openSavedRows(page, '100 m season');
  await expect(page.getByTestId(/^cell-text-\d+-0$/)).toHaveText(['Maya', 'Jonas']);
  await expect(page.getByTestId(/^cell-text-\d+-2$/)).toHaveText(['0:12.340', '0:12.900']);
});

test('updates corrected rows in place, and opens the frame of a saved time', async ({ page }) => {
  await markRace(page);
  await saveResults(page);

  await addMarker(page, 'start', 51);
  await page.getByRole('button', { name: 'Update sheet' }).click();
  await openSavedRows(page, 'Results');
  await expect(page.getByTestId(/^cell-text-\d+-2$/)).toHaveText(['0:12.320', '0:12.880']);

  // After a restart, the only Marker Editor is the one that the link opens.
  await page.reload();
  await page.getByRole('button', { name: 'Open video' }).click();
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:12.320');
  expect(await readFrameIndex(page)).toBe(667);
});

test('asks before leaving the editor with stale rows', async ({ page }) => {
  await markRace(page);
  await saveResults(page);
  await addMarker(page, 'start', 51);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Update and leave' }).click();

  await page.getByRole('tab', { name: 'Sheets' }).click();
  await page.getByText('Results', { exact: true }).click();
  await expect(getCellText(page, 0, 2)).toHaveText('0:12.320');
});

test('keeps typed input through a rotation', async ({ page }) => {
  await markRace(page);
  await page.getByRole('button', { name: 'Save to sheet' }).click();
  await page.getByLabel('Event name').fill('100 m');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByTestId('show-results')).toBeAttached();
  await expect(page.getByLabel('Event name')).toHaveValue('100 m');
});

test('reports stale rows after a restart that follows a correction', async ({ page }) => {
  await markRace(page);
  await saveResults(page);
  await addMarker(page, 'start', 51);
  await expect(page.getByTestId('save-to-sheet')).toHaveAccessibleName('Update sheet');

  await page.goto('/');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Open video' }).click();

  await expect(page.getByTestId('save-to-sheet')).toHaveAccessibleName('Update sheet');
});

import { captureScreen } from '../support/captureScreen';
import { loadSampleData } from '../support/devMenu';
import { addMarker } from '../support/markerEditor';
import { pressBack } from '../support/navigation';
import { markRace, saveResults } from '../support/sheetPicker';
import { expect, test } from '../support/test';

test('Sheet Picker without sheets, and a correction after the save', async ({ page }) => {
  await markRace(page);
  await page.getByTestId('save-to-sheet').click();
  await expect(page.getByLabel('Sheet name')).toBeVisible();
  await captureScreen(page, 'sheet-picker-new-sheet');

  await page.getByTestId('save-rows').click();
  await page.getByRole('button', { name: 'Saved' }).click();
  await expect(page.getByTestId('menu')).toBeVisible();
  await captureScreen(page, 'sheet-picker-saved-menu');
  await page.getByTestId('close-sheet').click();

  await addMarker(page, 'start', 51);
  await expect(page.getByRole('button', { name: 'Update sheet' })).toBeVisible();
  await captureScreen(page, 'sheet-picker-stale');
  await pressBack(page);
  await expect(page.getByText('Update the sheet?')).toBeVisible();
  await captureScreen(page, 'sheet-picker-leave');
});

test('update of a cell that was edited by hand', async ({ page }) => {
  await markRace(page);
  await saveResults(page);
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await page.getByTestId('cell-0-2').click();
  for (const key of ['1', '2', 'done']) await page.getByTestId(`key-${key}`).click();
  await pressBack(page);

  await addMarker(page, 'start', 51);
  await page.getByRole('button', { name: 'Update sheet' }).click();
  await expect(page.getByText('Overwrite your edits?')).toBeVisible();
  await captureScreen(page, 'sheet-picker-conflict');
});

test('Sheet Picker with sheets and laps', async ({ page }) => {
  await page.goto('/');
  await loadSampleData(page);
  await markRace(page);
  await page.getByTestId('save-to-sheet').click();
  await expect(page.getByTestId('mapping-time')).toContainText('Time');
  await captureScreen(page, 'sheet-picker', { hasLandscape: true });
  await page.getByTestId('close-sheet').click();

  await addMarker(page, 'lap', 389);
  await addMarker(page, 'lap', 420, 'Sam');
  await page.getByTestId('save-to-sheet').click();
  await expect(page.getByTestId('lap-owner')).toBeVisible();
  await captureScreen(page, 'sheet-picker-laps');

  await page.getByTestId('lap-owner').click();
  await captureScreen(page, 'sheet-picker-lap-owner');
  await page.getByRole('menuitem', { name: 'Maya' }).click();
  await page.getByTestId('mapping-rank').click();
  await captureScreen(page, 'sheet-picker-column-menu');
});

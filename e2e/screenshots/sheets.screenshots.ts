import { captureScreen } from '../support/captureScreen';
import { loadSampleData, runDevAction, setFault } from '../support/devMenu';
import { pressBack } from '../support/navigation';
import { completePurchase } from '../support/purchasePremium';
import { expect, test } from '../support/test';

const LONGEST_NAME =
  'Regional under-17 indoor championships, 60 m hurdles heats and finals, winter 27';

test('sheets list', async ({ page }) => {
  await page.goto('/sheets');
  await expect(page.getByText('Create your first sheet')).toBeVisible();
  await captureScreen(page, 'sheets-empty');

  await loadSampleData(page);
  await expect(page.getByTestId('sparkline')).toHaveCount(3);
  await captureScreen(page, 'sheets');

  await page.getByTestId('new-sheet').click();
  await captureScreen(page, 'sheets-new');
  await page.getByTestId('sheet-name').fill(`${LONGEST_NAME}!`);
  await captureScreen(page, 'sheets-new-invalid');

  await page.getByTestId('sheet-name').fill(LONGEST_NAME);
  await setFault(page, 'databaseFailure');
  await page.getByTestId('create-sheet').click();
  await expect(page.getByText(/could not be saved/)).toBeVisible();
  await captureScreen(page, 'sheets-new-failed');

  await setFault(page, 'databaseFailure', false);
  await page.getByTestId('create-sheet').click();
  await pressBack(page);
  await expect(page.getByText(/could not be saved/)).toBeHidden();
  await captureScreen(page, 'sheets-long-name');

  await page.getByRole('button', { name: 'Options for 100 m season' }).click();
  await captureScreen(page, 'sheets-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen(page, 'sheets-delete');
});

test('CSV export', async ({ page }) => {
  await page.goto('/sheets');
  await runDevAction(page, 'Load a 5,000 × 1,000 sheet');
  await page.getByTestId('sheet-card').click();
  await page.getByTestId('export-csv').click();
  await completePurchase(page);
  await expect(page.getByTestId('share-csv')).toBeVisible();
  await captureScreen(page, 'csv-export', { hasLandscape: true });

  await page.getByTestId('share-csv').click();
  await expect(page.getByText(/^\d{3} of 5,000 rows$/)).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'csv-export-progress');
});

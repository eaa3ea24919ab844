import { captureScreen } from '../support/captureScreen';
import { selectSampleSprints, startComparison } from '../support/compare';
import { loadSampleData } from '../support/devMenu';
import { purchasePremium } from '../support/purchasePremium';
import { expect, test } from '../support/test';

test('compare', async ({ page }) => {
  await purchasePremium(page);
  await page.goto('/compare/play');
  await expect(page.getByText('Video not found')).toBeVisible();
  await captureScreen(page, 'compare-not-found');

  await page.getByRole('button', { name: 'Choose videos' }).click();
  await captureScreen(page, 'compare-empty');

  await loadSampleData(page);
  await page.getByRole('button', { name: /^100 m, heat 1/ }).click();
  await captureScreen(page, 'compare-missing-start');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^100 m, heat 1/ }).click();
  await selectSampleSprints(page);
  await captureScreen(page, 'compare-picker', { hasLandscape: true });

  await startComparison(page);
  await page.getByTestId('frame-forward').click({ clickCount: 144 });
  await captureScreen(page, 'compare-locked', { hasLandscape: true });

  await page.getByTestId('compare-lock').click();
  await page.getByTestId('frame-forward').last().click({ clickCount: 15 });
  await captureScreen(page, 'compare-unlocked', { hasLandscape: true });

  await page.getByTestId('compare-splits').click();
  await captureScreen(page, 'compare-splits', { hasLandscape: true });
});

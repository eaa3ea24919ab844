import { addMarker } from './support/markerEditor';
import { completePurchase, purchasePremium } from './support/purchasePremium';
import { fillSoloSetup } from './support/soloSession';
import { expect, test } from './support/test';

test('records 3 clips of 5 s with 5 s of rest', { tag: '@acceptance-8' }, async ({ page }) => {
  await purchasePremium(page);
  await page.getByRole('button', { name: 'Solo' }).first().click();
  await fillSoloSetup(page, { clipCount: 3, clipLengthSec: 5, restSec: 5 });

  await page.getByRole('button', { name: 'Start session' }).click();

  await expect(page.getByRole('heading', { name: 'Session done' })).toBeVisible({
    timeout: 90_000,
  });
  await expect(page.getByText('3 of 3 clips recorded')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Solo clip \d/ })).toHaveCount(3);
  await page.goto('/');
  await expect(page.getByTestId('video-card')).toHaveText([/clip 3/, /clip 2/, /clip 1/]);
});

test('starts a session of 4 clips after a purchase', async ({ page }) => {
  await page.goto('/solo');
  await fillSoloSetup(page, { clipCount: 4, clipLengthSec: 60, firstCountdownSec: 3 });

  await page.getByRole('button', { name: 'Start with Premium' }).click();
  await completePurchase(page);

  await expect(page.getByTestId('solo-phase')).toHaveText('Recording');
  await expect(page.getByRole('heading', { name: 'Clip 1 of 4' })).toBeVisible();
});

test('compares the two clips of a session once both starts are set', async ({ page }) => {
  await purchasePremium(page);
  await page.getByRole('button', { name: 'Solo' }).first().click();
  await fillSoloSetup(page, { clipCount: 2, clipLengthSec: 5, restSec: 3, firstCountdownSec: 3 });
  await page.getByRole('button', { name: 'Start session' }).click();

  await page.getByTestId('compare-clips').click({ timeout: 90_000 });
  for (const clipNumber of [1, 2]) {
    await expect(page.getByText(`“Solo clip ${clipNumber}” has none yet`)).toBeVisible();
    await page.getByRole('button', { name: 'Set the start', exact: true }).click();
    await addMarker(page, 'start', 50);
    await page.getByRole('button', { name: 'Back to Compare' }).click();
  }

  await expect(page.getByTestId('elapsed-time')).toHaveText(['0:00.000', '0:00.000']);
});

test('reopens a session as cancelled after a restart', async ({ page }) => {
  await page.goto('/solo');
  await fillSoloSetup(page, { clipLengthSec: 5, restSec: 120, firstCountdownSec: 3 });
  await page.getByRole('button', { name: 'Start session' }).click();
  await expect(page.getByTestId('solo-phase')).toHaveText('Rest', { timeout: 40_000 });

  await page.goto('/');
  await page.getByTestId('video-options').click();
  await page.getByText('Open solo session').click();

  await expect(page.getByRole('heading', { name: 'Session cancelled' })).toBeVisible();
  await expect(page.getByText('1 of 3 clips recorded')).toBeVisible();
});

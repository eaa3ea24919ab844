import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { setFault } from '../support/devMenu';
import { addMarker } from '../support/markerEditor';
import { pressBack } from '../support/navigation';
import { purchasePremium } from '../support/purchasePremium';
import { fillSoloSetup } from '../support/soloSession';
import { expect, test } from '../support/test';

/** Holds the sample race on a frame that shows the runners. */
async function pauseCameraSample(page: Page) {
  await page.getByTestId('camera-sample').evaluate(async (video: HTMLVideoElement) => {
    await video.play();
    video.pause();
    video.currentTime = 11.9;
  });
}

test('recorder', async ({ page }) => {
  await page.goto('/record');
  await pauseCameraSample(page);
  await captureScreen(page, 'recorder', { hasLandscape: true });

  await page.getByTestId('record-button').click();
  await expect(page.getByTestId('recording-duration')).toBeVisible();
  await captureScreen(page, 'recorder-recording', { hasLandscape: true });
});

for (const [name, fault] of [
  ['low-storage', 'lowStorage'],
  ['camera-failure', 'cameraFailure'],
] as const) {
  test(`recorder with ${fault}`, async ({ page }) => {
    await page.goto('/record');
    await pauseCameraSample(page);
    await setFault(page, fault);
    await expect(page.getByTestId('camera-notice')).toBeVisible();
    await captureScreen(page, `recorder-${name}`, { hasLandscape: true });
  });
}

test('recorder without permission', async ({ page }) => {
  await page.goto('/');
  await setFault(page, 'cameraDenied');
  await page.getByRole('button', { name: 'Record' }).first().click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'recorder-denied', { hasLandscape: true });
});

test('solo without the microphone permission', async ({ page }) => {
  await page.goto('/');
  await setFault(page, 'microphoneDenied');
  await page.getByRole('button', { name: 'Solo' }).click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await captureScreen(page, 'solo-denied', { hasLandscape: true });
});

test('unknown solo session', async ({ page }) => {
  await page.goto('/solo/unknown');
  await expect(page.getByText('Session not found')).toBeVisible();
  await captureScreen(page, 'solo-result-not-found', { hasLandscape: true });
});

test('solo setup', async ({ page }) => {
  await page.goto('/solo');
  await pauseCameraSample(page);
  await captureScreen(page, 'solo-setup', { hasLandscape: true });

  await page.getByTestId('enlarge-preview').click();
  await captureScreen(page, 'solo-setup-enlarged');
  await page.getByTestId('enlarge-preview').click();

  await fillSoloSetup(page, { clipCount: 50, clipLengthSec: 600, restSec: 2 });
  await captureScreen(page, 'solo-setup-limits', { hasLandscape: true });
});

test('solo session', async ({ page }) => {
  await purchasePremium(page);
  await page.goto('/solo');
  await pauseCameraSample(page);
  await fillSoloSetup(page, { clipCount: 6, clipLengthSec: 600, restSec: 60 });
  await page.getByTestId('start-session').click();
  await captureScreen(page, 'solo-countdown', { hasLandscape: true });

  await expect(page.getByTestId('stop-clip')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'solo-recording', { hasLandscape: true });

  await page.getByTestId('stop-clip').click();
  await expect(page.getByTestId('skip-rest')).toBeVisible();
  await captureScreen(page, 'solo-rest', { hasLandscape: true });

  await setFault(page, 'diskFull');
  await page.getByTestId('skip-rest').click();
  await expect(page.getByText('Session cancelled')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'solo-result-cancelled', { hasLandscape: true });
});

test('solo result', async ({ page }) => {
  await page.goto('/solo');
  await fillSoloSetup(page, { clipLengthSec: 5, restSec: 3, firstCountdownSec: 3 });
  await page.getByTestId('start-session').click();
  await expect(page.getByText('Session done')).toBeVisible({ timeout: 90_000 });
  for (const [clipIndex, finishFrameIndex] of [695, 667].entries()) {
    await page.getByRole('button', { name: `clip ${clipIndex + 1},` }).click();
    await addMarker(page, 'start', 50);
    await addMarker(page, 'finish', finishFrameIndex);
    await pressBack(page);
  }
  await expect(page.getByText('Best', { exact: true })).toBeVisible();
  await captureScreen(page, 'solo-result', { hasLandscape: true });
});

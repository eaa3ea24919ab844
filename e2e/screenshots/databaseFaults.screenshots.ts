import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { loadSampleData, setFault } from '../support/devMenu';
import { expect, test } from '../support/test';

/** Captures a screen while its query is pending and after it has failed, then loads the screen. */
async function captureQueryStates(page: Page, name: string, openScreen: () => Promise<void>) {
  await setFault(page, 'databaseBlocked');
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await setFault(page, 'databaseReadFailure');
  await setFault(page, 'databaseBlocked', false);
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await setFault(page, 'databaseReadFailure', false);
  await retryButton.click();
  await expect(retryButton).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/settings');
  await loadSampleData(page);
  await page.reload();
  await expect(page.getByTestId('storage-used')).toContainText('MB');
});

test('video screens with a pending and a failed query', async ({ page }) => {
  await captureQueryStates(page, 'videos', () => page.getByTestId('tab-videos').click());
  await captureQueryStates(page, 'editor', () => page.getByTestId('video-card').first().click());
});

test('sheet screens with a pending and a failed query', async ({ page }) => {
  await captureQueryStates(page, 'sheets', () => page.getByTestId('tab-sheets').click());
  await captureQueryStates(page, 'sheet-editor', () =>
    page.getByTestId('sheet-card').first().click(),
  );
  await captureQueryStates(page, 'trends', () => page.getByTestId('open-trends').click());
});

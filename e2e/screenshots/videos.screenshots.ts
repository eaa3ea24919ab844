import { captureScreen } from '../support/captureScreen';
import { loadSampleData, setFault } from '../support/devMenu';
import { pickClip } from '../support/importClip';
import { expect, test } from '../support/test';

const LONG_TITLE =
  'Regional under-17 championships, 100 m semi-final, second heat from the far side';

test.beforeEach(({ page }) => page.goto('/'));

test('empty library and import', async ({ page }) => {
  await expect(page.getByText('No videos yet')).toBeVisible();
  await captureScreen(page, 'videos-empty');

  await pickClip(page, 'invalid/truncated-no-index.mp4');
  await expect(page.getByText('Could not import this video')).toBeVisible();
  await captureScreen(page, 'videos-import-error');
  await page.getByRole('button', { name: 'OK' }).click();

  await setFault(page, 'photosDenied');
  await pickClip(page, 'numbered/constant-30fps.mp4');
  await expect(page.getByText('Is this slow motion?')).toBeVisible();
  await captureScreen(page, 'videos-import-denied');
});

test('filled library', async ({ page }) => {
  await loadSampleData(page);
  await expect(page.getByTestId('video-card').locator('img')).toHaveCount(4);
  await captureScreen(page, 'videos');

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search videos').fill('Maya');
  await captureScreen(page, 'videos-search');
  await page.getByLabel('Search videos').fill('Relay');
  await captureScreen(page, 'videos-search-no-matches');
  await page.getByRole('button', { name: 'Close search' }).click();

  await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('import-video').click()]);
  await captureScreen(page, 'videos-importing');
});

test('80-character title', async ({ page }) => {
  await loadSampleData(page);
  await page.getByRole('button', { name: 'Options for 30 m starts, clip 2' }).click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_TITLE);
  await captureScreen(page, 'videos-rename');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'videos-long-title');

  await page.getByRole('button', { name: `Options for ${LONG_TITLE}` }).click();
  await captureScreen(page, 'videos-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureScreen(page, 'videos-delete');
});

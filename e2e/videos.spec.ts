import { loadSampleData, runDevAction } from './support/devMenu';
import { importClip, pickClip } from './support/importClip';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('lists imported slow motion with its capture rate and thumbnail after a restart', async ({
  page,
}) => {
  await importClip(page, 'numbered/slow-motion-8x.mp4');

  await page.goto('/');

  const card = page.getByTestId('video-card');
  await expect(card).toHaveAccessibleName(/^slow-motion-8x, .* 240 fps, Set the start, No marks$/);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('names the cause for each invalid file and adds no video', async ({ page }) => {
  const causesByClipName = {
    'empty.mp4': 'This file is empty',
    'audio-only.mp4': 'This file has no picture',
    'truncated-no-index.mp4': 'This video is incomplete or damaged',
  };
  for (const [clipName, cause] of Object.entries(causesByClipName)) {
    await pickClip(page, `invalid/${clipName}`);
    await expect(page.getByText(cause)).toBeVisible();
    await page.getByRole('button', { name: 'OK' }).click();
  }

  await page.reload();

  await expect(page.getByText('No videos yet')).toBeVisible();
});

test('keeps a rename and a deletion after a restart', async ({ page }) => {
  await loadSampleData(page);
  await page.getByRole('button', { name: 'Options for 100 m, heat 2' }).click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Final');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Options for 100 m, heat 1' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('video-card')).toHaveCount(3);

  await page.reload();

  await expect(page.getByTestId('video-card')).toHaveText([
    /Final.*0:12\.340/,
    /clip 2.*0:04\.325/,
    /clip 1.*0:04\.450/,
  ]);
});

test('scrolls and searches 1,000 videos', async ({ page }) => {
  test.slow();
  await runDevAction(page, 'Load 1,000 videos');

  await page.getByTestId('video-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('Sprint 1000')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByTestId('video-card').count()).toBeLessThan(40);

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search videos').pressSequentially('sprint 777', { delay: 50 });
  await expect(page.getByTestId('video-card')).toHaveText([/Sprint 777/]);
});

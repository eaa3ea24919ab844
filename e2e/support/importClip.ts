import { expect, type Page } from '@playwright/test';

import { getClipPath } from '@dev/testing/videos/getClipPath';

/** Presses Import on the Videos tab and picks a test clip, such as "invalid/empty.mp4". */
export async function pickClip(page: Page, clipName: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-video').click(),
  ]);
  await fileChooser.setFiles(getClipPath(clipName));
}

/** Imports a test clip from the Videos tab, ends in the Marker Editor and returns the video ID. */
export async function importClip(page: Page, clipName: string) {
  if (page.url() === 'about:blank') await page.goto('/');
  await pickClip(page, clipName);
  await expect(page).toHaveURL(/\/video\//, { timeout: 60_000 });
  return new URL(page.url()).pathname.replace('/video/', '');
}

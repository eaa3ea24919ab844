import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 720 } });

test('a desktop window opens the requested screen in a phone frame', async ({ page }) => {
  await page.goto('/stopwatch');
  const phone = page.getByTitle('Phone screen').contentFrame();

  await phone.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(phone.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
});

test('Landscape swaps the width and height of the phone frame', async ({ page }) => {
  await page.goto('/record');
  const phone = page.getByTitle('Phone screen').contentFrame();

  await page.getByRole('button', { name: 'Landscape' }).click();

  await expect(phone.locator('body')).toHaveCSS('width', '844px');
  await expect(phone.locator('body')).toHaveCSS('height', '390px');
});

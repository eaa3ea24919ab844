import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 720 } });

test('a desktop window serves the app in its own document', async ({ page }) => {
  await page.goto('/stopwatch');

  await page.getByTestId('stopwatch-primary').click();

  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
});

test('Phone size opens the app in a phone frame', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No videos yet')).toBeVisible();

  await page.getByRole('button', { name: 'Phone size' }).click();

  const phone = page.getByTitle('Phone screen').contentFrame();
  await expect(phone.getByText('No videos yet')).toBeVisible();
});

test('Landscape swaps the width and height of the phone frame', async ({ page }) => {
  await page.goto('/?frame=phone');
  const phone = page.getByTitle('Phone screen').contentFrame();

  await page.getByRole('button', { name: 'Landscape' }).click();

  await expect(phone.locator('body')).toHaveCSS('width', '844px');
  await expect(phone.locator('body')).toHaveCSS('height', '390px');
});

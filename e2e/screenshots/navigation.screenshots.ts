import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByText('Nothing at this link')).toBeVisible();
  await captureScreen(page, 'not-found');
});

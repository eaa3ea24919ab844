import type { Locator } from '@playwright/test';

import { createSheet, getCell, getCellText, pressKeys } from './support/sheetEditor';
import { markRace } from './support/sheetPicker';
import { openStopwatch } from './support/stopwatch';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

/**
 * Taps the center of `control` twice, with timestamps 150 ms apart. The second tap is delivered
 * after `waitForChange`, so that it reaches the changed screen on a machine of any speed.
 */
async function doubleTap(control: Locator, waitForChange: () => Promise<void>) {
  const session = await control.page().context().newCDPSession(control.page());
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];

  async function sendTap(timestamp: number) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }

  const startSec = Date.now() / 1000;
  await sendTap(startSec);
  await waitForChange();
  await sendTap(startSec + 0.15);
  // An ignored tap has no effect to wait for.
  await control.page().waitForTimeout(1000);
}

test('a double tap on Done saves the cell and adds no row', async ({ page }) => {
  await createSheet(page, 'Season', 'blank');
  await getCell(page, 0, 0).click();
  await page.getByTestId('input-type-time').click();
  await pressKeys(page, '12.5');

  await doubleTap(page.getByTestId('key-done'), () => page.getByTestId('add-row').waitFor());

  await expect(getCellText(page, 0, 0)).toHaveText('0:12.500');
  await expect(page.getByText('1 row · 3 columns')).toBeVisible();
});

test('a double tap on Back leaves one screen', async ({ page }) => {
  await createSheet(page, 'Season', 'blank');
  await page.getByTestId('open-trends').click();
  const grid = page.getByTestId('sheet-grid');
  await expect(page.getByText('No time column')).toBeVisible();

  await doubleTap(page.getByTestId('back').last(), () => grid.waitFor());

  await expect(grid).toBeVisible();
});

test('a double tap on "Add 2 rows" marks no lap beneath the Sheet Picker', async ({ page }) => {
  await markRace(page);
  await page.getByTestId('save-to-sheet').click();
  const saveButton = page.getByTestId('save-rows');
  await expect(saveButton).toBeEnabled();

  await doubleTap(saveButton, () => saveButton.waitFor({ state: 'hidden' }));

  await expect(page.getByRole('tab', { name: 'Laps 0' })).toBeVisible();
});

test('a double tap that opens a menu leaves it open', async ({ page }) => {
  await openStopwatch(page);
  const menu = page.getByTestId('menu');

  await doubleTap(page.getByTestId('stopwatch-target'), () => menu.getByRole('menu').waitFor());

  await expect(menu).toBeVisible();
});

import type { Page } from '@playwright/test';

import { runDevAction } from './support/devMenu';
import {
  chooseMenuItem,
  createSheet,
  getCell,
  getCellText,
  openComment,
  openSheet,
  pressKeys,
} from './support/sheetEditor';
import { expect, test } from './support/test';

/** Creates a race sheet and leaves the editor open on the first athlete. */
async function startRaceSheet(page: Page) {
  await createSheet(page, 'Heats', 'raceResults');
  await page.getByRole('button', { name: 'Add the first row' }).click();
  await expect(page.getByLabel('Athlete · row 1')).toBeFocused();
}

test('keeps a comment after the sheet is reopened', { tag: '@acceptance-7' }, async ({ page }) => {
  await createSheet(page, 'Notes', 'blank');
  await openComment(page, 0, 1);
  await page.getByTestId('comment-input').fill('Headwind, wet track');
  await page.getByTestId('save-comment').click();
  await expect(page.getByTestId('comment-sheet')).toBeHidden();

  await page.goto('/sheets');
  await openSheet(page, 'Notes');

  await expect(page.getByTestId('comment-marker-0-1')).toBeVisible();
  await openComment(page, 0, 1);
  await expect(page.getByTestId('comment-input')).toHaveValue('Headwind, wet track');
});

test('keeps the edited cell in view while Return adds rows', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await startRaceSheet(page);

  for (let rowNumber = 1; rowNumber <= 8; rowNumber++) {
    await page.keyboard.type(`Lane ${rowNumber}\n`);
    await expect(page.getByLabel(`Athlete · row ${rowNumber + 1}`)).toBeFocused();
  }

  await expect(getCellText(page, 7, 0)).toHaveText('Lane 8');
  await expect(getCell(page, 8, 0)).toBeInViewport({ ratio: 1 });
});

test('saves a time from the keypad when the screen closes', async ({ page }) => {
  await startRaceSheet(page);
  await getCell(page, 0, 2).click();
  await pressKeys(page, '1:02.3');

  await page.getByTestId('back').click();
  await openSheet(page, 'Heats');

  await expect(getCellText(page, 0, 2)).toHaveText('1:02.300');
});

test('resizes a column by dragging its handle', async ({ page }) => {
  await createSheet(page, 'Notes', 'blank');
  await chooseMenuItem(page, 'column-header-0', 'Resize or move');
  const { x, y } = (await page.getByTestId('column-resize-handle').boundingBox())!;

  await page.mouse.move(x + 30, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 20, { steps: 25 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getCell(page, 0, 0).boundingBox())!.width)
    .toBeGreaterThan(200);
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('scrolls on a swipe without editing a cell', async ({ page }) => {
    await startRaceSheet(page);
    await page.getByTestId('key-done').tap();
    const { x, y } = (await getCell(page, 0, 2).boundingBox())!;
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove', distance: number) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + 80 - distance, y: y + 20 }],
      });

    await dispatchTouch('touchStart', 0);
    for (const distance of [50, 100, 150, 200, 250]) await dispatchTouch('touchMove', distance);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByTestId('column-header-0')).not.toBeInViewport();
    await expect(page.getByTestId('selection-panel')).toContainText('Athlete · row 1');
  });
});

test('scrolls to the far corner of 5,000 × 1,000 and edits it', async ({ page }) => {
  // Writing 1,000,000 cells takes up to a minute in a browser.
  test.slow();
  await page.goto('/sheets');
  await runDevAction(page, 'Load a 5,000 × 1,000 sheet');
  await openSheet(page, 'Large sheet');
  await chooseMenuItem(page, 'sheet-menu', 'Pin first column');
  const cornerCell = getCell(page, 4999, 999);

  await getCell(page, 5, 1).hover();
  await page.mouse.wheel(200_000, 0);
  await expect(page.getByTestId('column-header-999')).toBeInViewport();
  await page.mouse.move(250, 500);
  await page.mouse.wheel(0, 300_000);
  await expect(cornerCell).toBeInViewport();
  await cornerCell.click();
  await pressKeys(page, '9.58');
  await page.getByTestId('key-done').click();

  await expect(getCellText(page, 4999, 999)).toHaveText('0:09.580');
  await expect(getCellText(page, 4999, 0)).toHaveText('Noor');
  await expect(page.getByTestId('row-header-4999')).toBeInViewport();
  const headerBox = await page.getByTestId('column-header-999').boundingBox();
  expect(headerBox!.x).toBe((await cornerCell.boundingBox())!.x);
  expect(await page.getByTestId(/^cell-(text-)?\d/).count()).toBeLessThan(400);
});

import type { Page } from '@playwright/test';

import { getCellText } from './support/sheetEditor';
import { openStopwatch, PRESS_INTERVAL_MS, pressStopwatchButtons } from './support/stopwatch';
import { expect, test } from './support/test';

const TIME_PATTERN = /^\d:\d\d\.\d{3}$/;

async function openSavedRow(page: Page) {
  await page.getByTestId('open-saved-row').click();
  // Wide enough for the grid to mount every column.
  await page.setViewportSize({ width: 844, height: 390 });
}

test('logs a run with two laps to the manual log', { tag: '@acceptance-6' }, async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 9, 16, 42));
  await openStopwatch(page);

  await pressStopwatchButtons(page, 'Start', 'Lap', 'Lap', 'Stop');

  await expect(page.getByText('Saved to Manual log')).toBeVisible();
  const totalTime = await page.getByTestId('stopwatch-time').innerText();
  const readLapTime = (lapNumber: number) =>
    page.getByTestId(`lap-${lapNumber}`).getByText(TIME_PATTERN).first().innerText();
  const lapTimes = [await readLapTime(1), await readLapTime(2)];
  await openSavedRow(page);
  await expect(page.getByTestId(/^cell-text-/)).toHaveText([
    '2027-01-09',
    totalTime,
    'Manual',
    ...lapTimes,
    TIME_PATTERN,
  ]);
});

test('stops at touch-down and does nothing on release', async ({ page }) => {
  await openStopwatch(page);
  await pressStopwatchButtons(page, 'Start', 'Lap');

  await page.getByTestId('stopwatch-primary').hover();
  await page.mouse.down();
  await expect(page.getByText('Saved to Manual log')).toBeVisible();
  await page.waitForTimeout(600);
  await page.mouse.up();

  await expect(page.getByTestId('stopwatch-primary')).toHaveAccessibleName('Start');
});

test('keeps running across a restart', async ({ page }) => {
  await openStopwatch(page);
  await pressStopwatchButtons(page, 'Start', 'Lap');

  await page.reload();
  await pressStopwatchButtons(page, 'Lap');

  await expect(page.getByTestId('lap-2')).toBeVisible();
});

test('keeps the local date of the start after a change of time zone', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime(new Date('2027-01-09T23:30:00-08:00'));
  await openStopwatch(page);
  await pressStopwatchButtons(page, 'Start');

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await pressStopwatchButtons(page, 'Stop');

  await openSavedRow(page);
  await expect(getCellText(page, 0, 1)).toHaveText('2027-01-09');
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('adds one lap per tap', async ({ page }) => {
    await openStopwatch(page);

    for (const name of ['Start', 'Lap', 'Lap', 'Stop']) {
      await page.waitForTimeout(PRESS_INTERVAL_MS);
      await page.getByRole('button', { name, exact: true }).tap();
    }

    await expect(page.getByText('Saved to Manual log')).toBeVisible();
    await expect(page.getByTestId(/^lap-\d+$/)).toHaveCount(2);
  });
});

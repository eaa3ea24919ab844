import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { setFault } from '../support/devMenu';
import { openStopwatch, pressStopwatchButtons } from '../support/stopwatch';
import { expect, test } from '../support/test';

const LONG_NAME = 'Under-17 regional championship qualifiers, second round, outdoor track, group B';

/** Restarts the app as if it had been closed for `durationMs` during the run. */
async function skipTime(page: Page, durationMs: number) {
  await page.waitForTimeout(200);
  await page.addInitScript((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, durationMs);
  await page.reload();
}

test('stopwatch', async ({ page }) => {
  await openStopwatch(page);
  await captureScreen(page, 'stopwatch-ready');

  await page.getByTestId('stopwatch-label').fill('Jonas');
  await page.getByTestId('stopwatch-event').fill('1600 m');
  await pressStopwatchButtons(page, 'Start');
  for (const lapMs of [62_000, 68_000, 74_000]) {
    await skipTime(page, lapMs);
    await pressStopwatchButtons(page, 'Lap');
  }
  await skipTime(page, 40_000);
  await expect(page.getByText('Lap 4')).toBeVisible();
  await captureScreen(page, 'stopwatch-running');

  await pressStopwatchButtons(page, 'Stop');
  await expect(page.getByTestId('saved-run')).toBeVisible();
  await captureScreen(page, 'stopwatch-saved');

  await page.getByTestId('edit-saved-run').click();
  await page.getByLabel('Date', { exact: true }).fill('01/02/2027');
  await page.getByTestId('save-run-details').click();
  await captureScreen(page, 'stopwatch-edit-run');
});

test('stopwatch with long names, a long run and a failed write', async ({ page }) => {
  await openStopwatch(page);
  await page.getByTestId('stopwatch-target').click();
  await captureScreen(page, 'stopwatch-target-menu');
  await page.getByRole('menuitem', { name: 'New sheet' }).click();
  await page.getByLabel('Sheet name').fill(LONG_NAME);
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByLabel('Sheet name')).toBeHidden();
  await page.getByTestId('stopwatch-label').fill(LONG_NAME);

  await pressStopwatchButtons(page, 'Start', 'Lap');
  await skipTime(page, 3_723_000);
  await pressStopwatchButtons(page, 'Lap');
  await captureScreen(page, 'stopwatch-long-run');
  await setFault(page, 'databaseFailure');
  await pressStopwatchButtons(page, 'Stop');
  await expect(page.getByTestId('unsaved-runs')).toBeVisible();
  await captureScreen(page, 'stopwatch-save-failed');

  await setFault(page, 'databaseFailure', false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('saved-run')).toBeVisible();
  await captureScreen(page, 'stopwatch-long-names');
});

import { expect, type Page } from '@playwright/test';

/** Longer than the interval within which a second press counts as a double tap. */
export const PRESS_INTERVAL_MS = 350;

export async function pressStopwatchButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.waitForTimeout(PRESS_INTERVAL_MS);
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export async function openStopwatch(page: Page) {
  await page.goto('/stopwatch');
  await expect(page.getByTestId('stopwatch-time')).toHaveText('0:00.000', { timeout: 60_000 });
}

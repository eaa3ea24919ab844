import { expect, type Page } from '@playwright/test';

import type { FaultName } from '@dev/Faults';

/** Presses a row of the dev menu and waits for its action to end. */
export async function runDevAction(page: Page, title: string) {
  await page.getByTestId('dev-menu').click();
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByTestId('dev-menu-panel')).toBeHidden({ timeout: 480_000 });
}

export function loadSampleData(page: Page) {
  return runDevAction(page, 'Load sample data');
}

/** Faults last until the page reloads. */
export async function setFault(page: Page, name: FaultName, isActive = true) {
  await page.getByTestId('dev-menu').click();
  await page.getByTestId(`fault-${name}`).setChecked(isActive);
  await page.getByRole('button', { name: 'Close dev menu' }).click();
}

import type { Page } from '@playwright/test';

export function openTab(page: Page, name: 'Videos' | 'Sheets' | 'Stopwatch' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function pressBack(page: Page) {
  return page.getByRole('button', { name: 'Back', exact: true }).click();
}

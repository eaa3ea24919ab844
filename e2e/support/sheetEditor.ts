import { expect, type Page } from '@playwright/test';

import type { SheetTemplateId } from '@/domain/sheets/templates';

export function getCell(page: Page, rowIndex: number, columnIndex: number) {
  return page.getByTestId(`cell-${rowIndex}-${columnIndex}`);
}

export function getCellText(page: Page, rowIndex: number, columnIndex: number) {
  return page.getByTestId(`cell-text-${rowIndex}-${columnIndex}`);
}

export async function createSheet(page: Page, name: string, templateId: SheetTemplateId) {
  await page.goto('/sheets');
  await page.getByTestId('new-sheet').click();
  await page.getByTestId(`template-${templateId}`).click();
  await page.getByTestId('sheet-name').fill(name);
  await page.getByTestId('create-sheet').click();
  await expect(page.getByTestId('sheet-grid')).toBeVisible();
}

/** Opens a sheet from the Sheets tab. */
export async function openSheet(page: Page, name: string) {
  await page.getByTestId('sheet-card').filter({ hasText: name }).click();
  await expect(page.getByTestId('sheet-grid')).toBeVisible({ timeout: 120_000 });
}

export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) await page.getByTestId(`key-${key}`).click();
}

export async function openComment(page: Page, rowIndex: number, columnIndex: number) {
  await getCell(page, rowIndex, columnIndex).hover();
  await page.mouse.down();
  await expect(page.getByTestId('comment-input')).toBeVisible();
  await page.mouse.up();
}

export async function chooseMenuItem(page: Page, menuTestId: string, name: string) {
  await page.getByTestId(menuTestId).click();
  await page.getByRole('menuitem', { name }).click();
}

import { expect, type Page } from '@playwright/test';

import { importClip } from './importClip';
import { addMarker } from './markerEditor';

/** Imports the race clip and marks Maya at 12.340 s and Jonas at 12.900 s. */
export async function markRace(page: Page) {
  await importClip(page, 'race/sprint-100m-50fps.mp4');
  await addMarker(page, 'start', 50);
  await addMarker(page, 'finish', 667, 'Maya');
  await addMarker(page, 'finish', 695, 'Jonas');
}

/** Saves the results in the Marker Editor with the Sheet Picker's defaults. */
export async function saveResults(page: Page) {
  await page.getByRole('button', { name: 'Save to sheet' }).click();
  await page.getByTestId('save-rows').click();
  await expect(page.getByTestId('save-to-sheet')).toHaveAccessibleName('Saved');
}

import { captureScreen, emulateDevice } from '../support/captureScreen';
import { importClip } from '../support/importClip';
import { addMarker, dragBy, seekToFrame } from '../support/markerEditor';
import { expect, test } from '../support/test';

const RACE_CLIP = 'race/sprint-100m-50fps.mp4';
const LONG_NAME =
  'Maximiliane Alexandra Featherstonehaugh-Cholmondeley of the Northern Harriers AC';

test('marking a race', async ({ page }) => {
  await importClip(page, RACE_CLIP);
  await expect(page.getByTestId('zoom')).toBeVisible();
  await captureScreen(page, 'editor-empty', { hasLandscape: true });

  await page.getByTestId('add-finish').click();
  await captureScreen(page, 'editor-start-prompt', { hasLandscape: true });

  await addMarker(page, 'start', 50);
  await seekToFrame(page, 10);
  await page.getByTestId('add-lap').click();
  await expect(page.getByTestId('toast')).toContainText('Mark is before start');
  await captureScreen(page, 'editor-before-start');
  await expect(page.getByTestId('toast')).toBeHidden();

  await addMarker(page, 'lap', 389, 'Maya');
  await addMarker(page, 'finish', 667, 'Maya');
  await addMarker(page, 'finish', 695, 'Jonas');
  await addMarker(page, 'finish', 701);
  await page.getByTestId('guide-line').click();
  await dragBy(page.getByTestId('guide-line-start'), 84, 20);
  await dragBy(page.getByTestId('guide-line-end'), 84, 30);
  await seekToFrame(page, 667);
  await captureScreen(page, 'editor', { hasLandscape: true });

  await page.getByRole('tab', { name: 'Laps' }).click();
  await captureScreen(page, 'editor-laps');

  await page.getByRole('button', { name: 'Edit Lap 1' }).click();
  await captureScreen(page, 'editor-marker', { hasLandscape: true });
  await page.getByTestId('close-sheet').click();

  await addMarker(page, 'finish', 708, LONG_NAME);
  await captureScreen(page, 'editor-long-name', { hasLandscape: true });

  await emulateDevice(page, '844x390');
  await page.getByTestId('show-results').click();
  await expect(page.getByTestId('result-row')).toHaveCount(4);
  await page.screenshot({ path: 'screenshots/editor-results.844x390.png' });
  await emulateDevice(page, '640x360');
  await page.screenshot({ path: 'screenshots/editor-results.640x360.png' });
});

test('portrait clip', async ({ page }) => {
  await importClip(page, 'numbered/rotated.mp4');
  await addMarker(page, 'start', 30);
  await addMarker(page, 'finish', 200);
  await seekToFrame(page, 10);
  await captureScreen(page, 'editor-portrait-clip', { hasLandscape: true });
});

test('slow motion', async ({ page }) => {
  await importClip(page, 'numbered/slow-motion-8x.mp4');
  await page.getByTestId('video-options').click();
  await captureScreen(page, 'editor-options');
  await page.getByRole('menuitem', { name: 'Filmed at' }).click();
  await captureScreen(page, 'editor-filmed-at');
});

test('start requested by Compare', async ({ page }) => {
  const videoId = await importClip(page, RACE_CLIP);
  await page.goto(`/video/${videoId}?intent=set-start`);
  await addMarker(page, 'start', 50);
  await captureScreen(page, 'editor-start-request', { hasLandscape: true });
});

test('unplayable and missing clip', async ({ page }) => {
  await importClip(page, RACE_CLIP);
  await addMarker(page, 'start', 50);
  await addMarker(page, 'finish', 667, 'Maya');
  await page.locator('video').dispatchEvent('error', { bubbles: false });
  await expect(page.getByText('This video cannot be played')).toBeVisible();
  await captureScreen(page, 'editor-unplayable', { hasLandscape: true });

  await page.evaluate(() => void indexedDB.deleteDatabase('splitframe-files'));
  await page.reload();
  await expect(page.getByText('The video file is missing')).toBeVisible();
  await captureScreen(page, 'editor-missing-file', { hasLandscape: true });
});

test('unknown video', async ({ page }) => {
  await page.goto('/video/unknown');
  await expect(page.getByText('Video not found')).toBeVisible();
  await captureScreen(page, 'editor-not-found', { hasLandscape: true });
});

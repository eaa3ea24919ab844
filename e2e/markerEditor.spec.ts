import type { Locator, Page } from '@playwright/test';

import { importClip } from './support/importClip';
import { addMarker, dragBy, readFrameIndex, seekToFrame } from './support/markerEditor';
import { readFrameNumber } from './support/readFrameNumber';
import { expect, test } from './support/test';

const CLIP_60_FPS = 'numbered/constant-60fps.mp4';

async function openNumberedClip(page: Page) {
  await importClip(page, CLIP_60_FPS);
  const video = page.locator('video');
  await expect(page.getByTestId('zoom')).toBeVisible();
  return video;
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

test('advances a 60 fps clip by one frame interval', { tag: '@acceptance-2' }, async ({ page }) => {
  await importClip(page, CLIP_60_FPS);
  await expect(page.getByTestId('elapsed-time')).toHaveText('0:00.000');

  await page.getByTestId('frame-forward').click();

  await expect(page.getByTestId('elapsed-time')).toHaveText('0:00.017');
});

test('shows the gaps between finishes', { tag: '@acceptance-3' }, async ({ page }) => {
  await importClip(page, 'race/sprint-100m-50fps.mp4');
  await addMarker(page, 'start', 50);

  await addMarker(page, 'finish', 667);
  await addMarker(page, 'finish', 695);

  await expect(page.getByTestId('result-row').filter({ hasText: '0:12.340' })).toBeVisible();
  const secondRow = page.getByTestId('result-row').filter({ hasText: '0:12.900' });
  await expect(secondRow.getByText('+0.560')).toHaveCount(2);
});

test('refuses a lap before the start', { tag: '@acceptance-4' }, async ({ page }) => {
  await importClip(page, CLIP_60_FPS);
  await addMarker(page, 'start', 120);

  await seekToFrame(page, 60);
  await page.getByTestId('add-lap').click();

  await expect(page.getByText('Mark is before start')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Laps 0' })).toBeVisible();
});

test('steps one frame per tick of the jog wheel', async ({ page }) => {
  const video = await openNumberedClip(page);

  await dragBy(page.getByTestId('jog-wheel'), 92);
  await dragBy(page.getByTestId('jog-wheel'), -36);

  await expect.poll(() => readFrameNumber(video)).toBe(5);
});

test('repeats steps while a frame button is held', async ({ page }) => {
  const video = await openNumberedClip(page);

  await page.getByTestId('frame-forward').hover();
  await page.mouse.down();
  await expect.poll(() => readFrameIndex(page)).toBeGreaterThan(10);
  await page.mouse.up();

  await expect.poll(() => readFrameNumber(video)).toBe(await readFrameIndex(page));
});

test('stops on the last frame at the end of playback', async ({ page }) => {
  const video = await openNumberedClip(page);
  await seekToFrame(page, 200);

  await page.getByTestId('play-pause').click();

  await expect.poll(() => readFrameNumber(video)).toBe(239);
  await expect(page.getByTestId('play-pause')).toHaveAccessibleName('Play');
});

test('keeps the zoom and pan while stepping', async ({ page }) => {
  const video = await openNumberedClip(page);
  await page.getByTestId('zoom').click();
  await dragBy(page.getByTestId('editor-video'), 150);
  await dragBy(page.getByTestId('editor-video'), 150);

  await page.getByTestId('frame-forward').click();

  await expect.poll(() => readFrameNumber(video)).toBe(1);
  expect(await getBox(video)).toMatchObject({ x: expect.closeTo(0, -1), width: 780 });
});

test('keeps the frame through a rotation', async ({ page }) => {
  const video = await openNumberedClip(page);
  await seekToFrame(page, 77);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByTestId('show-results')).toBeVisible();
  await expect.poll(() => readFrameNumber(video)).toBe(77);
});

test('keeps a dragged guide line after a restart', async ({ page }) => {
  await openNumberedClip(page);
  await page.getByTestId('guide-line').click();
  const handle = page.getByTestId('guide-line-end');
  await dragBy(handle, 100);
  // Writes are serialized, so the guide line is stored once a later marker is.
  await addMarker(page, 'start', 0);
  const draggedX = (await getBox(handle)).x;

  await page.reload();

  expect(draggedX).toBeGreaterThan(250);
  await expect.poll(async () => (await getBox(handle)).x).toBeCloseTo(draggedX, 0);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('steps one frame per tap', async ({ page }) => {
    const video = await openNumberedClip(page);

    for (let index = 0; index < 3; index++) await page.getByTestId('frame-forward').tap();

    await expect.poll(() => readFrameNumber(video)).toBe(3);
  });

  test('zooms with a pinch', async ({ page }) => {
    const video = await openNumberedClip(page);
    const session = await page.context().newCDPSession(page);

    for (let radius = 20; radius <= 140; radius += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: radius === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: 195 - radius, y: 180 },
          { id: 1, x: 195 + radius, y: 180 },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await getBox(video)).width).toBeGreaterThan(780);
  });
});

import { expect, type Locator, type Page } from '@playwright/test';

import type { MarkerKind } from '@/domain/timing/types';

const MARK_BUTTON_TEST_IDS = { start: 'set-start', lap: 'add-lap', finish: 'add-finish' };
const SCRUB_TRACK_INSET = 10;

/** Returns the frame that the Marker Editor's readout names. */
export async function readFrameIndex(page: Page) {
  const text = await page.getByTestId('frame-details').innerText();
  return Number(text.split('Frame ')[1]);
}

/** Returns the page position of `progress`, in [0, 1], along the scrub bar. */
export async function getScrubPosition(page: Page, progress: number) {
  const box = (await page.getByTestId('scrub-bar').boundingBox())!;
  const x = box.x + SCRUB_TRACK_INSET + progress * (box.width - 2 * SCRUB_TRACK_INSET);
  return [x, box.y + box.height / 2] as const;
}

export async function dragBy(locator: Locator, deltaX: number, deltaY = 0) {
  const { mouse } = locator.page();
  const box = (await locator.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + deltaX, y + deltaY, { steps: 20 });
  await mouse.up();
}

/** Scrubs close to the frame, then steps to it. */
export async function seekToFrame(page: Page, frameIndex: number) {
  const lastFrameIndex = Number(await page.getByTestId('scrub-bar').getAttribute('aria-valuemax'));
  await page.mouse.click(...(await getScrubPosition(page, frameIndex / lastFrameIndex)));

  const stepCount = frameIndex - (await readFrameIndex(page));
  const button = page.getByTestId(stepCount > 0 ? 'frame-forward' : 'frame-back');
  for (let index = 0; index < Math.abs(stepCount); index++) await button.click();
  await expect.poll(() => readFrameIndex(page)).toBe(frameIndex);
}

/** Marks a frame in the Marker Editor, and labels the marker if `label` is given. */
export async function addMarker(page: Page, kind: MarkerKind, frameIndex: number, label?: string) {
  const badge = page.getByTestId('marker-badge');
  await seekToFrame(page, frameIndex);
  await page.getByTestId(MARK_BUTTON_TEST_IDS[kind]).click();
  await expect(badge).toBeVisible();
  if (label === undefined) return;

  await badge.click();
  await page.getByTestId('marker-label').fill(label);
  await page.getByTestId('marker-label').press('Enter');
  await expect(badge).toContainText(label);
}

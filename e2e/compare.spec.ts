import type { Page } from '@playwright/test';

import { readClipReference } from '@dev/testing/videos/numberedClips';

import { selectSampleSprints, startComparison } from './support/compare';
import { loadSampleData } from './support/devMenu';
import { importClip } from './support/importClip';
import { addMarker } from './support/markerEditor';
import { completePurchase, purchasePremium } from './support/purchasePremium';
import { readFrameNumber } from './support/readFrameNumber';
import { expect, test } from './support/test';

async function openPickerWithSamples(page: Page) {
  await purchasePremium(page);
  await loadSampleData(page);
  await page.getByTestId('open-compare').click();
}

test(
  'advances both locked players from their start markers',
  { tag: '@acceptance-9' },
  async ({ page }) => {
    await openPickerWithSamples(page);
    await selectSampleSprints(page);
    await startComparison(page);
    await expect(page.getByTestId('compare-lock')).toBeChecked();
    await expect(page.getByTestId('elapsed-time')).toHaveText(['0:00.000', '0:00.000']);

    await page.getByTestId('frame-forward').click({ clickCount: 10 });

    await expect(page.getByTestId('elapsed-time')).toHaveText(['0:00.083', '0:00.083']);
  },
);

test(
  'opens Compare for a free user after a purchase',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await page.goto('/');
    await loadSampleData(page);
    await page.getByTestId('open-compare').click();
    await expect(page.getByTestId('paywall')).toBeVisible();

    await completePurchase(page);

    await expect(page.getByTestId('start-compare')).toBeVisible();
  },
);

test('returns to the selection after a missing start is set', async ({ page }) => {
  await openPickerWithSamples(page);
  await page.getByRole('button', { name: /^100 m, heat 2/ }).click();
  await page.getByRole('button', { name: /^100 m, heat 1/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Set the start' }).click();
  await addMarker(page, 'start', 50);

  await page.getByRole('button', { name: 'Back to Compare' }).click();
  await startComparison(page);

  await expect(page.getByText('B · 100 m, heat 1')).toBeVisible();
});

// The variable-rate clip falls from 60 to 30 fps a few frames after its start marker here.
const NUMBERED_PAIRS = [
  [
    { name: 'variable-rate.mp4', startIndex: 1150, factor: 1 },
    { name: 'constant-240fps.mp4', startIndex: 24, factor: 1 },
  ],
  [
    { name: 'constant-60fps.mp4', startIndex: 20, factor: 1 },
    { name: 'slow-motion-8x.mp4', startIndex: 6, factor: 8 },
  ],
];

for (const [slowerClip, fasterClip] of NUMBERED_PAIRS) {
  test.describe(`${slowerClip.name} locked to ${fasterClip.name}`, () => {
    const [slowerTimesMs, fasterTimesMs] = [slowerClip, fasterClip].map(
      ({ name, startIndex, factor }) => {
        const { timestampsMs } = readClipReference(`numbered/${name}`);
        return timestampsMs.map((timestampMs) => (timestampMs - timestampsMs[startIndex]) / factor);
      },
    );

    /** From ffprobe's timestamps. Frames within 1 ms are simultaneous. */
    const getExpectedSlowerIndex = (fasterIndex: number) =>
      slowerTimesMs.findLastIndex((timeMs) => timeMs <= fasterTimesMs[fasterIndex] + 1);

    const readFrameNumbers = (page: Page) =>
      Promise.all([0, 1].map((index) => readFrameNumber(page.locator('video').nth(index))));

    test.beforeEach(async ({ page }) => {
      await purchasePremium(page);
      const videoIds = [];
      for (const { name, startIndex } of [slowerClip, fasterClip]) {
        videoIds.push(await importClip(page, `numbered/${name}`));
        await addMarker(page, 'start', startIndex);
        await page.getByTestId('back').click();
      }
      await page.goto(`/compare?firstVideoId=${videoIds[0]}&secondVideoId=${videoIds[1]}`);
      await startComparison(page);
    });

    test('displays both start frames on opening', async ({ page }) => {
      await expect
        .poll(() => readFrameNumbers(page))
        .toEqual([slowerClip.startIndex, fasterClip.startIndex]);
    });

    test('displays simultaneous frames through 200 mixed steps', async ({ page }) => {
      let fasterIndex = fasterClip.startIndex;
      for (const stepCount of [37, -11, 50, -23, 1, -2, 41, -14, 18, -3]) {
        await page
          .getByTestId(stepCount > 0 ? 'frame-forward' : 'frame-back')
          .click({ clickCount: Math.abs(stepCount) });
        fasterIndex += stepCount;

        await expect
          .poll(() => readFrameNumbers(page))
          .toEqual([getExpectedSlowerIndex(fasterIndex), fasterIndex]);
      }
    });

    test('displays simultaneous frames after play then pause', async ({ page }) => {
      await page.getByTestId('playback-speed').click();
      await page.getByRole('menuitem', { name: '0.25×' }).click();
      await page.getByRole('button', { name: 'Play', exact: true }).click();
      await expect(page.getByTestId('elapsed-time').first()).not.toHaveText(/^0:00\.0/);

      await page.getByRole('button', { name: 'Pause' }).click();

      const elapsedText = await page.getByTestId('elapsed-time').first().innerText();
      const elapsedMs = Number(elapsedText.replace('0:', '')) * 1000;
      const slowerIndex = slowerTimesMs.findIndex((timeMs) => Math.abs(timeMs - elapsedMs) <= 1);
      const fasterIndex = fasterTimesMs.findIndex(
        (_timeMs, index) => getExpectedSlowerIndex(index) === slowerIndex,
      );
      await expect.poll(() => readFrameNumbers(page)).toEqual([slowerIndex, fasterIndex]);
    });
  });
}

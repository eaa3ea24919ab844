import { readFileSync } from 'node:fs';

import { createFourChunkClip } from '@dev/testing/backup/createFourChunkClip';
import { hashBytes } from '@dev/testing/backup/hashBytes';
import { getClipPath } from '@dev/testing/videos/getClipPath';

import {
  enableBackup,
  hashStoredClips,
  importBuffer,
  readCredentials,
  readRecoveryCode,
  submitRecoveryCode,
} from './support/backup';
import { importClip } from './support/importClip';
import { addMarker } from './support/markerEditor';
import { pressBack } from './support/navigation';
import { expect, test } from './support/test';

const SLOW_MOTION_CLIP = 'numbered/slow-motion-8x.mp4';

test('restores identical clips with the same times on a second install', async ({
  browser,
  page,
}) => {
  test.slow();
  const largeClip = createFourChunkClip();
  await importClip(page, SLOW_MOTION_CLIP);
  await addMarker(page, 'start', 3);
  await addMarker(page, 'finish', 51, 'Maya');
  await pressBack(page);
  await importBuffer(page, 'Heat.mp4', largeClip);
  await addMarker(page, 'start', 3);
  await addMarker(page, 'finish', 51);
  await pressBack(page);
  await enableBackup(page);
  await expect(page.getByText('2 videos backed up', { exact: true })).toBeVisible();
  const code = await readRecoveryCode(page);

  // A page of the browser has a context, and so a storage, of its own.
  const secondPage = await browser.newPage();
  await secondPage.goto('/settings');
  await secondPage.getByRole('button', { name: 'Restore videos' }).click();
  await submitRecoveryCode(secondPage, code.toLowerCase());
  await secondPage.getByRole('button', { name: 'Restore 2 videos' }).click();
  await secondPage.getByRole('button', { name: 'Show my videos' }).click();

  // 48 frames are 1.6 s at 30 fps, and 0.2 s in footage filmed at 240 fps.
  const cards = secondPage.getByTestId('video-card');
  await expect(cards).toHaveText([/0:01\.600/, /0:00\.200/]);
  await cards.last().click();
  await expect(secondPage.getByTestId('result-row')).toHaveText([/Maya.*0:00\.200/]);
  const originalClips = [largeClip, readFileSync(getClipPath(SLOW_MOTION_CLIP))];
  expect(await hashStoredClips(secondPage)).toEqual(originalClips.map(hashBytes).sort());
  expect(await readCredentials(secondPage)).toEqual(await readCredentials(page));
  await secondPage.close();
});

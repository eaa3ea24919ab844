import { expect, type Page, type Route } from '@playwright/test';

import type { Credentials } from '@/domain/backup/identity';

import { emulateDevice } from './captureScreen';
import { openTab, pressBack } from './navigation';
import { completePurchase } from './purchasePremium';

const CLIP_URL_PATTERN = /\/backup\/[\da-f-]{36}\/[\da-f-]{36}$/;

/** Scrolls on the smallest phone, so that the row is in every screenshot. */
export async function scrollToRow(page: Page, testId: string) {
  await emulateDevice(page, '360x640');
  await page.getByTestId(testId).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Turns backup on, which needs a sandbox purchase, and ends on Settings. */
export async function enableBackup(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Cloud backup' }).click();
  await completePurchase(page);
  await expect(page.getByRole('switch', { name: 'Cloud backup' })).toBeChecked();
}

/** Imports `buffer` from the Videos tab and ends in the Marker Editor. */
export async function importBuffer(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-video').click();
  await (await fileChooser).setFiles({ name, mimeType: 'video/mp4', buffer });
  await expect(page.getByTestId('elapsed-time')).toBeVisible();
}

/** Calls `handleChunk` for each upload or download of a chunk, with the index of that request. */
export function interceptChunks(
  page: Page,
  handleChunk: (route: Route, requestIndex: number) => unknown,
) {
  let requestIndex = 0;
  return page.route(CLIP_URL_PATTERN, (route) => handleChunk(route, requestIndex++));
}

/** Starts and ends on Settings. */
export async function readRecoveryCode(page: Page) {
  await page.getByTestId('open-recovery-code').click();
  await page.getByRole('button', { name: 'Show code' }).click();
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  const code = await page.getByTestId('recovery-code').innerText();
  await pressBack(page);
  return code;
}

export async function submitRecoveryCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await page.getByRole('button', { name: 'Find my videos' }).click();
}

export async function deleteAllData(page: Page) {
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
}

export function readCredentials(page: Page): Promise<Credentials> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('secure.identity')!).current);
}

/** Asks the server directly. Resolves to null if it has no such account. */
export async function listServerBackups({ request }: Page, credentials: Credentials) {
  const serverUrl = 'http://localhost:8000';
  const tokenResponse = await request.post(`${serverUrl}/tokens`, { data: credentials });
  if (tokenResponse.status() === 401) return null;
  const headers = { Authorization: `Bearer ${(await tokenResponse.json()).accessToken}` };
  const response = await request.get(`${serverUrl}/backup/${credentials.installId}`, { headers });
  return (await response.json()).items;
}

/** Returns the sorted SHA-256 digests of the clips in the preview's file storage. */
export function hashStoredClips(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('splitframe-files'));
    const files: File[] = await getResult(
      database.transaction('files').objectStore('files').getAll(),
    );

    const digests: string[] = [];
    for (const file of files.filter(({ name }) => name.startsWith('media/clips/'))) {
      const digest = new Uint8Array(
        await crypto.subtle.digest('SHA-256', await file.arrayBuffer()),
      );
      digests.push(Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join(''));
    }
    return digests.sort();
  });
}

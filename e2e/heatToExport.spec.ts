import { readFile } from 'node:fs/promises';

import { importClip } from './support/importClip';
import { addMarker, seekToFrame } from './support/markerEditor';
import { completePurchase } from './support/purchasePremium';
import { getCellText, openComment } from './support/sheetEditor';
import { pressStopwatchButtons } from './support/stopwatch';
import { expect, test } from './support/test';

const ATHLETE_NAMES = ['Maya', 'Jonas 🏃', 'ليلى', 'Zoë, "Z"'];

test('exports a corrected heat and a manual time from one sheet', async ({ page }) => {
  test.slow();
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await page.clock.setSystemTime(new Date(2027, 0, 9, 16, 42));

  await test.step('time and name four finishes, the second one too early', async () => {
    await importClip(page, 'race/sprint-100m-50fps.mp4');
    await addMarker(page, 'start', 50);
    for (const frameIndex of [667, 690, 701, 708]) await addMarker(page, 'finish', frameIndex);
    for (const [index, name] of ATHLETE_NAMES.entries()) {
      await getButton(`Finish ${index + 1}, Add name`).click();
      await page.getByTestId('marker-label').fill(name);
      await page.getByTestId('marker-label').press('Enter');
    }
  });

  await test.step('save the heat to a new sheet', async () => {
    await getButton('Save to sheet').click();
    await page.getByLabel('Event name').fill('100 m');
    await getButton('Add 4 rows').click();
    await expect(page.getByTestId('sheet-picker')).toBeHidden();
  });

  await test.step('correct the second finish and update the sheet', async () => {
    await seekToFrame(page, 695);
    await getButton('Edit Finish 2').click();
    await getButton('Move to current frame').click();
    await getButton('Update sheet').click();
    await expect(getButton('Saved')).toBeVisible();
    await getButton('Back').click();
  });

  const manualTime = await test.step('log a manual time to the same sheet', async () => {
    await page.getByRole('tab', { name: 'Stopwatch' }).click();
    await page.getByTestId('stopwatch-target').click();
    await page.getByRole('menuitem', { name: 'Results' }).click();
    await expect(page.getByTestId('stopwatch-event')).toHaveValue('100 m');
    await page.getByTestId('stopwatch-label').fill('maya');
    await pressStopwatchButtons(page, 'Start', 'Stop');
    await expect(page.getByText('Saved to Results')).toBeVisible();
    return page.getByTestId('stopwatch-time').innerText();
  });

  await test.step('comment on the winning time', async () => {
    await page.getByTestId('open-saved-row').click();
    await expect(getCellText(page, 0, 2)).toHaveText('0:12.340');
    await openComment(page, 0, 2);
    await page.getByTestId('comment-input').fill('+1.2 wind');
    await page.getByTestId('save-comment').click();
  });

  await test.step('read the trend, in which both spellings of Maya are one athlete', async () => {
    await page.getByTestId('open-trends').click();
    await expect(page.getByTestId('best-time')).toContainText(ATHLETE_NAMES);
    await expect(page.getByTestId('best-time')).toHaveCount(4);
    await getButton('Back').click();
  });

  await page.getByTestId('export-csv').click();
  await completePurchase(page);
  const downloadEvent = page.waitForEvent('download');
  await getButton('Share CSV').click();

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFAthlete,Date,Time,Time comment,Event,Source,Rank,Gap to previous,Gap to winner',
    "Maya,2027-01-09,0:12.340,'+1.2 wind,100 m,Video,1,,",
    'Jonas 🏃,2027-01-09,0:12.900,,100 m,Video,2,0:00.560,0:00.560',
    'ليلى,2027-01-09,0:13.020,,100 m,Video,3,0:00.120,0:00.680',
    '"Zoë, ""Z""",2027-01-09,0:13.160,,100 m,Video,4,0:00.140,0:00.820',
    `maya,2027-01-09,${manualTime},,100 m,Manual,,,`,
    '',
  ]);
});

import { replacePickerDefaults } from '@/database/results/pickerDefaultsRepository';
import { stopwatchRuns } from '@/database/schema/results';
import { sheetsApi } from '@/store/sheets/sheetsApi';
import { addTestSheet, editTestSheet } from '@dev/testing/sheets/addTestSheet';
import { readSheetRecords } from '@dev/testing/sheets/readSheetRecords';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import {
  getStopwatch,
  readManualLog,
  readClocksAfter,
  pressStart,
  pressLapAfter,
  pressResumeAfter,
  pressStopAfter,
  recordRun,
  flushWrites,
} from '@dev/testing/stopwatchHelpers';

import { saveUnsavedRuns } from './saveUnsavedRuns';
import {
  changeRunNames,
  editStoppedRun,
  resetStopwatch,
  setTargetSheet,
  stopRun,
} from './stopwatchSlice';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function deleteSheet(sheetId: string) {
  return app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(sheetId)).unwrap();
}

describe('logging', () => {
  it('writes one row with the date, names, total and laps', async () => {
    app.store.dispatch(changeRunNames({ label: ' Jonas ', event: '1200 m' }));

    await recordRun(app, 73_050, [68_410, 71_310]);

    expect(await readManualLog(app)).toEqual([
      {
        Athlete: 'Jonas',
        Date: '2027-01-09',
        Time: '3:32.770',
        Event: '1200 m',
        Source: 'Manual',
        'Lap 1': '1:08.410',
        'Lap 2': '1:11.310',
        'Last lap': '1:13.050',
      },
    ]);
  });

  it('stores the run with the key of its row', async () => {
    await recordRun(app, 2000, [1000]);

    const runs = await app.database.read((session) => session.select().from(stopwatchRuns));
    expect(runs).toMatchObject([{ totalMs: 3000, lapsMs: [1000], label: null, row: 1 }]);
  });

  it('appends a row for Start after Stop', async () => {
    await recordRun(app, 12_000);
    await recordRun(app, 13_000);

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:12.000' }, { Time: '0:13.000' }]);
  });

  it('writes one row for two Stop actions', async () => {
    await recordRun(app, 12_000);
    await pressStopAfter(app, 80);

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:12.000' }]);
  });

  it('keeps the row after Reset', async () => {
    await recordRun(app, 12_000);

    app.store.dispatch(resetStopwatch());

    expect(await readManualLog(app)).toHaveLength(1);
  });

  it('formats a run of over an hour with hours', async () => {
    await recordRun(app, 3_723_456);

    expect(await readManualLog(app)).toMatchObject([{ Time: '1:02:03.456' }]);
  });

  it('keeps the date of a run that starts at 23:30 and ends after midnight', async () => {
    const { clock } = app.services;
    clock.shiftWallTime(new Date(2027, 0, 9, 23, 30).getTime() - clock.getWallTimeMs());

    await recordRun(app, 45 * 60_000);

    expect(await readManualLog(app)).toMatchObject([{ Date: '2027-01-09' }]);
  });

  it.each(['مريم', '🏃‍♀️ Maya', '=1+1'])('saves label %s unchanged', async (label) => {
    app.store.dispatch(changeRunNames({ label }));

    await recordRun(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Athlete: label }]);
  });

  it('inserts further lap columns before "Last lap"', async () => {
    await recordRun(app, 500, [1000]);
    await recordRun(app, 500, [1000, 1100, 1200]);

    const titles = Object.keys((await readManualLog(app))[0]);
    expect(titles.slice(4)).toEqual(['Lap 1', 'Lap 2', 'Lap 3', 'Last lap']);
  });

  it('lists the laps after the 990th in one cell', async () => {
    await recordRun(app, 500, [...Array(997).fill(1000), 2000, 3000]);

    const [record] = await readManualLog(app);
    expect(record['Lap 990']).toBe('0:01.000');
    expect(record['More laps']).toBe(`${'0:01.000, '.repeat(7)}0:02.000, 0:03.000`);
  });
});

describe('names', () => {
  it('applies a label typed during the run', async () => {
    pressStart(app);
    app.store.dispatch(changeRunNames({ label: 'Maya' }));
    await pressStopAfter(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Athlete: 'Maya' }]);
  });

  it('applies a label typed after Stop to the next run only', async () => {
    await recordRun(app, 1000);
    app.store.dispatch(changeRunNames({ label: 'Priya' }));
    await recordRun(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Athlete: '' }, { Athlete: 'Priya' }]);
  });

  it('changes the saved label and date in place', async () => {
    await recordRun(app, 1000);

    app.store.dispatch(editStoppedRun({ label: 'Maya', event: '', date: '2027-01-02' }));
    await flushWrites();

    expect(await readManualLog(app)).toMatchObject([{ Athlete: 'Maya', Date: '2027-01-02' }]);
  });

  it('saves an edit made while the first write is pending', async () => {
    pressStart(app);
    app.store.dispatch(stopRun(readClocksAfter(app, 1000)));
    app.store.dispatch(editStoppedRun({ label: 'Maya', event: '', date: '2027-01-09' }));
    await flushWrites();

    expect(await readManualLog(app)).toMatchObject([{ Athlete: 'Maya' }]);
  });
});

describe('Resume', () => {
  it('updates the row and excludes the pause', async () => {
    await recordRun(app, 10_000);

    pressResumeAfter(app, 60_000);
    pressLapAfter(app, 2000);
    await pressStopAfter(app, 3000);

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:15.000', 'Lap 1': '0:12.000' }]);
  });

  it('keeps the label of the resumed run when the next one has another', async () => {
    app.store.dispatch(changeRunNames({ label: 'Jonas' }));
    await recordRun(app, 1000);
    app.store.dispatch(changeRunNames({ label: 'Priya' }));

    pressResumeAfter(app, 0);
    await pressStopAfter(app, 1000);
    await recordRun(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Athlete: 'Jonas' }, { Athlete: 'Priya' }]);
  });

  it('keeps a name that was typed into the sheet', async () => {
    await recordRun(app, 1000);
    const edit = { kind: 'setCellValue', row: 1, col: 1, value: 'Maya', type: 'text' } as const;
    await editTestSheet(app, getStopwatch(app).savedLocation!.sheetId, edit);

    pressResumeAfter(app, 0);
    await pressStopAfter(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Athlete: 'Maya', Time: '0:02.000' }]);
  });

  it('appends a row if the saved one was deleted', async () => {
    await recordRun(app, 1000);
    await editTestSheet(app, getStopwatch(app).savedLocation!.sheetId, {
      kind: 'deleteRow',
      row: 1,
    });

    pressResumeAfter(app, 0);
    await pressStopAfter(app, 1000);

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:02.000' }]);
  });

  it('moves the row if another sheet is chosen during the resumed run', async () => {
    const sheet = await addTestSheet(app, { name: 'Season' });
    await recordRun(app, 1000);

    pressResumeAfter(app, 0);
    app.store.dispatch(setTargetSheet(sheet.id));
    await pressStopAfter(app, 1000);

    expect(await readManualLog(app)).toEqual([]);
    expect(await readSheetRecords(app, 'Season')).toMatchObject([{ Time: '0:02.000' }]);
  });
});

describe('Stop after Resume with a time that was edited by hand', () => {
  beforeEach(async () => {
    await recordRun(app, 1000);
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: 'DQ', type: 'time' } as const;
    await editTestSheet(app, getStopwatch(app).savedLocation!.sheetId, edit);
    pressResumeAfter(app, 0);
    await pressStopAfter(app, 1000);
  });

  it('reports the conflict and leaves the cell unchanged', async () => {
    expect(getStopwatch(app)).toMatchObject({
      hasEditConflict: true,
      saveErrorMessage: 'Time: “DQ” would become “0:02.000”.',
    });
    expect(await readManualLog(app)).toMatchObject([{ Time: 'DQ' }]);
  });

  it('leaves the cell unchanged after a relaunch', async () => {
    app = await relaunchApp(app);

    expect(await readManualLog(app)).toMatchObject([{ Time: 'DQ' }]);
  });

  it.each([
    ['keep', 'DQ'],
    ['overwrite', '0:02.000'],
  ] as const)('resolves with %s to %s, and saves a later run', async (resolution, expected) => {
    await recordRun(app, 5000);

    await app.store.dispatch(saveUnsavedRuns(resolution));

    expect(await readManualLog(app)).toMatchObject([{ Time: expected }, { Time: '0:05.000' }]);
  });
});

describe('target sheet', () => {
  it.each([
    ['', '100 m'],
    ['200 m', '200 m'],
  ])('changes event %j to %j for a target with 100 m video results', async (event, expected) => {
    const sheet = await addTestSheet(app);
    await app.database.write((session) =>
      replacePickerDefaults(session, sheet.id, { mapping: {}, event: '100 m' }),
    );
    app.store.dispatch(changeRunNames({ event }));

    app.store.dispatch(setTargetSheet(sheet.id));
    await flushWrites();

    expect(getStopwatch(app).nextRunNames.event).toBe(expected);
  });

  it('falls back to the manual log if the target was deleted', async () => {
    const sheet = await addTestSheet(app);
    app.store.dispatch(setTargetSheet(sheet.id));
    await deleteSheet(sheet.id);

    await recordRun(app, 1000);

    expect(await readManualLog(app)).toHaveLength(1);
  });

  it('recreates a deleted manual log', async () => {
    await recordRun(app, 1000);
    await deleteSheet(getStopwatch(app).savedLocation!.sheetId);

    await recordRun(app, 2000);

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:02.000' }]);
  });

  it.each([
    ['5,000 rows', { rows: Array(5000).fill([]) }],
    ['1,000 columns', { columns: Array(1000).fill({ title: 'Notes', type: 'text' }) }],
  ])('keeps a run for another sheet if the target has %s', async (limitText, fullSheet) => {
    app.store.dispatch(setTargetSheet((await addTestSheet(app, fullSheet)).id));
    await recordRun(app, 12_000);
    expect(getStopwatch(app).saveErrorMessage).toContain(limitText);

    app.store.dispatch(setTargetSheet(null));
    await flushWrites();

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:12.000' }]);
  });

  it('keeps every run while writes fail, and saves them in order on retry', async () => {
    app.services.faults.setActive('databaseFailure');
    await recordRun(app, 12_000);
    app.store.dispatch(resetStopwatch());
    await recordRun(app, 13_000);

    app.services.faults.setActive('databaseFailure', false);
    await app.store.dispatch(saveUnsavedRuns());

    expect(await readManualLog(app)).toMatchObject([{ Time: '0:12.000' }, { Time: '0:13.000' }]);
  });
});

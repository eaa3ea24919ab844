import * as fc from 'fast-check';

import { replacePickerDefaults } from '@/database/results/pickerDefaultsRepository';
import { stopwatchRuns } from '@/database/schema/results';
import { getElapsedMs } from '@/domain/stopwatch/elapsedTime';
import { sumDurations } from '@/domain/stopwatch/laps';
import { INITIAL_STOPWATCH_STATE } from '@/domain/stopwatch/stopwatchState';
import { addTestSheet, editTestSheet } from '@dev/testing/addTestSheet';
import { createTestServices, relaunchServices } from '@dev/testing/createTestServices';
import { readSheetRecords } from '@dev/testing/readSheetRecords';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { resetAppState } from '../rootReducer';
import { readClocks } from './readClocks';
import { saveUnsavedRuns } from './saveUnsavedRuns';
import {
  addLap,
  changeRunNames,
  editStoppedRun,
  resetStopwatch,
  resumeRun,
  setTargetSheet,
  startRun,
  stopRun,
  stopwatchSlice,
} from './stopwatchSlice';
import { sheetsApi } from '../sheets/sheetsApi';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

const getStopwatch = () => app.store.getState().stopwatch;
const readManualLog = () => readSheetRecords(app, 'Manual log');
const flushWrites = () => jest.advanceTimersByTimeAsync(0);

function readClocksAfter(delayMs: number) {
  jest.advanceTimersByTime(delayMs);
  return readClocks(app.services.clock);
}

function pressStart() {
  app.store.dispatch(startRun(readClocksAfter(0), app.services.crypto.createUuid()));
}

function pressLapAfter(delayMs: number) {
  app.store.dispatch(addLap(readClocksAfter(delayMs)));
}

function pressResumeAfter(delayMs: number) {
  app.store.dispatch(resumeRun(readClocksAfter(delayMs)));
}

async function pressStopAfter(delayMs: number) {
  app.store.dispatch(stopRun(readClocksAfter(delayMs)));
  await flushWrites();
}

async function recordRun(lastLapMs: number, lapsMs: number[] = []) {
  pressStart();
  lapsMs.forEach(pressLapAfter);
  await pressStopAfter(lastLapMs);
}

async function relaunchApp(downtimeMs = 0) {
  await flushWrites();
  app.services.clock.shiftWallTime(downtimeMs);
  app = await startTestApp(relaunchServices(app.services));
  await flushWrites();
}

function deleteSheet(sheetId: string) {
  return app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(sheetId)).unwrap();
}

describe('logging', () => {
  it('writes one row with the date, names, total and laps', async () => {
    app.store.dispatch(changeRunNames({ label: ' Jonas ', event: '1200 m' }));

    await recordRun(73_050, [68_410, 71_310]);

    expect(await readManualLog()).toEqual([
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
    await recordRun(2000, [1000]);

    const runs = await app.database.read((session) => session.select().from(stopwatchRuns));
    expect(runs).toMatchObject([{ totalMs: 3000, lapsMs: [1000], label: null, row: 1 }]);
  });

  it('appends a row for Start after Stop', async () => {
    await recordRun(12_000);
    await recordRun(13_000);

    expect(await readManualLog()).toMatchObject([{ Time: '0:12.000' }, { Time: '0:13.000' }]);
  });

  it('writes one row for two Stop actions', async () => {
    await recordRun(12_000);
    await pressStopAfter(80);

    expect(await readManualLog()).toMatchObject([{ Time: '0:12.000' }]);
  });

  it('keeps the row after Reset', async () => {
    await recordRun(12_000);

    app.store.dispatch(resetStopwatch());

    expect(await readManualLog()).toHaveLength(1);
  });

  it('formats a run of over an hour with hours', async () => {
    await recordRun(3_723_456);

    expect(await readManualLog()).toMatchObject([{ Time: '1:02:03.456' }]);
  });

  it('keeps the date of a run that starts at 23:30 and ends after midnight', async () => {
    const { clock } = app.services;
    clock.shiftWallTime(new Date(2027, 0, 9, 23, 30).getTime() - clock.getWallTimeMs());

    await recordRun(45 * 60_000);

    expect(await readManualLog()).toMatchObject([{ Date: '2027-01-09' }]);
  });

  it.each(['مريم', '🏃‍♀️ Maya', '=1+1'])('saves label %s unchanged', async (label) => {
    app.store.dispatch(changeRunNames({ label }));

    await recordRun(1000);

    expect(await readManualLog()).toMatchObject([{ Athlete: label }]);
  });

  it('inserts further lap columns before "Last lap"', async () => {
    await recordRun(500, [1000]);
    await recordRun(500, [1000, 1100, 1200]);

    const titles = Object.keys((await readManualLog())[0]);
    expect(titles.slice(4)).toEqual(['Lap 1', 'Lap 2', 'Lap 3', 'Last lap']);
  });

  it('lists the laps after the 990th in one cell', async () => {
    await recordRun(500, [...Array(997).fill(1000), 2000, 3000]);

    const [record] = await readManualLog();
    expect(record['Lap 990']).toBe('0:01.000');
    expect(record['More laps']).toBe(`${'0:01.000, '.repeat(7)}0:02.000, 0:03.000`);
  });
});

describe('names', () => {
  it('applies a label typed during the run', async () => {
    pressStart();
    app.store.dispatch(changeRunNames({ label: 'Maya' }));
    await pressStopAfter(1000);

    expect(await readManualLog()).toMatchObject([{ Athlete: 'Maya' }]);
  });

  it('applies a label typed after Stop to the next run only', async () => {
    await recordRun(1000);
    app.store.dispatch(changeRunNames({ label: 'Priya' }));
    await recordRun(1000);

    expect(await readManualLog()).toMatchObject([{ Athlete: '' }, { Athlete: 'Priya' }]);
  });

  it('changes the saved label and date in place', async () => {
    await recordRun(1000);

    app.store.dispatch(editStoppedRun({ label: 'Maya', event: '', date: '2027-01-02' }));
    await flushWrites();

    expect(await readManualLog()).toMatchObject([{ Athlete: 'Maya', Date: '2027-01-02' }]);
  });

  it('saves an edit made while the first write is pending', async () => {
    pressStart();
    app.store.dispatch(stopRun(readClocksAfter(1000)));
    app.store.dispatch(editStoppedRun({ label: 'Maya', event: '', date: '2027-01-09' }));
    await flushWrites();

    expect(await readManualLog()).toMatchObject([{ Athlete: 'Maya' }]);
  });
});

describe('Resume', () => {
  it('updates the row and excludes the pause', async () => {
    await recordRun(10_000);

    pressResumeAfter(60_000);
    pressLapAfter(2000);
    await pressStopAfter(3000);

    expect(await readManualLog()).toMatchObject([{ Time: '0:15.000', 'Lap 1': '0:12.000' }]);
  });

  it('keeps the label of the resumed run when the next one has another', async () => {
    app.store.dispatch(changeRunNames({ label: 'Jonas' }));
    await recordRun(1000);
    app.store.dispatch(changeRunNames({ label: 'Priya' }));

    pressResumeAfter(0);
    await pressStopAfter(1000);
    await recordRun(1000);

    expect(await readManualLog()).toMatchObject([{ Athlete: 'Jonas' }, { Athlete: 'Priya' }]);
  });

  it('keeps a name that was typed into the sheet', async () => {
    await recordRun(1000);
    const edit = { kind: 'setCellValue', row: 1, col: 1, value: 'Maya', type: 'text' } as const;
    await editTestSheet(app, getStopwatch().savedLocation!.sheetId, edit);

    pressResumeAfter(0);
    await pressStopAfter(1000);

    expect(await readManualLog()).toMatchObject([{ Athlete: 'Maya', Time: '0:02.000' }]);
  });

  it('appends a row if the saved one was deleted', async () => {
    await recordRun(1000);
    await editTestSheet(app, getStopwatch().savedLocation!.sheetId, { kind: 'deleteRow', row: 1 });

    pressResumeAfter(0);
    await pressStopAfter(1000);

    expect(await readManualLog()).toMatchObject([{ Time: '0:02.000' }]);
  });

  it('moves the row if another sheet is chosen during the resumed run', async () => {
    const sheet = await addTestSheet(app, { name: 'Season' });
    await recordRun(1000);

    pressResumeAfter(0);
    app.store.dispatch(setTargetSheet(sheet.id));
    await pressStopAfter(1000);

    expect(await readManualLog()).toEqual([]);
    expect(await readSheetRecords(app, 'Season')).toMatchObject([{ Time: '0:02.000' }]);
  });
});

describe('Stop after Resume with a time that was edited by hand', () => {
  beforeEach(async () => {
    await recordRun(1000);
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: 'DQ', type: 'time' } as const;
    await editTestSheet(app, getStopwatch().savedLocation!.sheetId, edit);
    pressResumeAfter(0);
    await pressStopAfter(1000);
  });

  it('reports the conflict and leaves the cell unchanged', async () => {
    expect(getStopwatch()).toMatchObject({
      hasEditConflict: true,
      saveErrorMessage: 'Time: “DQ” would become “0:02.000”.',
    });
    expect(await readManualLog()).toMatchObject([{ Time: 'DQ' }]);
  });

  it('leaves the cell unchanged after a relaunch', async () => {
    await relaunchApp();

    expect(await readManualLog()).toMatchObject([{ Time: 'DQ' }]);
  });

  it.each([
    ['keep', 'DQ'],
    ['overwrite', '0:02.000'],
  ] as const)('resolves with %s to %s, and saves a later run', async (resolution, expected) => {
    await recordRun(5000);

    await app.store.dispatch(saveUnsavedRuns(resolution));

    expect(await readManualLog()).toMatchObject([{ Time: expected }, { Time: '0:05.000' }]);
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

    expect(getStopwatch().nextRunNames.event).toBe(expected);
  });

  it('falls back to the manual log if the target was deleted', async () => {
    const sheet = await addTestSheet(app);
    app.store.dispatch(setTargetSheet(sheet.id));
    await deleteSheet(sheet.id);

    await recordRun(1000);

    expect(await readManualLog()).toHaveLength(1);
  });

  it('recreates a deleted manual log', async () => {
    await recordRun(1000);
    await deleteSheet(getStopwatch().savedLocation!.sheetId);

    await recordRun(2000);

    expect(await readManualLog()).toMatchObject([{ Time: '0:02.000' }]);
  });

  it.each([
    ['5,000 rows', { rows: Array(5000).fill([]) }],
    ['1,000 columns', { columns: Array(1000).fill({ title: 'Notes', type: 'text' }) }],
  ])('keeps a run for another sheet if the target has %s', async (limitText, fullSheet) => {
    app.store.dispatch(setTargetSheet((await addTestSheet(app, fullSheet)).id));
    await recordRun(12_000);
    expect(getStopwatch().saveErrorMessage).toContain(limitText);

    app.store.dispatch(setTargetSheet(null));
    await flushWrites();

    expect(await readManualLog()).toMatchObject([{ Time: '0:12.000' }]);
  });

  it('keeps every run while writes fail, and saves them in order on retry', async () => {
    app.services.faults.setActive('databaseFailure');
    await recordRun(12_000);
    app.store.dispatch(resetStopwatch());
    await recordRun(13_000);

    app.services.faults.setActive('databaseFailure', false);
    await app.store.dispatch(saveUnsavedRuns());

    expect(await readManualLog()).toMatchObject([{ Time: '0:12.000' }, { Time: '0:13.000' }]);
  });
});

describe('interruptions', () => {
  it('counts the time that the phone slept', async () => {
    pressStart();
    app.services.appLifecycle.setInForeground(false);
    app.services.clock.shiftWallTime(60_000);
    app.services.appLifecycle.setInForeground(true);
    await pressStopAfter(1000);

    expect(getStopwatch().run?.totalMs).toBe(61_000);
  });

  it('ignores a change of the system time in the foreground', async () => {
    pressStart();
    app.services.clock.shiftWallTime(3_600_000);
    app.services.appLifecycle.setInForeground(false);
    app.services.appLifecycle.setInForeground(true);
    await pressStopAfter(1000);

    expect(getStopwatch().run?.totalMs).toBe(1000);
  });

  it('keeps running, with its laps, across a relaunch', async () => {
    pressStart();
    pressLapAfter(5000);

    await relaunchApp(30_000);
    await pressStopAfter(1000);

    expect(await readManualLog()).toMatchObject([{ Time: '0:36.000', 'Lap 1': '0:05.000' }]);
  });

  it('writes the row at launch if the app ended before the write', async () => {
    app.services.faults.setActive('databaseFailure');
    await recordRun(12_000);
    app.services.faults.setActive('databaseFailure', false);

    await relaunchApp();

    expect(await readManualLog()).toMatchObject([{ Time: '0:12.000' }]);
  });

  it('writes no second row if the app ended just after the write', async () => {
    pressStart();
    app.store.dispatch(stopRun(readClocksAfter(12_000)));
    const stateBeforeWrite = JSON.stringify(getStopwatch());
    await flushWrites();
    await app.services.keyValueStorage.setItem('stopwatch', stateBeforeWrite);

    await relaunchApp();

    expect(await readManualLog()).toHaveLength(1);
  });

  it.each(['{', '{"run":7}'])('starts reset if the stored state is %s', async (json) => {
    const services = createTestServices();
    await services.keyValueStorage.setItem('stopwatch', json);

    app = await startTestApp(services);

    expect(getStopwatch()).toEqual(INITIAL_STOPWATCH_STATE);
  });

  it('warns if the state cannot be stored', async () => {
    jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    pressStart();
    await flushWrites();

    expect(app.store.getState().toast?.message).toContain('Keep Splitframe open');
  });

  it('removes the stored state when the app state is reset', async () => {
    await recordRun(1000);

    app.store.dispatch(resetAppState());
    await flushWrites();

    expect(await app.services.keyValueStorage.getItem('stopwatch')).toBeNull();
  });
});

it('matches a model of elapsed time for any sequence of commands', () => {
  const createActions = {
    start: (now: Parameters<typeof addLap>[0]) => startRun(now, `run-${now.monotonicMs}`),
    lap: addLap,
    stop: stopRun,
    resume: resumeRun,
    reset: () => resetStopwatch(),
  };
  const step = fc.record({
    command: fc.constantFrom('start', 'lap', 'stop', 'resume', 'reset'),
    delayMs: fc.nat(5000),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let state = INITIAL_STOPWATCH_STATE;
      let timeMs = 0;
      let expectedMs = 0;
      for (const { command, delayMs } of steps) {
        timeMs += delayMs;
        if (state.checkpoint) expectedMs += delayMs;
        else if (command === 'start' || command === 'reset') expectedMs = 0;

        const action = createActions[command]({ wallMs: timeMs, monotonicMs: timeMs });
        state = stopwatchSlice.reducer(state, action);

        const { checkpoint, run } = state;
        expect(checkpoint ? getElapsedMs(checkpoint, timeMs) : (run?.totalMs ?? 0)).toBe(
          expectedMs,
        );
        expect(sumDurations(run?.lapsMs ?? [])).toBeLessThanOrEqual(expectedMs);
      }
    }),
    { seed: 1 },
  );
});

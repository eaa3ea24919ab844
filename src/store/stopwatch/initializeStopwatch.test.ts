import { INITIAL_STOPWATCH_STATE } from '@/domain/stopwatch/stopwatchState';
import { createTestServices } from '@dev/testing/createTestServices';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import {
  flushWrites,
  getStopwatch,
  pressLapAfter,
  pressStart,
  pressStopAfter,
  readClocksAfter,
  readManualLog,
  recordRun,
} from '@dev/testing/stopwatchHelpers';

import { stopRun } from './stopwatchSlice';
import { resetAppState } from '../rootReducer';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

it('counts the time that the phone slept', async () => {
  pressStart(app);
  app.services.appLifecycle.setInForeground(false);
  app.services.clock.shiftWallTime(60_000);
  app.services.appLifecycle.setInForeground(true);
  await pressStopAfter(app, 1000);

  expect(getStopwatch(app).run?.totalMs).toBe(61_000);
});

it('ignores a change of the system time in the foreground', async () => {
  pressStart(app);
  app.services.clock.shiftWallTime(3_600_000);
  app.services.appLifecycle.setInForeground(false);
  app.services.appLifecycle.setInForeground(true);
  await pressStopAfter(app, 1000);

  expect(getStopwatch(app).run?.totalMs).toBe(1000);
});

it('keeps running, with its laps, across a relaunch', async () => {
  pressStart(app);
  pressLapAfter(app, 5000);

  app = await relaunchApp(app, 30_000);
  await pressStopAfter(app, 1000);

  expect(await readManualLog(app)).toMatchObject([{ Time: '0:36.000', 'Lap 1': '0:05.000' }]);
});

it('writes the row at launch if the app ended before the write', async () => {
  app.services.faults.setActive('databaseFailure');
  await recordRun(app, 12_000);
  app.services.faults.setActive('databaseFailure', false);

  app = await relaunchApp(app);

  expect(await readManualLog(app)).toMatchObject([{ Time: '0:12.000' }]);
});

it('writes no second row if the app ended just after the write', async () => {
  pressStart(app);
  app.store.dispatch(stopRun(readClocksAfter(app, 12_000)));
  const stateBeforeWrite = JSON.stringify(getStopwatch(app));
  await flushWrites();
  await app.services.keyValueStorage.setItem('stopwatch', stateBeforeWrite);

  app = await relaunchApp(app);

  expect(await readManualLog(app)).toHaveLength(1);
});

it.each(['{', '{"run":7}'])('starts reset if the stored state is %s', async (json) => {
  const services = createTestServices();
  await services.keyValueStorage.setItem('stopwatch', json);

  app = await startTestApp(services);

  expect(getStopwatch(app)).toEqual(INITIAL_STOPWATCH_STATE);
});

it('warns if the state cannot be stored', async () => {
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  pressStart(app);
  await flushWrites();

  expect(app.store.getState().toast?.message).toContain('Keep Splitframe open');
});

it('removes the stored state when the app state is reset', async () => {
  await recordRun(app, 1000);

  app.store.dispatch(resetAppState());
  await flushWrites();

  expect(await app.services.keyValueStorage.getItem('stopwatch')).toBeNull();
});

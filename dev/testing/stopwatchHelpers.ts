import { readClocks } from '@/store/stopwatch/readClocks';
import { addLap, resumeRun, startRun, stopRun } from '@/store/stopwatch/stopwatchSlice';

import { readSheetRecords } from './sheets/readSheetRecords';
import type { TestApp } from './startTestApp';

export function getStopwatch({ store }: TestApp) {
  return store.getState().stopwatch;
}

export function readManualLog(app: TestApp) {
  return readSheetRecords(app, 'Manual log');
}

export function flushWrites() {
  return jest.advanceTimersByTimeAsync(0);
}

export function readClocksAfter({ services }: TestApp, delayMs: number) {
  jest.advanceTimersByTime(delayMs);
  return readClocks(services.clock);
}

export function pressStart({ services, store }: TestApp) {
  store.dispatch(startRun(readClocks(services.clock), services.crypto.createUuid()));
}

export function pressLapAfter(app: TestApp, delayMs: number) {
  app.store.dispatch(addLap(readClocksAfter(app, delayMs)));
}

export function pressResumeAfter(app: TestApp, delayMs: number) {
  app.store.dispatch(resumeRun(readClocksAfter(app, delayMs)));
}

export async function pressStopAfter(app: TestApp, delayMs: number) {
  app.store.dispatch(stopRun(readClocksAfter(app, delayMs)));
  await flushWrites();
}

export async function recordRun(app: TestApp, lastLapMs: number, lapsMs: number[] = []) {
  pressStart(app);
  for (const lapMs of lapsMs) pressLapAfter(app, lapMs);
  await pressStopAfter(app, lastLapMs);
}

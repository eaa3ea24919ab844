import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { formatIsoDate } from '@/domain/format/formatDate';
import type { ResultLocation } from '@/domain/results/types';
import {
  advanceAfterBackground,
  advanceAfterRelaunch,
  advanceInForeground,
  type ClockReading,
  getElapsedMs,
} from '@/domain/stopwatch/elapsedTime';
import { sumDurations } from '@/domain/stopwatch/laps';
import {
  INITIAL_STOPWATCH_STATE,
  type Run,
  type RunNames,
  type StopwatchState,
} from '@/domain/stopwatch/stopwatchState';

export type RunDetails = Pick<Run, 'label' | 'event' | 'date'>;

/** Queues a copy of `run` for writing, in place of an earlier version of it. */
function enqueueRun(state: StopwatchState, run: Run): void {
  const otherRuns = state.unsavedRuns.filter(({ id }) => id !== run.id);
  state.unsavedRuns = [...otherRuns, { ...run }];
}

/** Each reducer ignores an action that does not apply to the current state. */
export const stopwatchSlice = createSlice({
  name: 'stopwatch',
  initialState: INITIAL_STOPWATCH_STATE,
  reducers: {
    restoreStopwatch(_state, action: PayloadAction<{ stored: StopwatchState; now: ClockReading }>) {
      const { stored, now } = action.payload;
      const checkpoint = stored.checkpoint && advanceAfterRelaunch(stored.checkpoint, now);
      return { ...stored, checkpoint };
    },
    enterBackground(state, { payload: now }: PayloadAction<ClockReading>) {
      state.checkpoint &&= advanceInForeground(state.checkpoint, now);
    },
    enterForeground(state, { payload: now }: PayloadAction<ClockReading>) {
      state.checkpoint &&= advanceAfterBackground(state.checkpoint, now);
    },

    startRun: {
      prepare: (now: ClockReading, id: string) => ({
        payload: { now, id, date: formatIsoDate(now.wallMs) },
      }),
      reducer(state, action: PayloadAction<{ now: ClockReading; id: string; date: string }>) {
        if (state.checkpoint) return;
        const { now, ...identity } = action.payload;
        state.run = {
          ...identity,
          ...state.nextRunNames,
          startedAt: Math.round(now.wallMs),
          lapsMs: [],
          totalMs: 0,
          sheetId: state.targetSheetId,
        };
        state.checkpoint = { ...now, elapsedMs: 0 };
        state.savedLocation = null;
      },
    },
    addLap(state, { payload: now }: PayloadAction<ClockReading>) {
      if (!state.run || !state.checkpoint) return;
      state.checkpoint = advanceInForeground(state.checkpoint, now);
      const lapMs =
        Math.round(state.checkpoint.elapsedMs) - sumDurations(original(state.run.lapsMs));
      if (lapMs > 0) state.run.lapsMs.push(lapMs);
    },
    stopRun(state, { payload: now }: PayloadAction<ClockReading>) {
      if (!state.run || !state.checkpoint) return;
      state.run.totalMs = Math.round(getElapsedMs(state.checkpoint, now.monotonicMs));
      state.checkpoint = null;
      enqueueRun(state, state.run);
    },
    resumeRun(state, { payload: now }: PayloadAction<ClockReading>) {
      if (!state.run || state.checkpoint) return;
      state.checkpoint = { ...now, elapsedMs: state.run.totalMs };
    },
    resetStopwatch(state) {
      if (state.checkpoint) return;
      state.run = null;
      state.savedLocation = null;
    },

    /** Names the running run and the next one. A resumed run does not change the next one's names. */
    changeRunNames(state, { payload: names }: PayloadAction<Partial<RunNames>>) {
      const runningRun = state.checkpoint && state.run;
      if (runningRun) Object.assign(runningRun, names);
      const isResumed = runningRun !== null && runningRun.totalMs > 0;
      if (!isResumed) Object.assign(state.nextRunNames, names);
    },
    editStoppedRun(state, { payload: details }: PayloadAction<RunDetails>) {
      if (!state.run || state.checkpoint) return;
      Object.assign(state.run, details);
      enqueueRun(state, state.run);
    },
    /** Applies to every run that is still to be written: the next, the running and the unsaved. */
    setTargetSheet(state, { payload: sheetId }: PayloadAction<string | null>) {
      state.targetSheetId = sheetId;
      for (const run of state.unsavedRuns) run.sheetId = sheetId;
      if (state.run && state.checkpoint) state.run.sheetId = sheetId;
    },

    /** `run` is compared by identity, so a version queued during the write stays queued. */
    markRunSaved(state, action: PayloadAction<{ run: Run; location: ResultLocation }>) {
      const { run, location } = action.payload;
      state.unsavedRuns = original(state).unsavedRuns.filter((queuedRun) => queuedRun !== run);
      state.saveErrorMessage = null;
      state.hasEditConflict = false;
      if (state.run?.id !== run.id) return;
      state.run.sheetId = location.sheetId;
      state.savedLocation = location;
    },
    markSaveFailed(
      state,
      { payload }: PayloadAction<{ message: string; isEditConflict: boolean }>,
    ) {
      state.saveErrorMessage = payload.message;
      state.hasEditConflict = payload.isEditConflict;
    },
  },
  selectors: {
    selectIsStopwatchRunning: (state) => state.checkpoint !== null,
    selectIsStopwatchStopped: (state) => state.run !== null && state.checkpoint === null,
    /** The names that the main fields show: those of the running run, else of the next one. */
    selectRunNames: (state): RunNames => (state.checkpoint && state.run) ?? state.nextRunNames,
    selectTargetSheetId: (state) =>
      state.checkpoint && state.run ? state.run.sheetId : state.targetSheetId,
  },
});

export const {
  addLap,
  changeRunNames,
  editStoppedRun,
  enterBackground,
  enterForeground,
  markRunSaved,
  markSaveFailed,
  resetStopwatch,
  restoreStopwatch,
  resumeRun,
  setTargetSheet,
  startRun,
  stopRun,
} = stopwatchSlice.actions;
export const {
  selectIsStopwatchRunning,
  selectIsStopwatchStopped,
  selectRunNames,
  selectTargetSheetId,
} = stopwatchSlice.selectors;

import { isAnyOf } from '@reduxjs/toolkit';

import { INITIAL_STOPWATCH_STATE, parseStopwatchState } from '@/domain/stopwatch/stopwatchState';

import { addAppListener } from '../addAppListener';
import { showErrorToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { prefillEvent } from './prefillEvent';
import { readClocks } from './readClocks';
import { saveUnsavedRuns } from './saveUnsavedRuns';
import {
  editStoppedRun,
  enterBackground,
  enterForeground,
  restoreStopwatch,
  setTargetSheet,
  stopRun,
} from './stopwatchSlice';

/** The state is stored outside the database, so a run survives a database that cannot be written. */
export const STOPWATCH_STORAGE_KEY = 'stopwatch';

function persistStopwatch(): AppThunk {
  return async (dispatch, getState, { services: { keyValueStorage } }) => {
    const { stopwatch } = getState();
    try {
      if (stopwatch === INITIAL_STOPWATCH_STATE) {
        await keyValueStorage.removeItem(STOPWATCH_STORAGE_KEY);
      } else {
        await keyValueStorage.setItem(STOPWATCH_STORAGE_KEY, JSON.stringify(stopwatch));
      }
    } catch (error) {
      dispatch(
        showErrorToast(
          error,
          'Your phone may be full. Keep Splitframe open until the run is saved.',
        ),
      );
    }
  };
}

/** Restores the stopwatch, then keeps it stored, correct across sleep, and its runs saved. */
export function initializeStopwatch(): AppThunk {
  return async (dispatch, _getState, { services: { appLifecycle, clock, keyValueStorage } }) => {
    const stored = parseStopwatchState(await keyValueStorage.getItem(STOPWATCH_STORAGE_KEY));
    dispatch(restoreStopwatch({ stored, now: readClocks(clock) }));

    appLifecycle.subscribe((isInForeground) => {
      const now = readClocks(clock);
      dispatch(isInForeground ? enterForeground(now) : enterBackground(now));
    });
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) => state.stopwatch !== previousState.stopwatch,
        effect: () => dispatch(persistStopwatch()),
      }),
    );
    dispatch(
      addAppListener({
        matcher: isAnyOf(stopRun, editStoppedRun, setTargetSheet),
        effect: () => dispatch(saveUnsavedRuns()),
      }),
    );
    dispatch(
      addAppListener({
        actionCreator: setTargetSheet,
        effect: ({ payload: sheetId }) => dispatch(prefillEvent(sheetId)),
      }),
    );
    void dispatch(saveUnsavedRuns());
  };
}

import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';

import { activitySlice } from './activitySlice';
import { backupSlice } from './backup/backupSlice';
import { databaseApi } from './databaseApi';
import { entitlementSlice } from './entitlement/entitlementSlice';
import { settingsSlice } from './settings/settingsSlice';
import { stopwatchSlice } from './stopwatch/stopwatchSlice';
import { toastSlice } from './toastSlice';

const combinedReducer = combineSlices(
  activitySlice,
  backupSlice,
  databaseApi,
  entitlementSlice,
  settingsSlice,
  stopwatchSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Returns every slice to its initial state. */
export const resetAppState = createAction('app/resetState');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(resetAppState.match(action) ? undefined : state, action);
}

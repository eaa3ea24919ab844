import { isFulfilled, type UnknownAction } from '@reduxjs/toolkit';

import { getBackupQueue } from './BackupQueue';
import { selectIsInForeground } from './backupSlice';
import { selectDownloadPauseReason, selectUploadPauseReason } from './pauseReasons';
import { refreshDeviceConditions } from './refreshDeviceConditions';
import { addAppListener } from '../addAppListener';
import { databaseApi, isMutationAction } from '../databaseApi';
import type { AppThunk, RootState } from '../types';
import { videosApi } from '../videos/videosApi';

const CONDITION_SELECTORS = [
  selectUploadPauseReason,
  selectDownloadPauseReason,
  selectIsInForeground,
];

function isDatabaseWrite(action: UnknownAction): boolean {
  if (databaseApi.util.invalidateTags.match(action)) return true;
  return isFulfilled(action) && isMutationAction(action);
}

function canAddWork(action: UnknownAction, state: RootState): boolean {
  if (videosApi.endpoints.deleteVideo.matchFulfilled(action)) return true;
  return state.settings.isBackupEnabled && isDatabaseWrite(action);
}

/** Runs the queue now and whenever its work or its conditions change. */
export function initializeBackup(): AppThunk {
  return async (dispatch, _getState, { services: { appLifecycle, network } }) => {
    const queue = dispatch(getBackupQueue());
    dispatch(addAppListener({ predicate: canAddWork, effect: () => queue.requestRun() }));
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          CONDITION_SELECTORS.some((select) => select(state) !== select(previousState)),
        effect: () => queue.requestImmediateRun(),
      }),
    );
    network.subscribe(() => dispatch(refreshDeviceConditions()));
    appLifecycle.subscribe(() => dispatch(refreshDeviceConditions()));
    queue.requestRun();
  };
}

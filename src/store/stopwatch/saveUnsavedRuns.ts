import { saveStopwatchRun } from '@/database/results/saveStopwatchRun';
import { findUserMessage } from '@/domain/errors';
import { EditConflictError } from '@/domain/results/EditConflictError';
import type { ConflictResolution } from '@/domain/results/types';
import type { Run } from '@/domain/stopwatch/stopwatchState';

import { databaseApi } from '../databaseApi';
import type { AppThunk } from '../types';
import { markRunSaved, markSaveFailed } from './stopwatchSlice';

/**
 * Writes the queued runs in order. The first failure leaves that run and the later ones queued.
 * `firstResolution` resolves the edit conflicts of the first run only.
 */
export function saveUnsavedRuns(firstResolution?: ConflictResolution): AppThunk {
  return async (dispatch, getState, { database, services: { clock, crypto } }) => {
    const findNextRun = (): Run | undefined => getState().stopwatch.unsavedRuns.at(0);
    const firstRun = findNextRun();

    async function saveRun(run: Run): Promise<void> {
      const context = {
        nowMs: clock.getWallTimeMs(),
        newSheetId: crypto.createUuid(),
        resolution: run === firstRun ? firstResolution : undefined,
      };
      const location = await database.write((session) => saveStopwatchRun(session, run, context));
      // The tags name no sheet, because a row that moves changes two.
      dispatch(databaseApi.util.invalidateTags(['SheetList', 'Sheet', 'Cells']));
      dispatch(markRunSaved({ run, location }));
    }

    try {
      for (let run = findNextRun(); run; run = findNextRun()) await saveRun(run);
    } catch (error) {
      const message = findUserMessage(error) ?? 'Check your free storage and try again.';
      dispatch(markSaveFailed({ message, isEditConflict: error instanceof EditConflictError }));
    }
  };
}

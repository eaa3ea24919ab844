import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';

import { SavedRunCard } from './SavedRunCard';
import { UnsavedRunsCard } from './UnsavedRunsCard';

/** Shows whether the stopped run, and any earlier one, has reached a sheet. */
export function RunSaveStatus(): ReactNode {
  const { run, checkpoint, savedLocation, unsavedRuns, saveErrorMessage, hasEditConflict } =
    useAppSelector((state) => state.stopwatch);
  if (saveErrorMessage !== null && unsavedRuns.length > 0) {
    return (
      <UnsavedRunsCard
        runs={unsavedRuns}
        errorMessage={saveErrorMessage}
        hasEditConflict={hasEditConflict}
      />
    );
  }
  return run && !checkpoint && savedLocation && <SavedRunCard run={run} location={savedLocation} />;
}

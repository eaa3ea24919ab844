import { listUnfinishedSoloSessions } from '@/database/soloSessionRepository';

import type { AppThunk } from '../types';
import { enqueueSoloSessionUpdate } from './soloApi';

/** Cancels each session that was still running when the app's process ended. */
export function initializeSolo(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    for (const soloSession of await database.read(listUnfinishedSoloSessions)) {
      const cancelReason = soloSession.cancelReason ?? 'appClosed';
      dispatch(enqueueSoloSessionUpdate(soloSession.id, { state: 'cancelled', cancelReason }));
    }
  };
}

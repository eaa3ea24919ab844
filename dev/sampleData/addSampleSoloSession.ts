import { insertSoloSession } from '@/database/soloSessionRepository';
import type { AppThunk } from '@/store/types';

/** Adds a completed session of two clips and resolves to its ID. */
export function addSampleSoloSession(createdAt: number): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services: { crypto }, database }) => {
    const soloSessionId = crypto.createUuid();
    await database.write((session) =>
      insertSoloSession(session, {
        id: soloSessionId,
        createdAt,
        clipCount: 2,
        clipLengthSec: 6,
        restSec: 120,
        state: 'done',
        completedClips: 2,
        cancelReason: null,
        pendingVideoId: null,
      }),
    );
    return soloSessionId;
  };
}

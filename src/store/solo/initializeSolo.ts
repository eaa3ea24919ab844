import type { Session } from '@/database/Database';
import {
  addSoloClip,
  listUnsettledSoloSessions,
  updateSoloSession,
} from '@/database/soloSessionRepository';
import { findVideo } from '@/database/videoRepository';
import type { SoloSession } from '@/domain/solo/types';

import { showErrorToast } from '../toastSlice';
import type { AppThunk } from '../types';

async function settleSoloSession(
  session: Session,
  { id, cancelReason, pendingVideoId }: SoloSession,
): Promise<void> {
  if (pendingVideoId && (await findVideo(session, pendingVideoId))) {
    await addSoloClip(session, id, pendingVideoId);
  }
  await updateSoloSession(session, id, {
    state: 'cancelled',
    cancelReason: cancelReason ?? 'appClosed',
    pendingVideoId: null,
  });
}

/** Cancels each session that a crash interrupted, and links its clip if the library adopted it. */
export function initializeSolo(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    for (const soloSession of await database.read(listUnsettledSoloSessions)) {
      await database
        .write((session) => settleSoloSession(session, soloSession))
        .catch((error: unknown) =>
          dispatch(showErrorToast(error, 'Your last solo session could not be updated.')),
        );
    }
  };
}

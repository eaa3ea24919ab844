import {
  findSoloSession,
  insertSoloSession,
  updateSoloSession,
} from '@/database/soloSessionRepository';
import type { SoloPlan, SoloSession, SoloSessionChanges } from '@/domain/solo/types';

import { createQueryFn, databaseApi, type EndpointContext } from '../databaseApi';
import type { AppThunk } from '../types';

type SoloSessionUpdate = { sessionId: string; changes: SoloSessionChanges };

async function createSoloSession(
  { clipCount, clipLengthSec, restSec }: SoloPlan,
  { services, database }: EndpointContext,
): Promise<SoloSession> {
  const soloSession: SoloSession = {
    id: services.crypto.createUuid(),
    createdAt: services.clock.getWallTimeMs(),
    clipCount,
    clipLengthSec,
    restSec,
    state: 'configured',
    completedClips: 0,
    cancelReason: null,
    pendingVideoId: null,
  };
  await database.write((session) => insertSoloSession(session, soloSession));
  return soloSession;
}

export const soloApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSoloSession: build.query({
      queryFn: createQueryFn((sessionId: string, { database }) =>
        database.read((session) => findSoloSession(session, sessionId)),
      ),
      providesTags: (_session, _error, sessionId) => [{ type: 'SoloSession', id: sessionId }],
    }),
    createSoloSession: build.mutation({ queryFn: createQueryFn(createSoloSession) }),
    updateSoloSession: build.mutation({
      queryFn: createQueryFn(({ sessionId, changes }: SoloSessionUpdate, { database }) =>
        database.write((session) => updateSoloSession(session, sessionId, changes)),
      ),
      invalidatesTags: (_result, _error, { sessionId }) => [{ type: 'SoloSession', id: sessionId }],
    }),
  }),
});

/** Returns without waiting for the write, so that a busy database cannot delay the schedule. */
export function enqueueSoloSessionUpdate(
  sessionId: string,
  changes: SoloSessionChanges,
): AppThunk<void> {
  return (dispatch) => {
    const { initiate } = soloApi.endpoints.updateSoloSession;
    void dispatch(initiate({ sessionId, changes }, { track: false }));
  };
}

export const { useGetSoloSessionQuery, useCreateSoloSessionMutation } = soloApi;

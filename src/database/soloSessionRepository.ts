import { eq, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import type { SoloSession, SoloSessionChanges } from '@/domain/solo/types';

import type { Session } from './Database';
import { soloSessions } from './schema/soloSessions';
import { videos } from './schema/videos';

export async function insertSoloSession(session: Session, soloSession: SoloSession): Promise<void> {
  await session.insert(soloSessions).values(soloSession);
}

export async function findSoloSession(
  session: Session,
  soloSessionId: string,
): Promise<SoloSession | null> {
  const [row] = await session.select().from(soloSessions).where(eq(soloSessions.id, soloSessionId));
  return row ?? null;
}

/** Lists the sessions that have not ended, or that ended with an unsaved clip. */
export async function listUnsettledSoloSessions(session: Session): Promise<SoloSession[]> {
  return session
    .select()
    .from(soloSessions)
    .where(
      or(
        notInArray(soloSessions.state, ['done', 'cancelled']),
        isNotNull(soloSessions.pendingVideoId),
      ),
    );
}

export async function updateSoloSession(
  session: Session,
  soloSessionId: string,
  changes: SoloSessionChanges,
): Promise<void> {
  await session.update(soloSessions).set(changes).where(eq(soloSessions.id, soloSessionId));
}

/** Makes an existing video the session's next completed clip. */
export async function addSoloClip(
  session: Session,
  soloSessionId: string,
  videoId: string,
): Promise<void> {
  await session.update(videos).set({ soloSessionId }).where(eq(videos.id, videoId));
  await session
    .update(soloSessions)
    .set({ completedClips: sql`${soloSessions.completedClips} + 1`, pendingVideoId: null })
    .where(eq(soloSessions.id, soloSessionId));
}

import { eq, notInArray, sql } from 'drizzle-orm';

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

export async function listUnfinishedSoloSessions(session: Session): Promise<SoloSession[]> {
  return session
    .select()
    .from(soloSessions)
    .where(notInArray(soloSessions.state, ['done', 'cancelled']));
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

/** Adds an adopted video to the session that was recording it, if there is one. */
export async function linkAdoptedSoloClip(session: Session, videoId: string): Promise<void> {
  const [soloSession] = await session
    .select({ id: soloSessions.id })
    .from(soloSessions)
    .where(eq(soloSessions.pendingVideoId, videoId));
  if (soloSession) await addSoloClip(session, soloSession.id, videoId);
}

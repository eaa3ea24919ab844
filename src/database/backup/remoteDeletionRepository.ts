import { inArray } from 'drizzle-orm';

import type { Session } from '../Database';
import { remoteDeletions } from '../schema/backup';

export async function enqueueRemoteDeletion(session: Session, videoId: string): Promise<void> {
  await session.insert(remoteDeletions).values({ videoId }).onConflictDoNothing();
}

export async function listRemoteDeletions(session: Session): Promise<string[]> {
  const rows = await session.select().from(remoteDeletions);
  return rows.map(({ videoId }) => videoId);
}

export async function removeRemoteDeletions(session: Session, videoIds: string[]): Promise<void> {
  await session.delete(remoteDeletions).where(inArray(remoteDeletions.videoId, videoIds));
}

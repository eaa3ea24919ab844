import type { Session } from './Database';
import { remoteDeletions } from './schema/backup';

export async function enqueueRemoteDeletion(session: Session, videoId: string): Promise<void> {
  await session.insert(remoteDeletions).values({ videoId }).onConflictDoNothing();
}

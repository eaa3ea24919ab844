import { eq } from 'drizzle-orm';

import type { Session } from './Database';
import { fileDeletions } from './schema/videos';

export async function enqueueFileDeletions(session: Session, paths: string[]): Promise<void> {
  await session
    .insert(fileDeletions)
    .values(paths.map((path) => ({ path })))
    .onConflictDoNothing();
}

export async function listFileDeletions(session: Session): Promise<string[]> {
  const rows = await session.select().from(fileDeletions);
  return rows.map(({ path }) => path);
}

export async function removeFileDeletion(session: Session, path: string): Promise<void> {
  await session.delete(fileDeletions).where(eq(fileDeletions.path, path));
}

import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Download, RemoteBackup } from '@/domain/backup/types';

import type { Session } from '../Database';
import { downloads } from '../schema/backup';

const INSERTION_ORDER = sql`rowid`;

/** The downloads run in the order of `backups`. */
export async function replaceDownloads(session: Session, backups: RemoteBackup[]): Promise<void> {
  await session.delete(downloads);
  for (const backup of backups) await session.insert(downloads).values(backup);
}

export async function listDownloads(session: Session): Promise<Download[]> {
  return session.select().from(downloads).orderBy(INSERTION_ORDER);
}

export async function findNextDownload(session: Session): Promise<Download | null> {
  const [download] = await session
    .select()
    .from(downloads)
    .where(and(eq(downloads.isDone, false), isNull(downloads.failureReason)))
    .orderBy(INSERTION_ORDER)
    .limit(1);
  return download ?? null;
}

export async function hasDownload(session: Session, videoId: string): Promise<boolean> {
  return (await session.$count(downloads, eq(downloads.videoId, videoId))) > 0;
}

export async function removeDownload(session: Session, videoId: string): Promise<void> {
  await session.delete(downloads).where(eq(downloads.videoId, videoId));
}

export async function updateDownload(
  session: Session,
  videoId: string,
  changes: Partial<Pick<Download, 'isDone' | 'failureReason'>>,
): Promise<void> {
  await session.update(downloads).set(changes).where(eq(downloads.videoId, videoId));
}

export async function requeueFailedDownloads(session: Session): Promise<void> {
  await session.update(downloads).set({ failureReason: null });
}

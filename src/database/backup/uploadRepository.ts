import { and, desc, eq, inArray, isNull, ne, notInArray, or, sql } from 'drizzle-orm';

import type { FailureReason } from '@/domain/backup/transfer';
import type { BackupSummary } from '@/domain/backup/types';
import type { BackupState, Video } from '@/domain/video/types';

import type { Session } from '../Database';
import { uploads } from '../schema/backup';
import { videos } from '../schema/videos';
import { findVideo } from '../videoRepository';

export type Upload = { video: Video; sentRevision: number | null };

type StateChange = { from: BackupState[]; to: BackupState; videoId?: string };

/** Changes the state of one video, or of all without `videoId`. Resolves to the number changed. */
export async function changeBackupState(
  session: Session,
  { from, to, videoId }: StateChange,
): Promise<number> {
  const changedRows = await session
    .update(videos)
    .set({ backupState: to })
    .where(and(inArray(videos.backupState, from), videoId ? eq(videos.id, videoId) : undefined))
    .returning({ id: videos.id });
  return changedRows.length;
}

/** Queues again each "done" video that is not in `storedVideoIds`. */
export async function requeueUnstoredVideos(
  session: Session,
  storedVideoIds: string[],
): Promise<void> {
  await session
    .update(videos)
    .set({ backupState: 'pending', remoteKey: null })
    .where(and(eq(videos.backupState, 'done'), notInArray(videos.id, storedVideoIds)));
}

/** Marks the metadata of every "done" video as unsent. */
export async function requeueStoredMetadata(session: Session): Promise<void> {
  const storedVideoIds = session
    .select({ id: videos.id })
    .from(videos)
    .where(eq(videos.backupState, 'done'));
  await session
    .update(uploads)
    .set({ sentRevision: 0 })
    .where(inArray(uploads.videoId, storedVideoIds));
}

/** The order is: metadata changes of stored clips, started uploads, then the newest clip. */
export async function findNextUpload(session: Session): Promise<Upload | null> {
  const isStored = eq(videos.backupState, 'done');
  const [upload] = await session
    .select({ video: videos, sentRevision: uploads.sentRevision })
    .from(videos)
    .leftJoin(uploads, eq(uploads.videoId, videos.id))
    .where(
      or(
        eq(videos.backupState, 'pending'),
        and(isStored, ne(uploads.sentRevision, videos.metadataRevision)),
      ),
    )
    .orderBy(desc(isStored), isNull(uploads.videoId), desc(videos.createdAt))
    .limit(1);
  return upload ?? null;
}

/** Returns false if this database records no upload of the video's metadata. */
export async function hasEditsSinceUpload(session: Session, video: Video): Promise<boolean> {
  const [upload] = await session.select().from(uploads).where(eq(uploads.videoId, video.id));
  const sentRevision = upload?.sentRevision ?? 0;
  return sentRevision > 0 && sentRevision < video.metadataRevision;
}

/** Does nothing if the video was deleted during its upload. */
async function saveUploadDetails(
  session: Session,
  details: typeof uploads.$inferInsert,
): Promise<void> {
  if (!(await findVideo(session, details.videoId))) return;
  await session
    .insert(uploads)
    .values(details)
    .onConflictDoUpdate({ target: uploads.videoId, set: details });
}

export function markMetadataSent(session: Session, video: Video): Promise<void> {
  return saveUploadDetails(session, { videoId: video.id, sentRevision: video.metadataRevision });
}

export async function markClipStored(
  session: Session,
  videoId: string,
  remoteKey: string,
): Promise<void> {
  await session
    .update(videos)
    .set({ backupState: 'done', remoteKey })
    .where(eq(videos.id, videoId));
}

export async function markUploadFailed(
  session: Session,
  videoId: string,
  failureReason: FailureReason,
): Promise<void> {
  await session.update(videos).set({ backupState: 'failed' }).where(eq(videos.id, videoId));
  await saveUploadDetails(session, { videoId, failureReason });
}

export async function getBackupSummary(session: Session): Promise<BackupSummary> {
  async function countVideos(states: BackupState[]): Promise<number> {
    return session.$count(videos, inArray(videos.backupState, states));
  }

  const failures = await session
    .select({ videoId: videos.id, reason: sql<FailureReason>`${uploads.failureReason}` })
    .from(videos)
    .innerJoin(uploads, eq(uploads.videoId, videos.id))
    .where(eq(videos.backupState, 'failed'));
  return {
    storedCount: await countVideos(['done']),
    waitingCount: await countVideos(['none', 'pending', 'uploading']),
    failures,
  };
}

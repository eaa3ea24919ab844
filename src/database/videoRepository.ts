import { count, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';

import { UserFacingError } from '@/domain/errors';
import { calculateElapsedMs } from '@/domain/timing/results';
import type { MarkerKind } from '@/domain/timing/types';
import type { FrameTable, Video, VideoChanges, VideoSummary } from '@/domain/video/types';

import type { Session } from './Database';
import { markers } from './schema/markers';
import { frameTables, videos } from './schema/videos';

function selectFirstMarkerTime(kind: MarkerKind): SQL<number | null> {
  return sql`min(${markers.timeMs}) filter (where ${markers.kind} = ${kind})`;
}

/** Lists every video, newest first. */
export async function listVideoSummaries(session: Session): Promise<VideoSummary[]> {
  const rows = await session
    .select({
      ...getTableColumns(videos),
      markerCount: count(markers.kind),
      markerLabels: sql<string>`coalesce(group_concat(distinct ${markers.label}), '')`,
      startTimeMs: selectFirstMarkerTime('start'),
      finishTimeMs: selectFirstMarkerTime('finish'),
    })
    .from(videos)
    .leftJoin(markers, eq(markers.videoId, videos.id))
    .groupBy(videos.id)
    .orderBy(desc(videos.createdAt), desc(sql`${videos}.rowid`));

  return rows.map(({ startTimeMs, finishTimeMs, ...video }) => ({
    ...video,
    hasStart: startTimeMs !== null,
    winningTimeMs:
      startTimeMs === null || finishTimeMs === null
        ? null
        : calculateElapsedMs(finishTimeMs, startTimeMs, video.slowMotionFactor),
  }));
}

export async function listClipPaths(session: Session): Promise<string[]> {
  const rows = await session.select({ localUri: videos.localUri }).from(videos);
  return rows.map(({ localUri }) => localUri);
}

export async function listVideosWithoutThumbnail(session: Session): Promise<Video[]> {
  return session
    .select()
    .from(videos)
    .where(isNull(videos.thumbnailPath))
    .orderBy(desc(videos.createdAt));
}

export async function findVideo(session: Session, videoId: string): Promise<Video | null> {
  const [video] = await session.select().from(videos).where(eq(videos.id, videoId));
  return video ?? null;
}

function createMissingVideoError(videoId: string): UserFacingError {
  return new UserFacingError(`videoId ${videoId} does not exist`, 'This video has been deleted.');
}

/** As findVideo, but throws a UserFacingError if the video does not exist. */
export async function getVideo(session: Session, videoId: string): Promise<Video> {
  const video = await findVideo(session, videoId);
  if (!video) throw createMissingVideoError(videoId);
  return video;
}

/** Throws a UserFacingError if the video does not exist. */
export async function getFrameTable(session: Session, videoId: string): Promise<FrameTable> {
  const [row] = await session.select().from(frameTables).where(eq(frameTables.videoId, videoId));
  if (!row) throw createMissingVideoError(videoId);
  // Immer skips a frozen value, where it would otherwise visit every timestamp to freeze it.
  return Object.freeze(row.timestampsMs);
}

export async function insertVideo(
  session: Session,
  video: Video,
  timestampsMs: FrameTable,
): Promise<void> {
  await session.insert(videos).values(video);
  await session.insert(frameTables).values({ videoId: video.id, timestampsMs });
}

/** Applies `changes` and increments metadataRevision. */
export async function updateVideo(
  session: Session,
  videoId: string,
  changes: VideoChanges,
): Promise<void> {
  await session
    .update(videos)
    .set({ ...changes, metadataRevision: sql`${videos.metadataRevision} + 1` })
    .where(eq(videos.id, videoId));
}

export function incrementMetadataRevision(session: Session, videoId: string): Promise<void> {
  return updateVideo(session, videoId, {});
}

/** Resolves to false if the video does not exist. */
export async function setThumbnailPath(
  session: Session,
  videoId: string,
  thumbnailPath: string,
): Promise<boolean> {
  const updatedRows = await session
    .update(videos)
    .set({ thumbnailPath })
    .where(eq(videos.id, videoId))
    .returning({ id: videos.id });
  return updatedRows.length > 0;
}

/** The deletion cascades to the frame table and the markers. */
export async function deleteVideoRow(session: Session, videoId: string): Promise<void> {
  await session.delete(videos).where(eq(videos.id, videoId));
}

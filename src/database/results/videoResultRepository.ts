import { eq } from 'drizzle-orm';

import { formatIsoDate } from '@/domain/format/formatDate';
import { getEffectiveLapOwnerId, type VideoResultSource } from '@/domain/results/videoResults';
import type { Video } from '@/domain/video/types';

import type { Session } from '../Database';
import { listMarkers } from '../markerRepository';
import { videoResultDetails } from '../schema/results';

export async function readResultSource(session: Session, video: Video): Promise<VideoResultSource> {
  const [details] = await session
    .select()
    .from(videoResultDetails)
    .where(eq(videoResultDetails.videoId, video.id));
  return {
    date: details?.date ?? formatIsoDate(video.createdAt),
    event: details?.event ?? null,
    lapOwnerId: details?.lapOwnerId ?? null,
    markers: await listMarkers(session, video.id),
    slowMotionFactor: video.slowMotionFactor,
  };
}

/** Stores the clip's local date in the current time zone, which its rows will have in any other. */
export async function insertResultDate(session: Session, video: Video): Promise<void> {
  await session
    .insert(videoResultDetails)
    .values({ videoId: video.id, date: formatIsoDate(video.createdAt) });
}

export async function upsertResultDetails(
  session: Session,
  videoId: string,
  source: VideoResultSource,
): Promise<void> {
  const { date, event } = source;
  const details = { date, event, lapOwnerId: getEffectiveLapOwnerId(source) };
  await session
    .insert(videoResultDetails)
    .values({ ...details, videoId })
    .onConflictDoUpdate({ target: videoResultDetails.videoId, set: details });
}

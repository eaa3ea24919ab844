import { eq } from 'drizzle-orm';

import type { RemoteBackup } from '@/domain/backup/types';

import { markClipStored, markMetadataSent } from './uploadRepository';
import type { Session } from '../Database';
import { insertMarkers } from '../markerRepository';
import { markers } from '../schema/markers';
import { getVideo, updateVideo } from '../videoRepository';

/** Replaces an existing video's metadata with that of its backup, and marks it as backed up. */
export async function applyRemoteBackup(
  session: Session,
  { videoId, metadata }: RemoteBackup,
): Promise<void> {
  if (metadata) {
    const { title, slowMotionFactor, guideLine } = metadata;
    const markerRows = metadata.markers.map((marker) => ({ ...marker, videoId }));
    await updateVideo(session, videoId, { title, slowMotionFactor, guideLine });
    await session.delete(markers).where(eq(markers.videoId, videoId));
    await insertMarkers(session, markerRows);
  }
  await markClipStored(session, videoId, videoId);
  await markMetadataSent(session, await getVideo(session, videoId));
}

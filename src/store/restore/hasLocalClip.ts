import { findVideo } from '@/database/videoRepository';
import type { RemoteBackup } from '@/domain/backup/types';

import type { StoreContext } from '../types';

/** A row is not sufficient: the phone's own backup restores the database without the clips. */
export async function hasLocalClip(
  { database, services }: StoreContext,
  { videoId, sizeBytes }: RemoteBackup,
): Promise<boolean> {
  const video = await database.read((session) => findVideo(session, videoId));
  return video !== null && (await services.files.getSizeBytes(video.localUri)) === sizeBytes;
}

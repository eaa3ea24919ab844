import { setThumbnailPath } from '@/database/videoRepository';
import { getThumbnailFilePath } from '@/domain/video/clipPaths';
import type { Video } from '@/domain/video/types';

import type { StoreContext } from '../types';

/** Stores the clip's middle frame. Resolves to false on failure, and the next launch retries. */
export async function saveThumbnail(
  video: Pick<Video, 'id' | 'localUri' | 'durationMs'>,
  { services: { files, thumbnails }, database }: StoreContext,
): Promise<boolean> {
  const path = getThumbnailFilePath(video.id);
  try {
    const videoUri = files.getUri(video.localUri);
    await files.moveFromUri(await thumbnails.createThumbnail(videoUri, video.durationMs / 2), path);
    const videoExists = await database.write((session) =>
      setThumbnailPath(session, video.id, path),
    );
    if (!videoExists) await files.deleteFile(path);
    return videoExists;
  } catch {
    return false;
  }
}

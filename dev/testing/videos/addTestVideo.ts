import { eq } from 'drizzle-orm';

import { videos } from '@/database/schema/videos';
import { getVideo } from '@/database/videoRepository';
import { getClipFilePath } from '@/domain/video/clipPaths';
import type { Video } from '@/domain/video/types';
import { saveClip } from '@/store/videos/saveClip';
import { saveThumbnail } from '@/store/videos/saveThumbnail';

import { getClipPath } from './getClipPath';
import type { TestApp } from '../startTestApp';

/** Stores a test clip with its frame table and thumbnail. `overrides` replace fields of the row. */
export async function addTestVideo(
  { services, store, database }: TestApp,
  clipName = 'race/sprint-100m-50fps.mp4',
  overrides: Partial<Video> = {},
): Promise<Video> {
  const videoId = overrides.id ?? services.crypto.createUuid();
  const path = getClipFilePath(videoId, clipName.endsWith('.mov') ? 'mov' : 'mp4');
  await services.files.copyFromUri(getClipPath(clipName), path);
  const savedVideo = await store.dispatch(
    saveClip({
      videoId,
      path,
      writeRelatedRows: async (session, video) =>
        session
          .update(videos)
          .set({ ...video, ...overrides })
          .where(eq(videos.id, videoId)),
    }),
  );
  // saveClip does not wait for its thumbnail.
  await store.dispatch(saveThumbnail(savedVideo));
  return database.read((session) => getVideo(session, videoId));
}

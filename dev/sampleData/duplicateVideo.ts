import { insertMarkers, listMarkers } from '@/database/markerRepository';
import { getFrameTable, getVideo, insertVideo } from '@/database/videoRepository';
import { MS_PER_HOUR } from '@/domain/timeUnits';
import { getClipFilePath, getThumbnailFilePath } from '@/domain/video/clipPaths';
import type { Video } from '@/domain/video/types';
import type { FileStorage } from '@/services/FileStorage';
import type { AppThunk } from '@/store/types';
import { videosApi } from '@/store/videos/videosApi';

const COPY_INTERVAL_MS = 4 * MS_PER_HOUR;

async function copyFile(files: FileStorage, sourcePath: string, paths: string[]): Promise<void> {
  const bytes = await files.readRange(sourcePath, 0, (await files.getSizeBytes(sourcePath)) ?? 0);
  for (const path of paths) await files.appendBytes(path, bytes);
}

/** Adds `copyCount` older copies of a video, six a day, each with its own files and markers. */
export function duplicateVideo(videoId: string, copyCount: number): AppThunk {
  return async (dispatch, _getState, { services: { crypto, files }, database }) => {
    const source = await database.read((session) => getVideo(session, videoId));
    const copyIds = Array.from({ length: copyCount }, () => crypto.createUuid());
    const copies = copyIds.map((id, index): Video => ({
      ...source,
      id,
      title: `${source.title} ${index + 2}`,
      localUri: getClipFilePath(id, 'mp4'),
      thumbnailPath: source.thumbnailPath && getThumbnailFilePath(id),
      createdAt: source.createdAt - (index + 1) * COPY_INTERVAL_MS,
    }));

    const clipPaths = copies.map(({ localUri }) => localUri);
    await copyFile(files, source.localUri, clipPaths);
    if (source.thumbnailPath) {
      await copyFile(files, source.thumbnailPath, copyIds.map(getThumbnailFilePath));
    }
    await database.write(async (session) => {
      const frameTable = await getFrameTable(session, videoId);
      for (const copy of copies) await insertVideo(session, copy, frameTable);
      const markerCopies = (await listMarkers(session, videoId)).flatMap((marker) =>
        copyIds.map((copyId) => ({ ...marker, id: crypto.createUuid(), videoId: copyId })),
      );
      await insertMarkers(session, markerCopies);
    });
    dispatch(videosApi.util.invalidateTags(['VideoList']));
  };
}

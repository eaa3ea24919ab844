import type { Session } from '@/database/Database';
import { insertVideo } from '@/database/videoRepository';
import { calculateSlowMotionFactor } from '@/domain/video/frameRate';
import type { Video } from '@/domain/video/types';
import { createDefaultTitle } from '@/domain/video/videoTitles';

import type { AppThunk } from '../types';
import { type ClipFile, readClipFile } from './readClipFile';
import { saveThumbnail } from './saveThumbnail';
import { getVideoTags, videosApi } from './videosApi';

export type SaveClipOptions = {
  videoId: string;
  /** The file's final path, from getClipFilePath. */
  path: string;
  title?: string;
  /** Defaults to the current time. */
  createdAt?: number;
  soloSessionId?: string | null;
  /** The result of readClipFile, if the caller has already parsed the file. */
  clipFile?: ClipFile;
  /** Runs in the transaction that inserts the video, after the insertion. */
  writeRelatedRows?(session: Session, video: Video): Promise<unknown>;
};

function createVideo(
  { videoId, path, title, soloSessionId = null }: SaveClipOptions,
  { sizeBytes, metadata }: ClipFile,
  createdAt: number,
): Video {
  return {
    id: videoId,
    title: title ?? createDefaultTitle(createdAt),
    localUri: path,
    thumbnailPath: null,
    sizeBytes,
    createdAt: Math.round(createdAt),
    durationMs: metadata.durationMs,
    fps: metadata.fps,
    width: metadata.width,
    height: metadata.height,
    slowMotionFactor: calculateSlowMotionFactor(metadata.captureFps, metadata.fps),
    guideLine: null,
    soloSessionId,
    metadataRevision: 1,
    backupState: 'none',
    remoteKey: null,
  };
}

/**
 * Adds a file that is already in storage to the library; its thumbnail follows asynchronously.
 * Rejects with an InvalidClipError if the file does not parse. Never deletes the file, so after a
 * failed write the next launch adopts it.
 */
export function saveClip(options: SaveClipOptions): AppThunk<Promise<Video>> {
  return async (dispatch, _getState, { services, database }) => {
    const createdAt = options.createdAt ?? services.clock.getWallTimeMs();
    const clipFile = options.clipFile ?? (await readClipFile(services, options.path));
    const video = createVideo(options, clipFile, createdAt);

    await database.write(async (session) => {
      await insertVideo(session, video, clipFile.metadata.frameTimestampsMs);
      await options.writeRelatedRows?.(session, video);
    });
    dispatch(videosApi.util.invalidateTags(getVideoTags(video.id)));
    void dispatch(saveThumbnail(video));
    return video;
  };
}

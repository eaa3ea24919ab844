import type { Session } from '@/database/Database';
import { insertResultDate } from '@/database/results/videoResultRepository';
import { InvalidClipError, type InvalidClipReason } from '@/domain/video/InvalidClipError';
import type { Video } from '@/domain/video/types';

import type { RecordedClip } from './startClipRecording';
import type { AppThunk } from '../types';
import { saveClip, type SaveClipOptions } from '../videos/saveClip';

const REASONS_WITHOUT_FOOTAGE: InvalidClipReason[] = ['empty', 'tooShort'];

/** Adds `clip` to the library. After a failure its file is kept, unless it holds no footage. */
export function saveRecordedClip(
  { videoId, path, createdAt }: RecordedClip,
  options?: Pick<SaveClipOptions, 'title' | 'writeRelatedRows'>,
): AppThunk<Promise<Video>> {
  async function writeRelatedRows(session: Session, video: Video): Promise<void> {
    await insertResultDate(session, video);
    await options?.writeRelatedRows?.(session, video);
  }

  return async (dispatch, _getState, { services }) => {
    try {
      return await dispatch(saveClip({ videoId, path, createdAt, ...options, writeRelatedRows }));
    } catch (error) {
      if (error instanceof InvalidClipError && REASONS_WITHOUT_FOOTAGE.includes(error.reason)) {
        await services.files.deleteFile(path);
      }
      throw error;
    }
  };
}

import { findSaveStatus, type LinkedSheet } from '@/database/results/updateVideoResults';

import type { AppThunk } from '../types';

/** Holds the ID of the video in the Marker Editor for as long as its saved rows are stale. */
export const STALE_VIDEO_STORAGE_KEY = 'staleVideoId';

type StaleVideo = { videoId: string; staleSheets: LinkedSheet[] };

/** Records `videoId`, and returns a function that removes the record. */
export function recordStaleVideo(videoId: string): AppThunk<() => void> {
  return (_dispatch, _getState, { services: { keyValueStorage } }) => {
    keyValueStorage.setItem(STALE_VIDEO_STORAGE_KEY, videoId).catch(console.warn);
    return () => void keyValueStorage.removeItem(STALE_VIDEO_STORAGE_KEY).catch(console.warn);
  };
}

/** Removes the record of an earlier launch, and resolves to its video if that is still stale. */
export function consumeStaleVideoRecord(): AppThunk<Promise<StaleVideo | null>> {
  return async (_dispatch, _getState, { database, services: { keyValueStorage } }) => {
    const videoId = await keyValueStorage.getItem(STALE_VIDEO_STORAGE_KEY);
    if (videoId === null) return null;
    await keyValueStorage.removeItem(STALE_VIDEO_STORAGE_KEY);

    const saveStatus = await database.read((session) => findSaveStatus(session, videoId));
    const staleSheets = saveStatus?.linkedSheets.filter(({ isStale }) => isStale) ?? [];
    return staleSheets.length > 0 ? { videoId, staleSheets } : null;
  };
}

import { wipeDatabase } from '@/database/wipeDatabase';
import { MEDIA_DIRECTORIES } from '@/domain/video/clipPaths';
import type { Services } from '@/services/Services';

import { markWipeFailed } from '../backup/backupSlice';
import { updateIdentity } from '../identity/identityThunks';
import { STALE_VIDEO_STORAGE_KEY } from '../results/staleVideoRecord';
import { SETTINGS_STORAGE_KEY } from '../settings/settingsThunks';
import { STOPWATCH_STORAGE_KEY } from '../stopwatch/initializeStopwatch';
import type { AppThunk } from '../types';
import { emptyDirectory } from '../videos/emptyDirectory';

const STORAGE_KEYS = [SETTINGS_STORAGE_KEY, STALE_VIDEO_STORAGE_KEY, STOPWATCH_STORAGE_KEY];

function deleteAllFiles(services: Services): Promise<PromiseSettledResult<void>[]> {
  return Promise.allSettled([
    ...MEDIA_DIRECTORIES.map((directory) => emptyDirectory(services.files, directory)),
    services.thumbnails.clearCache(),
    services.videoPicker.clearCache(),
  ]);
}

/**
 * Deletes everything on the phone except the identity, and records the outcome there. A failed wipe
 * is repeated only at the user's request, because it would also delete the data created since.
 */
export function wipeLocalData(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    // On a full disk, the writes need the space that the files use.
    await deleteAllFiles(services);
    const writeResults = await Promise.allSettled([
      wipeDatabase(database),
      ...STORAGE_KEYS.map((key) => services.keyValueStorage.removeItem(key)),
    ]);
    // Until its row was deleted, a video could still get a thumbnail.
    const fileResults = await deleteAllFiles(services);

    const hasFailed = [...fileResults, ...writeResults].some(({ status }) => status === 'rejected');
    const wipeState = hasFailed ? 'failed' : 'done';
    try {
      await dispatch(updateIdentity((identity) => ({ ...identity, wipeState })));
    } catch {
      dispatch(markWipeFailed());
    }
  };
}

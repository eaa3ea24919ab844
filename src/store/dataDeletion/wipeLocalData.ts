import { wipeDatabase } from '@/database/wipeDatabase';
import { MEDIA_DIRECTORIES } from '@/domain/video/clipPaths';

import { updateIdentity } from '../identity/identityThunks';
import { SETTINGS_STORAGE_KEY } from '../settings/settingsThunks';
import { STOPWATCH_STORAGE_KEY } from '../stopwatch/initializeStopwatch';
import type { AppThunk } from '../types';
import { emptyDirectory } from '../videos/emptyDirectory';

const STORAGE_KEYS = [SETTINGS_STORAGE_KEY, STOPWATCH_STORAGE_KEY];

/**
 * Deletes everything on the phone except the identity, and records the outcome there. A failed wipe
 * is repeated only at the user's request, because it would also delete the data created since.
 */
export function wipeLocalData(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const fileResults = await Promise.allSettled([
      ...MEDIA_DIRECTORIES.map((directory) => emptyDirectory(services.files, directory)),
      services.thumbnails.clearCache(),
      services.videoPicker.clearCache(),
    ]);
    // These writes come second, because on a full disk they need the space that the files used.
    const writeResults = await Promise.allSettled([
      wipeDatabase(database),
      ...STORAGE_KEYS.map((key) => services.keyValueStorage.removeItem(key)),
    ]);

    const hasFailed = [...fileResults, ...writeResults].some(({ status }) => status === 'rejected');
    const wipeState = hasFailed ? 'failed' : 'done';
    await dispatch(updateIdentity((identity) => ({ ...identity, wipeState })));
  };
}

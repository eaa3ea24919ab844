import { wipeLocalData } from './wipeLocalData';
import { loadIdentity } from '../identity/identityThunks';
import type { AppThunk } from '../types';

/** Loads the identity, and completes a wipe that the end of the process interrupted. */
export function completeInterruptedWipe(): AppThunk {
  return async (dispatch) => {
    try {
      const { wipeState } = await dispatch(loadIdentity());
      if (wipeState === 'started') await dispatch(wipeLocalData());
    } catch {
      // The app opens without its secure storage, and the backup queue loads the identity later.
    }
  };
}

import { getBackupQueue } from '../backup/BackupQueue';
import { showErrorToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { updateIdentity } from './identityThunks';

/** Resets the field of the identity that a notice shows. Shows an error if that cannot be stored. */
export function dismissIdentityNotice(
  changes: { wipeState: 'none' } | { hasLostSecret: false },
): AppThunk {
  return (dispatch) =>
    dispatch(getBackupQueue()).suspendDuring(async () => {
      try {
        await dispatch(updateIdentity((identity) => ({ ...identity, ...changes })));
      } catch (error) {
        dispatch(showErrorToast(error));
      }
    });
}

import { startWipe } from '@/domain/backup/identity';

import { getBackupQueue } from '../backup/BackupQueue';
import { selectIdentity, setIdentity } from '../backup/backupSlice';
import { databaseApi } from '../databaseApi';
import { refreshEntitlement } from '../entitlement/entitlementThunks';
import { createCredentials } from '../identity/credentials';
import { updateIdentity } from '../identity/identityThunks';
import { resetAppState } from '../rootReducer';
import type { AppThunk } from '../types';
import { wipeLocalData } from './wipeLocalData';

/** Drops everything in memory except the identity. */
function resetStore(): AppThunk<void> {
  return (dispatch, getState) => {
    const identity = selectIdentity(getState());
    dispatch(resetAppState());
    if (identity) dispatch(setIdentity(identity));
    // This makes the mounted queries fetch again.
    dispatch(databaseApi.util.resetApiState());
    void dispatch(refreshEntitlement());
  };
}

/**
 * Wipes the phone and queues the deletion of its accounts; selectDeletionStatus reports the outcome.
 * Rejects, and deletes nothing, if the request cannot be stored.
 */
export function deleteAllData(): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(getBackupQueue()).suspendDuring(async () => {
      const newAccount = await createCredentials(services.crypto);
      // After this write, a launch completes the wipe and the queue deletes the accounts.
      await dispatch(updateIdentity((identity) => startWipe(identity, newAccount)));
      await dispatch(wipeLocalData());
      dispatch(resetStore());
    });
}

import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import type { Credentials } from '@/domain/backup/identity';
import { parseRecoveryCode } from '@/domain/backup/recoveryCode';
import {
  calculateShortfallBytes,
  type RestorePlan,
  sortNewestFirst,
} from '@/domain/backup/restore';
import type { RemoteBackup } from '@/domain/backup/types';
import { UserFacingError } from '@/domain/errors';
import { sumSizeBytes } from '@/domain/sumSizeBytes';

import { hasLocalClip } from './hasLocalClip';
import { getBackupQueue } from '../backup/BackupQueue';
import { deriveCredentials } from '../identity/credentials';
import { loadIdentity } from '../identity/identityThunks';
import type { AppThunk } from '../types';

const NO_BACKUP_MESSAGE =
  'There is no backup for this code. It was deleted, or cloud backup was never turned on.';
const SERVER_ERROR_MESSAGE = 'The backup service has a problem. Try again in a moment.';
const MESSAGES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, string>> = {
  invalid_credentials: NO_BACKUP_MESSAGE,
  no_response: 'The backup service could not be reached. Check your connection and try again.',
  rate_limited: 'There have been too many tries from this network. Try again in an hour.',
};

function listRestorableBackups(credentials: Credentials): AppThunk<Promise<RemoteBackup[]>> {
  return async (dispatch) => {
    const { installId } = credentials;
    const { pendingDeletion } = await dispatch(loadIdentity());
    if (pendingDeletion.some((account) => account.installId === installId)) {
      throw new UserFacingError(`installId ${installId} is pending deletion`, NO_BACKUP_MESSAGE);
    }
    try {
      const { backups } = await dispatch(getBackupQueue()).createClient(credentials).listBackups();
      return sortNewestFirst(backups);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const userMessage = MESSAGES_BY_ERROR_CODE[error.code] ?? SERVER_ERROR_MESSAGE;
      throw new UserFacingError(error.message, userMessage);
    }
  };
}

/** Lists the backups of `recoveryCode` and changes nothing. An invalid code causes no request. */
export function planRestore(recoveryCode: string): AppThunk<Promise<RestorePlan>> {
  return async (dispatch, _getState, context) => {
    const { crypto, files } = context.services;
    const credentials = await deriveCredentials(crypto, parseRecoveryCode(recoveryCode));

    const missingBackups: RemoteBackup[] = [];
    const presentBackups: RemoteBackup[] = [];
    for (const backup of await dispatch(listRestorableBackups(credentials))) {
      if (await hasLocalClip(context, backup)) presentBackups.push(backup);
      else missingBackups.push(backup);
    }

    const freeBytes = await files.getFreeBytes();
    const shortfallBytes = calculateShortfallBytes(sumSizeBytes(missingBackups), freeBytes);
    return { credentials, missingBackups, presentBackups, shortfallBytes };
  };
}

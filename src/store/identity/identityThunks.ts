import { getBackupSummary, requeueUnstoredVideos } from '@/database/backup/uploadRepository';
import { createIdentity, type Identity, parseIdentity } from '@/domain/backup/identity';

import { createCredentials } from './credentials';
import { selectIdentity, setIdentity } from '../backup/backupSlice';
import type { AppThunk } from '../types';

/** In the secure storage. */
export const IDENTITY_STORAGE_KEY = 'identity';
/** In the key-value storage. It is a copy, and the secure storage takes precedence. */
export const INSTALL_ID_STORAGE_KEY = 'installId';

function applyIdentity(identity: Identity): AppThunk {
  return async (dispatch, _getState, { services: { keyValueStorage } }) => {
    dispatch(setIdentity(identity));
    // Every launch writes the copy again, so a failure here loses nothing.
    await keyValueStorage
      .setItem(INSTALL_ID_STORAGE_KEY, identity.current.installId)
      .catch(() => undefined);
  };
}

/** Applies `identity` only once it is stored, so that no request uses a secret that could be lost. */
function saveIdentity(identity: Identity): AppThunk<Promise<Identity>> {
  return async (dispatch, _getState, { services: { secureStorage } }) => {
    await secureStorage.setItem(IDENTITY_STORAGE_KEY, JSON.stringify(identity));
    await dispatch(applyIdentity(identity));
    return identity;
  };
}

function saveNewIdentity(): AppThunk<Promise<Identity>> {
  return async (dispatch, _getState, { database, services: { crypto } }) => {
    // Android's own backup restores the database, but not the secret.
    const hasLostSecret = (await database.read(getBackupSummary)).storedCount > 0;
    if (hasLostSecret) await database.write((session) => requeueUnstoredVideos(session, []));
    return dispatch(saveIdentity(createIdentity(await createCredentials(crypto), hasLostSecret)));
  };
}

/** Resolves to the identity, and creates one if none is stored. A failed read replaces nothing. */
export function loadIdentity(): AppThunk<Promise<Identity>> {
  return async (dispatch, getState, { services: { secureStorage } }) => {
    const loadedIdentity = selectIdentity(getState());
    if (loadedIdentity) return loadedIdentity;

    const storedIdentity = parseIdentity(await secureStorage.getItem(IDENTITY_STORAGE_KEY));
    if (!storedIdentity) return dispatch(saveNewIdentity());
    await dispatch(applyIdentity(storedIdentity));
    return storedIdentity;
  };
}

/** Call it only from the backup queue or while it is suspended, so that updates do not overlap. */
export function updateIdentity(
  getNextIdentity: (identity: Identity) => Identity,
): AppThunk<Promise<Identity>> {
  return async (dispatch) =>
    dispatch(saveIdentity(getNextIdentity(await dispatch(loadIdentity()))));
}

import { ignoreUnknownAccount } from '@/api/ApiError';
import {
  listRemoteDeletions,
  removeRemoteDeletions,
} from '@/database/backup/remoteDeletionRepository';
import { type Credentials, listLiveAccounts, removeAccount } from '@/domain/backup/identity';

import type { QueueContext } from './QueueContext';
import { updateIdentity } from '../identity/identityThunks';

/** Keeps the credentials until the server confirms the deletion. */
export async function deleteAccount(
  { createClient, dispatch }: QueueContext,
  account: Credentials,
): Promise<void> {
  await createClient(account).deleteAccount();
  await dispatch(updateIdentity((identity) => removeAccount(identity, account)));
}

/** Deletions need a connection of any type, and neither premium nor backup turned on. */
export async function runRemoteDeletions(context: QueueContext): Promise<void> {
  const { createClient, database, dueChecks, identity } = context;
  for (const account of identity.pendingDeletion) await deleteAccount(context, account);

  for (const videoId of await database.read(listRemoteDeletions)) {
    for (const account of listLiveAccounts(identity)) {
      await createClient(account).deleteBackup(videoId).catch(ignoreUnknownAccount);
    }
    await database.write((session) => removeRemoteDeletions(session, [videoId]));
    dueChecks.add('formerAccounts');
  }
}

import type { AccountClient } from '@/api/AccountClient';
import { ignoreUnknownAccount } from '@/api/ApiError';
import { requeueUnstoredVideos } from '@/database/uploadRepository';

import { setUsage } from './backupSlice';
import { ensureCurrentAccount } from './ensureCurrentAccount';
import { invalidateVideos } from './invalidateVideos';
import { selectDownloadPauseReason, selectUploadPauseReason } from './pauseReasons';
import type { QueueContext } from './QueueContext';
import { deleteAccount } from './runRemoteDeletions';

/** Once per launch, queues again each "done" video that the server no longer stores. */
async function verifyStoredVideos(context: QueueContext): Promise<void> {
  const { client, database, dispatch, identity, verifiedInstallIds } = context;
  if (verifiedInstallIds.has(identity.current.installId)) return;

  await ensureCurrentAccount(context);
  const { backups, usage } = await client.listBackups();
  const storedVideoIds = backups.map(({ videoId }) => videoId);
  await database.write((session) => requeueUnstoredVideos(session, storedVideoIds));
  verifiedInstallIds.add(identity.current.installId);
  dispatch(setUsage(usage));
  dispatch(invalidateVideos());
}

async function listStoredVideoIds(client: AccountClient): Promise<string[]> {
  const listing = await client.listBackups().catch(ignoreUnknownAccount);
  return listing?.backups.map(({ videoId }) => videoId) ?? [];
}

/** A former account stays while it holds any clip that the current account does not store. */
async function deleteReplacedAccounts(context: QueueContext): Promise<void> {
  const { client, createClient, identity } = context;
  if (identity.former.length === 0) return;

  const storedVideoIds = new Set(await listStoredVideoIds(client));
  for (const account of identity.former) {
    const formerVideoIds = await listStoredVideoIds(createClient(account));
    if (formerVideoIds.every((videoId) => storedVideoIds.has(videoId))) {
      await deleteAccount(context, account);
    }
  }
}

export async function reconcileAccounts(context: QueueContext): Promise<void> {
  if (selectUploadPauseReason(context.getState()) === null) await verifyStoredVideos(context);
  if (selectDownloadPauseReason(context.getState()) === null) await deleteReplacedAccounts(context);
}

import type { AccountClient } from '@/api/AccountClient';
import { ignoreUnknownAccount } from '@/api/ApiError';
import { getBackupSummary, requeueUnstoredVideos } from '@/database/backup/uploadRepository';
import { listVideoIds } from '@/domain/backup/restore';

import { setUsage } from './backupSlice';
import { ensureCurrentAccount } from './ensureCurrentAccount';
import { invalidateVideos } from './invalidateVideos';
import { selectDownloadPauseReason, selectUploadPauseReason } from './pauseReasons';
import type { QueueContext } from './QueueContext';
import { deleteAccount } from './runRemoteDeletions';

/**
 * Queues again each "done" video that the server no longer stores. It also runs while uploads are
 * off, so that a copy which another phone has deleted is not shown as backed up.
 */
async function verifyStoredVideos(context: QueueContext): Promise<void> {
  const { client, database, dispatch, dueChecks, getState } = context;
  const canUpload = selectUploadPauseReason(getState()) === null;
  const { storedCount } = await database.read(getBackupSummary);
  if (!canUpload && storedCount === 0) return;

  const listing = await client.listBackups().catch(ignoreUnknownAccount);
  const storedVideoIds = listVideoIds(listing?.backups ?? []);
  await database.write((session) => requeueUnstoredVideos(session, storedVideoIds));
  dueChecks.delete('storedVideos');
  if (listing) dispatch(setUsage(listing.usage));
  dispatch(invalidateVideos());
}

async function listStoredVideoIds(client: AccountClient): Promise<string[]> {
  const listing = await client.listBackups().catch(ignoreUnknownAccount);
  return listVideoIds(listing?.backups ?? []);
}

/** A former account stays while it holds any clip that the current account does not store. */
async function deleteReplacedAccounts(context: QueueContext): Promise<void> {
  const { client, createClient, dueChecks, identity } = context;
  if (identity.former.length === 0) return;

  const storedVideoIds = new Set(await listStoredVideoIds(client));
  for (const account of identity.former) {
    const formerVideoIds = await listStoredVideoIds(createClient(account));
    if (formerVideoIds.every((videoId) => storedVideoIds.has(videoId))) {
      await deleteAccount(context, account);
    }
  }
  dueChecks.delete('formerAccounts');
}

export async function reconcileAccounts(context: QueueContext): Promise<void> {
  const { dueChecks, getState } = context;
  if (selectDownloadPauseReason(getState()) !== null) return;
  // Settings can show the cloud usage only once the account exists.
  if (selectUploadPauseReason(getState()) === null) await ensureCurrentAccount(context);

  if (dueChecks.has('storedVideos')) await verifyStoredVideos(context);
  if (dueChecks.has('formerAccounts')) await deleteReplacedAccounts(context);
}

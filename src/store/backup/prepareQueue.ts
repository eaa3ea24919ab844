import { findNextDownload } from '@/database/backup/downloadRepository';
import { listRemoteDeletions } from '@/database/backup/remoteDeletionRepository';
import { changeBackupState } from '@/database/backup/uploadRepository';

import { invalidateVideos } from './invalidateVideos';
import type { QueueContext } from './QueueContext';

/** While backup is on, queues the new videos and any upload that the end of a process interrupted. */
export async function enqueueNewVideos({
  database,
  dispatch,
  getState,
}: QueueContext): Promise<void> {
  if (!getState().settings.isBackupEnabled) return;
  const changedCount = await database.write((session) =>
    changeBackupState(session, { from: ['none', 'uploading'], to: 'pending' }),
  );
  if (changedCount > 0) dispatch(invalidateVideos());
}

/** Schedules the background task only while it can have work. */
export async function scheduleBackgroundTask({
  database,
  getState,
  identity,
  services,
}: QueueContext): Promise<void> {
  const isNeeded =
    getState().settings.isBackupEnabled ||
    identity.pendingDeletion.length > 0 ||
    (await database.read(listRemoteDeletions)).length > 0 ||
    (await database.read(findNextDownload)) !== null;
  // If the system refuses the task, the queue still runs in the foreground.
  await services.backgroundTask.setScheduled(isNeeded).catch(() => undefined);
}

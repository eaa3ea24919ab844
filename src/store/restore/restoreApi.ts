import {
  listDownloads,
  replaceDownloads,
  requeueFailedDownloads,
} from '@/database/backup/downloadRepository';
import { removeRemoteDeletions } from '@/database/backup/remoteDeletionRepository';
import {
  changeBackupState,
  requeueStoredMetadata,
  requeueUnstoredVideos,
} from '@/database/backup/uploadRepository';
import type { Session } from '@/database/Database';
import { adoptAccount } from '@/domain/backup/identity';
import { listVideoIds, type RestorePlan } from '@/domain/backup/restore';
import { DOWNLOAD_DIRECTORY } from '@/domain/video/clipPaths';

import { getBackupQueue } from '../backup/BackupQueue';
import { setTransfer } from '../backup/backupSlice';
import { createQueryFn, databaseApi, type EndpointContext } from '../databaseApi';
import { loadIdentity, updateIdentity } from '../identity/identityThunks';
import { emptyDirectory } from '../videos/emptyDirectory';

/** Queues for the recovered account what this phone stored, or failed to store, in its own. */
async function requeueOwnVideos(session: Session, plan: RestorePlan): Promise<void> {
  await requeueStoredMetadata(session);
  await requeueUnstoredVideos(
    session,
    listVideoIds([...plan.missingBackups, ...plan.presentBackups]),
  );
  await changeBackupState(session, { from: ['failed'], to: 'pending' });
}

/** After a crash between two steps, nothing is lost and the user can start the restore again. */
async function startRestore(
  plan: RestorePlan,
  { database, dispatch }: EndpointContext,
): Promise<void> {
  const { current } = await dispatch(loadIdentity());
  if (current.installId !== plan.credentials.installId) {
    await database.write((session) => requeueOwnVideos(session, plan));
    await dispatch(updateIdentity((identity) => adoptAccount(identity, plan.credentials)));
  }
  await database.write(async (session) => {
    await removeRemoteDeletions(session, listVideoIds(plan.missingBackups));
    await replaceDownloads(session, plan.missingBackups);
  });
  dispatch(setTransfer(null));
}

/** Ends the restore. The videos restored so far stay. */
async function closeRestore({ database, services }: EndpointContext): Promise<void> {
  await emptyDirectory(services.files, DOWNLOAD_DIRECTORY);
  await database.write((session) => replaceDownloads(session, []));
}

export const restoreApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listDownloads: build.query({
      queryFn: createQueryFn((_arg: void, { database }) => database.read(listDownloads)),
      providesTags: ['VideoList'],
    }),
    startRestore: build.mutation({
      queryFn: createQueryFn((plan: RestorePlan, context) =>
        context.dispatch(getBackupQueue()).suspendDuring(() => startRestore(plan, context)),
      ),
      invalidatesTags: ['VideoList', 'Video'],
    }),
    retryDownloads: build.mutation({
      queryFn: createQueryFn(async (_arg: void, { database, dispatch }) => {
        await database.write(requeueFailedDownloads);
        dispatch(getBackupQueue()).requestImmediateRun();
      }),
      invalidatesTags: ['VideoList'],
    }),
    closeRestore: build.mutation({
      queryFn: createQueryFn((_arg: void, context) =>
        context.dispatch(getBackupQueue()).suspendDuring(() => closeRestore(context)),
      ),
      invalidatesTags: ['VideoList'],
    }),
  }),
});

export const {
  useListDownloadsQuery,
  useStartRestoreMutation,
  useRetryDownloadsMutation,
  useCloseRestoreMutation,
} = restoreApi;

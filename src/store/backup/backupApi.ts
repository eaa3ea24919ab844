import { changeBackupState, getBackupSummary } from '@/database/backup/uploadRepository';

import { getBackupQueue } from './BackupQueue';
import { createQueryFn, databaseApi } from '../databaseApi';

export const backupApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getBackupSummary: build.query({
      queryFn: createQueryFn((_arg: void, { database }) => database.read(getBackupSummary)),
      providesTags: ['VideoList'],
    }),
    /** Retries one failed upload, or all of them without `videoId`. */
    retryUploads: build.mutation({
      queryFn: createQueryFn(async ({ videoId }: { videoId?: string }, { database, dispatch }) => {
        await database.write((session) =>
          changeBackupState(session, { videoId, from: ['failed'], to: 'pending' }),
        );
        dispatch(getBackupQueue()).requestImmediateRun();
      }),
      invalidatesTags: ['VideoList', 'Video'],
    }),
  }),
});

export const { useGetBackupSummaryQuery, useRetryUploadsMutation } = backupApi;

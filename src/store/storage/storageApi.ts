import { getDatabaseSizeBytes } from '@/database/getDatabaseSizeBytes';
import { sumSizeBytes } from '@/domain/sumSizeBytes';
import { CLIP_DIRECTORY, MEDIA_DIRECTORIES } from '@/domain/video/clipPaths';

import { createQueryFn, databaseApi } from '../databaseApi';

export type StorageUsage = {
  clipCount: number;
  clipBytes: number;
  databaseBytes: number;
  /** Thumbnails, temporary files and damaged recordings. */
  otherBytes: number;
  totalBytes: number;
  freeBytes: number;
};

export const storageApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getStorageUsage: build.query<StorageUsage, void>({
      queryFn: createQueryFn(async (_arg, { services: { files }, database }) => {
        const otherDirectories = MEDIA_DIRECTORIES.filter((path) => path !== CLIP_DIRECTORY);
        const otherFiles = await Promise.all(otherDirectories.map((path) => files.listFiles(path)));
        const clips = await files.listFiles(CLIP_DIRECTORY);
        const clipBytes = sumSizeBytes(clips);
        const otherBytes = sumSizeBytes(otherFiles.flat());
        const databaseBytes = await database.read(getDatabaseSizeBytes);
        return {
          clipCount: clips.length,
          clipBytes,
          databaseBytes,
          otherBytes,
          totalBytes: clipBytes + databaseBytes + otherBytes,
          freeBytes: await files.getFreeBytes(),
        };
      }),
      providesTags: ['VideoList', 'SheetList'],
    }),
  }),
});

export const { useGetStorageUsageQuery } = storageApi;

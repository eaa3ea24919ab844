import { findFrameLink, type FrameLink } from '@/database/results/findFrameLink';
import { findLastUsedSheetId } from '@/database/results/pickerDefaultsRepository';
import { type PickerTarget, readPickerTarget } from '@/database/results/readPickerTarget';
import { saveVideoResults, type VideoSave } from '@/database/results/saveVideoResults';
import {
  findSaveStatus,
  type SaveStatus,
  updateVideoResults,
  type VideoUpdate,
} from '@/database/results/updateVideoResults';
import type { WriteOutcome } from '@/domain/results/types';
import type { CellAddress } from '@/domain/sheets/types';

import { createQueryFn, databaseApi } from '../databaseApi';
import { getSheetWriteTags, type SheetTag } from '../sheets/sheetsApi';

function getOutcomeTags(outcome: WriteOutcome | undefined): SheetTag[] {
  return outcome?.writtenSheets.flatMap(({ sheetId }) => getSheetWriteTags(sheetId)) ?? [];
}

export const resultsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getFrameLink: build.query<FrameLink | null, { sheetId: string } & CellAddress>({
      queryFn: createQueryFn(({ sheetId, ...address }, { database }) =>
        database.read((session) => findFrameLink(session, sheetId, address)),
      ),
      // Every change to a marker invalidates VideoList.
      providesTags: (_link, _error, { sheetId }) => [{ type: 'Sheet', id: sheetId }, 'VideoList'],
    }),

    getSaveStatus: build.query<SaveStatus | null, string>({
      queryFn: createQueryFn((videoId, { database }) =>
        database.read((session) => findSaveStatus(session, videoId)),
      ),
      providesTags: (_status, _error, videoId) => [
        { type: 'Video', id: videoId },
        { type: 'Markers', id: videoId },
        'SheetList',
      ],
      // The status holds every marker, and is refetched after each change to one.
      structuralSharing: false,
    }),

    getLastUsedSheetId: build.query<string | null, void>({
      queryFn: createQueryFn((_arg, { database }) => database.read(findLastUsedSheetId)),
      providesTags: ['SheetList'],
    }),

    getPickerTarget: build.query<PickerTarget, { sheetId: string; videoId: string }>({
      queryFn: createQueryFn(({ sheetId, videoId }, { database }) =>
        database.read((session) => readPickerTarget(session, sheetId, videoId)),
      ),
      providesTags: (_target, _error, { sheetId }) => [{ type: 'Sheet', id: sheetId }],
    }),

    saveVideoResults: build.mutation<WriteOutcome, VideoSave>({
      queryFn: createQueryFn((save, { database, services: { clock } }) =>
        database.write((session) => saveVideoResults(session, save, clock.getWallTimeMs())),
      ),
      invalidatesTags: getOutcomeTags,
    }),

    updateVideoResults: build.mutation<WriteOutcome, VideoUpdate>({
      queryFn: createQueryFn((update, { database, services: { clock } }) =>
        database.write((session) => updateVideoResults(session, update, clock.getWallTimeMs())),
      ),
      invalidatesTags: getOutcomeTags,
    }),
  }),
});

export const {
  useGetFrameLinkQuery,
  useGetLastUsedSheetIdQuery,
  useGetPickerTargetQuery,
  useGetSaveStatusQuery,
  useSaveVideoResultsMutation,
  useUpdateVideoResultsMutation,
} = resultsApi;

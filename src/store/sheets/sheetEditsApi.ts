import { getCell } from '@/database/sheets/cellRepository';
import { getHistoryStatus, type HistoryStatus } from '@/database/sheets/historyRepository';
import { applyHistoryStep, editSheet } from '@/database/sheets/sheetEditing';
import { UserFacingError } from '@/domain/errors';
import type { HistoryStack } from '@/domain/sheets/changes';
import { type EditResult, isCellEdit, type SheetEdit } from '@/domain/sheets/edits';

import { patchCachedWindows } from './patchCachedWindows';
import { getColumnValuesTag, getSheetWriteTags, type SheetTag } from './sheetsApi';
import { createQueryFn, databaseApi } from '../databaseApi';
import type { StoreContext } from '../types';

function getEditTags(sheetId: string, edit: SheetEdit): SheetTag[] {
  if (!isCellEdit(edit)) return getSheetWriteTags(sheetId);
  const tags: SheetTag[] = [{ type: 'Cells', id: sheetId }, 'SheetList'];
  return edit.kind === 'setCellValue' ? [...tags, getColumnValuesTag(sheetId, edit.col)] : tags;
}

/** Resolves to null if `stack` is empty. */
async function commitHistoryStep(
  sheetId: string,
  stack: HistoryStack,
  { database, services }: StoreContext,
): Promise<EditResult | null> {
  const outcome = await database.write((session) =>
    applyHistoryStep(session, sheetId, stack, services.clock.getWallTimeMs()),
  );
  // Thrown after the commit, so that the dropped step does not block the steps below it.
  if (outcome.status === 'conflict') {
    throw new UserFacingError(
      `the top ${stack} step of sheet ${sheetId} conflicts with a later write`,
      `That ${stack} was skipped, to keep a result that was saved later.`,
    );
  }
  return outcome.status === 'applied' ? outcome.result : null;
}

export const sheetEditsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getSheetHistory: build.query<HistoryStatus, string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.read((session) => getHistoryStatus(session, sheetId)),
      ),
      providesTags: (_status, _error, sheetId) => [{ type: 'Cells', id: sheetId }],
    }),

    editSheet: build.mutation<EditResult, { sheetId: string; edit: SheetEdit }>({
      queryFn: createQueryFn(async ({ sheetId, edit }, { database, services, dispatch }) => {
        const { result, cell } = await database.write(async (session) => ({
          result: await editSheet(session, sheetId, edit, services.clock.getWallTimeMs()),
          cell: isCellEdit(edit) ? await getCell(session, sheetId, edit) : null,
        }));
        if (cell) dispatch(patchCachedWindows(sheetId, cell));
        return result;
      }),
      invalidatesTags: (_result, _error, { sheetId, edit }) => getEditTags(sheetId, edit),
    }),

    undoSheetEdit: build.mutation<EditResult | null, string>({
      queryFn: createQueryFn((sheetId, context) => commitHistoryStep(sheetId, 'undo', context)),
      invalidatesTags: (_result, _error, sheetId) => getSheetWriteTags(sheetId),
    }),

    redoSheetEdit: build.mutation<EditResult | null, string>({
      queryFn: createQueryFn((sheetId, context) => commitHistoryStep(sheetId, 'redo', context)),
      invalidatesTags: (_result, _error, sheetId) => getSheetWriteTags(sheetId),
    }),
  }),
});

export const { useEditSheetMutation, useGetSheetHistoryQuery } = sheetEditsApi;

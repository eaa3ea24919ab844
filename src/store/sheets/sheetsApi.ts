import { readCellWindow } from '@/database/sheets/cellRepository';
import { appendRows } from '@/database/sheets/rowRepository';
import { searchCells, type SearchResult } from '@/database/sheets/searchCells';
import {
  createSheet,
  deleteSheet,
  duplicateSheet,
  findSheetLayout,
  getSheet,
  listSheets,
} from '@/database/sheets/sheetRepository';
import { createCopyName } from '@/domain/sheets/sheetNames';
import { SHEET_TEMPLATES, type SheetTemplateId } from '@/domain/sheets/templates';
import type {
  CellWindow,
  Sheet,
  SheetLayout,
  SheetSummary,
  WindowKeys,
} from '@/domain/sheets/types';

import { createQueryFn, databaseApi } from '../databaseApi';

export type SheetTag = 'SheetList' | { type: 'Sheet' | 'Cells' | 'ColumnValues'; id: string };

/**
 * Returns the tags that a write to the sheet invalidates. The edit of a single cell is the one
 * write that omits the Sheet tag, so a query that derives from cell values provides the Cells tag.
 */
export function getSheetWriteTags(sheetId: string): SheetTag[] {
  return [{ type: 'Sheet', id: sheetId }, { type: 'Cells', id: sheetId }, 'SheetList'];
}

/**
 * Returns the tag that the edit of a single value in the column invalidates. A query that derives
 * from known columns provides their tags and the Sheet tag instead of the Cells tag.
 */
export function getColumnValuesTag(sheetId: string, columnKey: number): SheetTag {
  return { type: 'ColumnValues', id: `${sheetId}/${columnKey}` };
}

export const sheetsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listSheets: build.query<SheetSummary[], void>({
      queryFn: createQueryFn((_arg, { database }) => database.read(listSheets)),
      providesTags: ['SheetList'],
    }),

    getSheet: build.query<SheetLayout | null, string>({
      queryFn: createQueryFn(async (sheetId, { database }) =>
        // Immer skips a frozen object, and would otherwise visit every column and row key.
        Object.freeze(await database.read((session) => findSheetLayout(session, sheetId))),
      ),
      providesTags: (_layout, _error, sheetId) => [{ type: 'Sheet', id: sheetId }],
    }),

    getCellWindow: build.query<CellWindow, { sheetId: string } & WindowKeys>({
      queryFn: createQueryFn(async ({ sheetId, ...keys }, { database }) =>
        Object.freeze(await database.read((session) => readCellWindow(session, sheetId, keys))),
      ),
      // No Cells tag: the edit of a single cell patches the cached windows instead.
      providesTags: (_window, _error, { sheetId }) => [{ type: 'Sheet', id: sheetId }],
      // Scrolling through a sheet must not accumulate its cells in the store.
      keepUnusedDataFor: 3,
      // The grid compares its mounted cells by value, which are a fraction of the window.
      structuralSharing: false,
    }),

    searchCells: build.query<SearchResult, { sheetId: string; query: string }>({
      queryFn: createQueryFn(({ sheetId, query }, { database }) =>
        database.read((session) => searchCells(session, sheetId, query)),
      ),
      providesTags: (_result, _error, { sheetId }) => [{ type: 'Cells', id: sheetId }],
    }),

    createSheet: build.mutation<Sheet, { name: string; templateId: SheetTemplateId }>({
      queryFn: createQueryFn(({ name, templateId }, { database, services }) =>
        database.write(async (session) => {
          const { columns, rowCount } = SHEET_TEMPLATES[templateId];
          const id = services.crypto.createUuid();
          const blankRows = Array.from({ length: rowCount }, () => ({ cells: [] }));
          await createSheet(session, { id, name, columns, nowMs: services.clock.getWallTimeMs() });
          await appendRows(session, id, blankRows);
          return getSheet(session, id);
        }),
      ),
      invalidatesTags: ['SheetList'],
    }),

    duplicateSheet: build.mutation<Sheet, string>({
      queryFn: createQueryFn((sourceId, { database, services }) =>
        database.write(async (session) => {
          const source = await getSheet(session, sourceId);
          const existingNames = (await listSheets(session)).map((sheet) => sheet.name);
          const id = services.crypto.createUuid();
          await duplicateSheet(session, sourceId, {
            id,
            name: createCopyName(source.name, existingNames),
            nowMs: services.clock.getWallTimeMs(),
          });
          return getSheet(session, id);
        }),
      ),
      invalidatesTags: ['SheetList'],
    }),

    deleteSheet: build.mutation<void, string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.write((session) => deleteSheet(session, sheetId)),
      ),
      invalidatesTags: (_result, _error, sheetId) => getSheetWriteTags(sheetId),
    }),
  }),
});

export const {
  useCreateSheetMutation,
  useDeleteSheetMutation,
  useDuplicateSheetMutation,
  useGetCellWindowQuery,
  useGetSheetQuery,
  useListSheetsQuery,
  useSearchCellsQuery,
} = sheetsApi;

import type { CellAddress } from '@/domain/sheets/types';
import type { Sparkline } from '@/domain/trends/sparkline';

import { createQueryFn, databaseApi } from '../databaseApi';
import {
  type ColumnOverrides,
  listBestTimeCells,
  readSparkline,
  readTrend,
  type Trend,
} from './trendQueries';

export const trendsApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getTrend: build.query<Trend | null, { sheetId: string } & ColumnOverrides>({
      queryFn: createQueryFn(async ({ sheetId, ...overrides }, { database }) =>
        // Immer skips a frozen object, and would otherwise visit and freeze every point.
        Object.freeze(await database.read((session) => readTrend(session, sheetId, overrides))),
      ),
      providesTags: (_trend, _error, { sheetId }) => [{ type: 'Cells', id: sheetId }],
      structuralSharing: false,
    }),

    getBestTimeCells: build.query<CellAddress[], string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.read((session) => listBestTimeCells(session, sheetId)),
      ),
      providesTags: (_cells, _error, sheetId) => [{ type: 'Cells', id: sheetId }],
    }),

    getSparkline: build.query<Sparkline | null, string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.read((session) => readSparkline(session, sheetId)),
      ),
      providesTags: (_sparkline, _error, sheetId) => [{ type: 'Cells', id: sheetId }],
    }),
  }),
});

export const { useGetBestTimeCellsQuery, useGetSparklineQuery, useGetTrendQuery } = trendsApi;

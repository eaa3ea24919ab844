import {
  type BestTimes,
  type ColumnOverrides,
  readBestTimes,
  readSparkline,
  readTrend,
  type Trend,
} from '@/database/trends/trendQueries';
import type { Sparkline } from '@/domain/trends/sparkline';

import { createQueryFn, databaseApi } from '../databaseApi';
import { getColumnValuesTag } from '../sheets/sheetsApi';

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

    getBestTimes: build.query<BestTimes, string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.read((session) => readBestTimes(session, sheetId)),
      ),
      providesTags: (bestTimes, _error, sheetId) =>
        bestTimes
          ? [
              { type: 'Sheet', id: sheetId },
              ...bestTimes.inputColumnKeys.map((columnKey) =>
                getColumnValuesTag(sheetId, columnKey),
              ),
            ]
          : [{ type: 'Cells', id: sheetId }],
    }),

    getSparkline: build.query<Sparkline | null, string>({
      queryFn: createQueryFn((sheetId, { database }) =>
        database.read((session) => readSparkline(session, sheetId)),
      ),
      providesTags: (_sparkline, _error, sheetId) => [{ type: 'Cells', id: sheetId }],
    }),
  }),
});

export const { useGetBestTimesQuery, useGetSparklineQuery, useGetTrendQuery } = trendsApi;

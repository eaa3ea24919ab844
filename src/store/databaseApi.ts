import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type AppError, serializeError } from '@/domain/errors';

import type { AppDispatch, RootState, StoreContext } from './types';

/** The cache over the local database. Each feature adds its endpoints with `injectEndpoints`. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: fakeBaseQuery<AppError>(),
  // A tag's id is a video ID for Video and Markers, and a sheet ID for Sheet and Cells.
  // ColumnValues tags come from getColumnValuesTag.
  tagTypes: [
    'VideoList',
    'Video',
    'Markers',
    'SheetList',
    'Sheet',
    'Cells',
    'ColumnValues',
    'SoloSession',
  ],
  endpoints: () => ({}),
});

export type EndpointContext = StoreContext & { dispatch: AppDispatch; getState(): RootState };

/** Wraps `handler` as an endpoint's `queryFn`, and converts what it throws to an AppError. */
export function createQueryFn<Result, Arg>(
  handler: (arg: Arg, context: EndpointContext) => Promise<Result>,
): (arg: Arg, api: BaseQueryApi) => Promise<{ data: Result } | { error: AppError }> {
  return async (arg, { dispatch, getState, extra }) => {
    const context = { ...(extra as StoreContext), dispatch, getState: getState as () => RootState };
    try {
      // RTK Query treats undefined data as a malformed result, so a void handler yields null.
      return { data: ((await handler(arg, context)) ?? null) as Result };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

/** Returns true if an async thunk's action belongs to a mutation endpoint. */
export function isMutationAction({ meta: { arg } }: { meta: { arg: unknown } }): boolean {
  return typeof arg === 'object' && arg !== null && 'type' in arg && arg.type === 'mutation';
}

import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '@/database/Database';
import type { Services } from '@/services/Services';

import type { RootState } from './rootReducer';

export type { RootState };

/** The extra argument of every thunk, listener and endpoint. */
export type StoreContext = { services: Services; database: Database };

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

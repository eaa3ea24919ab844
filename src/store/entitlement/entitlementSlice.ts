import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AccessRequest, hasAccess } from '@/domain/entitlement/access';
import {
  advanceAge,
  type CachedEntitlement,
  getPremiumStatus,
} from '@/domain/entitlement/entitlement';

/** What the user was doing when the purchase screen opened. */
export type PendingAction = { request: AccessRequest; run(): unknown };

type EntitlementState = {
  cached: CachedEntitlement | null;
  /** The monotonic time at which `cached.ageMs` was last advanced. */
  monotonicTimeMs: number;
  /** Increments each time that `cached` is replaced. */
  revision: number;
  pendingAction: PendingAction | null;
};

const initialState: EntitlementState = {
  cached: null,
  monotonicTimeMs: 0,
  revision: 0,
  pendingAction: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement(
      state,
      { payload }: PayloadAction<{ cached: CachedEntitlement; monotonicTimeMs: number }>,
    ) {
      state.cached = payload.cached;
      state.monotonicTimeMs = payload.monotonicTimeMs;
      state.revision += 1;
    },
    advanceEntitlementAge(
      state,
      { payload }: PayloadAction<{ wallTimeMs: number; monotonicTimeMs: number }>,
    ) {
      if (!state.cached) return;
      const monotonicDeltaMs = payload.monotonicTimeMs - state.monotonicTimeMs;
      state.cached = advanceAge(state.cached, payload.wallTimeMs, monotonicDeltaMs);
      state.monotonicTimeMs = payload.monotonicTimeMs;
    },
    setPendingAction(state, { payload }: PayloadAction<PendingAction | null>) {
      state.pendingAction = payload;
    },
  },
  selectors: {
    selectEntitlement: (state) => state.cached,
    selectPremiumStatus: (state) => getPremiumStatus(state.cached),
    selectHasAccess: (state, request: AccessRequest) =>
      hasAccess(getPremiumStatus(state.cached), request),
    selectPendingAction: (state) => state.pendingAction,
  },
});

export const { setEntitlement, advanceEntitlementAge, setPendingAction } = entitlementSlice.actions;
export const { selectEntitlement, selectPremiumStatus, selectHasAccess, selectPendingAction } =
  entitlementSlice.selectors;

import { saveEntitlement } from '@/database/entitlementRepository';
import { createCachedEntitlement, type Entitlement } from '@/domain/entitlement/entitlement';

import { advanceEntitlementAge, selectEntitlement, setEntitlement } from './entitlementSlice';
import type { AppThunk } from '../types';

function persistEntitlement(): AppThunk {
  return async (_dispatch, getState, { database }) => {
    const cached = selectEntitlement(getState());
    if (!cached) return;
    try {
      await database.write((session) => saveEntitlement(session, cached));
    } catch {
      // The row is only a cache: the state in memory stays valid, and each refresh writes it again.
    }
  };
}

/** Applies and caches a response from the app store. */
export function storeEntitlement(entitlement: Entitlement): AppThunk {
  return async (dispatch, _getState, { services: { clock } }) => {
    const cached = createCachedEntitlement(entitlement, clock.getWallTimeMs());
    dispatch(setEntitlement({ cached, monotonicTimeMs: clock.getMonotonicTimeMs() }));
    await dispatch(persistEntitlement());
  };
}

function updateEntitlementAge(): AppThunk {
  return async (dispatch, _getState, { services: { clock } }) => {
    dispatch(
      advanceEntitlementAge({
        wallTimeMs: clock.getWallTimeMs(),
        monotonicTimeMs: clock.getMonotonicTimeMs(),
      }),
    );
    await dispatch(persistEntitlement());
  };
}

function fetchEntitlement(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { revision } = getState().entitlement;
    const entitlement = await services.billing.getEntitlement().catch(() => null);
    // A purchase that completed during the request is newer than this response.
    const isSuperseded = getState().entitlement.revision !== revision;
    if (entitlement && !isSuperseded) await dispatch(storeEntitlement(entitlement));
  };
}

/**
 * Ages the cached entitlement synchronously, then replaces it with the app store's response. If the
 * store does not respond, the cache stays. Never rejects.
 */
export function refreshEntitlement(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(updateEntitlementAge()), dispatch(fetchEntitlement())]);
  };
}

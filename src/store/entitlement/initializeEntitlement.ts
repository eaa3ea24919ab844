import { findEntitlement } from '@/database/entitlementRepository';
import { getPremiumStatus, getRemainingValidityMs } from '@/domain/entitlement/entitlement';
import { MS_PER_HOUR } from '@/domain/timeUnits';
import type { NetworkStatus } from '@/services/Network';

import { selectEntitlement, setEntitlement } from './entitlementSlice';
import { refreshEntitlement } from './entitlementThunks';
import { addAppListener } from '../addAppListener';
import type { AppThunk } from '../types';

const REFRESH_INTERVAL_MS = MS_PER_HOUR;

/** While premium is active, refreshes it periodically and at the moment that it becomes stale. */
function refreshOnTimer(): AppThunk<void> {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    dispatch(
      addAppListener({
        predicate: (_action, state, previousState) =>
          selectEntitlement(state) !== selectEntitlement(previousState),
        effect() {
          clearTimeout(timer);
          const cached = selectEntitlement(getState());
          if (!cached || getPremiumStatus(cached) !== 'active') return;
          const delayMs = Math.min(REFRESH_INTERVAL_MS, getRemainingValidityMs(cached));
          timer = setTimeout(() => dispatch(refreshEntitlement()), delayMs);
        },
      }),
    );
  };
}

function refreshOnForeground(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    services.appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void dispatch(refreshEntitlement());
    });
  };
}

function refreshOnReconnect(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    let wasOffline = false;
    function handleStatus(status: NetworkStatus): void {
      const isOffline = status === 'offline';
      if (wasOffline && !isOffline) void dispatch(refreshEntitlement());
      wasOffline = isOffline;
    }
    services.network.subscribe(handleStatus);
    services.network.getStatus().then(handleStatus, () => handleStatus('offline'));
  };
}

/** Loads the cached entitlement and keeps it fresh. It does not wait for the app store. */
export function initializeEntitlement(): AppThunk {
  return async (dispatch, _getState, { services, database }) => {
    const cached = await database.read(findEntitlement);
    if (cached) {
      dispatch(setEntitlement({ cached, monotonicTimeMs: services.clock.getMonotonicTimeMs() }));
    }
    dispatch(refreshOnTimer());
    dispatch(refreshOnForeground());
    dispatch(refreshOnReconnect());
    void dispatch(refreshEntitlement());
  };
}

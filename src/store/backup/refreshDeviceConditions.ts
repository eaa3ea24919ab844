import { setDeviceConditions } from './backupSlice';
import type { AppThunk } from '../types';

/** Reads the network and foreground states, whose change events a suspended app can miss. */
export function refreshDeviceConditions(): AppThunk {
  return async (dispatch, _getState, { services: { appLifecycle, network } }) => {
    const networkStatus = await network.getStatus().catch(() => 'offline' as const);
    dispatch(setDeviceConditions({ networkStatus, isInForeground: appLifecycle.isInForeground() }));
  };
}

import type { AppThunk } from '../types';

export function initializeEntitlement(): AppThunk {
  return async () => {};
}

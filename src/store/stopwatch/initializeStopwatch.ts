import type { AppThunk } from '../types';

export function initializeStopwatch(): AppThunk {
  return async () => {};
}

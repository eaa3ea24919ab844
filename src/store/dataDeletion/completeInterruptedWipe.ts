import type { AppThunk } from '../types';

export function completeInterruptedWipe(): AppThunk {
  return async () => {};
}

import type { AppThunk } from '../types';

export function initializeSolo(): AppThunk {
  return async () => {};
}

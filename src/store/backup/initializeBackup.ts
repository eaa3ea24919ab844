import type { AppThunk } from '../types';

export function initializeBackup(): AppThunk {
  return async () => {};
}

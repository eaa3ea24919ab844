import type { AppThunk } from '@/store/types';

export function loadLargeLibrary(): AppThunk {
  return async () => {};
}

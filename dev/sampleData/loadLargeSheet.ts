import type { AppThunk } from '@/store/types';

export function loadLargeSheet(): AppThunk {
  return async () => {};
}

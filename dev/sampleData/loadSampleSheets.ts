import type { AppThunk } from '@/store/types';

export function loadSampleSheets(): AppThunk {
  return async () => {};
}

import type { AppThunk } from '@/store/types';

export function loadSampleVideos(): AppThunk {
  return async () => {};
}

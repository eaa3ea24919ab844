import type { AppThunk } from '../types';

export function initializeVideos(): AppThunk {
  return async () => {};
}

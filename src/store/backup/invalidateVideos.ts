import type { UnknownAction } from '@reduxjs/toolkit';

import { databaseApi } from '../databaseApi';

/** Refreshes the queries that show backup states. While backup is on, it also runs the queue. */
export function invalidateVideos(): UnknownAction {
  return databaseApi.util.invalidateTags(['VideoList', 'Video']);
}

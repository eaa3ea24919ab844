import type { UnknownAction } from '@reduxjs/toolkit';

import { databaseApi } from '../databaseApi';

/** Refreshes every query that shows a backup state or a download, and requests a queue run. */
export function invalidateVideos(): UnknownAction {
  return databaseApi.util.invalidateTags(['VideoList', 'Video']);
}

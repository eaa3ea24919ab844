import { databaseApi } from '@/store/databaseApi';
import type { AppThunk } from '@/store/types';

import { generateSheet } from './generateSheet';

/** Adds a sheet of the maximum size, with 1,000,000 cells. */
export function loadLargeSheet(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const sheet = {
      id: services.crypto.createUuid(),
      name: 'Large sheet',
      nowMs: services.clock.getWallTimeMs(),
    };
    const size = { rowCount: 5000, columnCount: 1000, filledColumnCount: 200 };
    await database.write((session) => generateSheet(session, sheet, size));
    dispatch(databaseApi.util.invalidateTags(['SheetList']));
  };
}

import { getPickerDefaults } from '@/database/results/pickerDefaultsRepository';

import type { AppThunk } from '../types';
import { changeRunNames, selectRunNames } from './stopwatchSlice';

/**
 * Fills a blank event field with the event of the video that was last saved to the sheet. Trends
 * charts one event at a time, so a run without it would not appear beside the video's times.
 */
export function prefillEvent(sheetId: string | null): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (sheetId === null) return;
    const { event } = await database.read((session) => getPickerDefaults(session, sheetId));
    if (event !== null && selectRunNames(getState()).event === '')
      dispatch(changeRunNames({ event }));
  };
}

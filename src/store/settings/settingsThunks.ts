import { parseSettings, type Settings } from '@/domain/settings/settings';

import { showErrorToast } from '../toastSlice';
import type { AppThunk } from '../types';
import { mergeSettings } from './settingsSlice';

export const SETTINGS_STORAGE_KEY = 'settings';

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const json = await services.keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
    dispatch(mergeSettings(parseSettings(json)));
  };
}

/** Applies `changes` at once. If they cannot be stored, reverts them and shows an error. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { services }) => {
    const previousSettings = getState().settings;
    dispatch(mergeSettings(changes));
    try {
      const json = JSON.stringify(getState().settings);
      await services.keyValueStorage.setItem(SETTINGS_STORAGE_KEY, json);
    } catch (error) {
      dispatch(mergeSettings(previousSettings));
      dispatch(showErrorToast(error));
    }
  };
}

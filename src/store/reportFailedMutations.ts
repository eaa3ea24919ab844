import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import { isMutationAction } from './databaseApi';
import { showErrorToast } from './toastSlice';

/** Shows an error toast for every failed mutation, so no write fails unnoticed. */
export const reportFailedMutations: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isRejectedWithValue(action) && isMutationAction(action)) {
    store.dispatch(showErrorToast(action.payload));
  }
  return result;
};

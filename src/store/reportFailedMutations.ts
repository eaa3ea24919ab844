import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';

import { showErrorToast } from './toastSlice';

/** Shows an error toast for every failed mutation, so no write fails unnoticed. */
export const reportFailedMutations: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isRejectedWithValue(action)) {
    const request = action.meta.arg as { type?: string } | undefined;
    if (request?.type === 'mutation') store.dispatch(showErrorToast(action.payload));
  }
  return result;
};

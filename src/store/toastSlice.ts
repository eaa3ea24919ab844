import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { findUserMessage } from '@/domain/errors';

export type Toast = {
  message: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
};

type VisibleToast = Toast & { id: string };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as VisibleToast | null,
  reducers: {
    showToast: {
      prepare: (toast: Toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (_state, action: PayloadAction<VisibleToast>) => action.payload,
    },
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;

/** Shows the `userMessage` of `error`, or `fallbackMessage` if the error is unexpected. */
export function showErrorToast(
  error: unknown,
  fallbackMessage = 'That change could not be saved. Check your free storage and try again.',
): ReturnType<typeof showToast> {
  return showToast({ kind: 'error', message: findUserMessage(error) ?? fallbackMessage });
}

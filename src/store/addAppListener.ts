import { addListener } from '@reduxjs/toolkit';

import type { AppDispatch, RootState, StoreContext } from './types';

/** Creates an action that registers a listener with the store that dispatches it. */
export const addAppListener = addListener.withTypes<RootState, AppDispatch, StoreContext>();

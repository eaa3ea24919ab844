import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { createDatabase } from '@/database/Database';
import type { Services } from '@/services/Services';

import { initializeBackup } from './backup/initializeBackup';
import { databaseApi } from './databaseApi';
import { completeInterruptedWipe } from './dataDeletion/completeInterruptedWipe';
import { initializeEntitlement } from './entitlement/initializeEntitlement';
import { reportFailedMutations } from './reportFailedMutations';
import { rootReducer } from './rootReducer';
import { loadSettings } from './settings/settingsThunks';
import { initializeSolo } from './solo/initializeSolo';
import { initializeStopwatch } from './stopwatch/initializeStopwatch';
import type { AppDispatch, RootState, StoreContext } from './types';
import { initializeVideos } from './videos/initializeVideos';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createAppStore(context: StoreContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every cached frame table on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({ extra: context }).middleware)
        .concat(databaseApi.middleware, reportFailedMutations),
    // The default waits for an animation frame, which delays every query result by one frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

async function createInitializedStore(services: Services): Promise<AppStore> {
  const database = createDatabase(services.sqlite);
  // An empty task opens and migrates the database before anything else touches stored data.
  await database.read(async () => undefined);

  const store = createAppStore({ services, database });
  await store.dispatch(completeInterruptedWipe());
  await store.dispatch(loadSettings());
  await store.dispatch(initializeEntitlement());
  await store.dispatch(initializeVideos());
  await store.dispatch(initializeSolo());
  await store.dispatch(initializeStopwatch());
  await store.dispatch(initializeBackup());
  return store;
}

const storesByServices = new WeakMap<Services, Promise<AppStore>>();

/**
 * Resolves to the initialized store for `services`. The UI and the background task both call it
 * and share one store. After a failure, the next call starts again.
 */
export function startApp(services: Services): Promise<AppStore> {
  let store = storesByServices.get(services);
  if (!store) {
    store = createInitializedStore(services);
    storesByServices.set(services, store);
    store.catch(() => storesByServices.delete(services));
  }
  return store;
}

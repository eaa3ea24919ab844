import { startApp } from '@/store/startApp';

import { createTestServices } from './createTestServices';

/** Starts the store and the database without any UI. renderApp with the same services shares them. */
export async function startTestApp(services = createTestServices()) {
  const store = await startApp(services);
  const database = store.dispatch((_dispatch, _getState, context) => context.database);
  return { services, store, database };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

import { startApp } from '@/store/startApp';

import { createTestServices, relaunchServices } from './createTestServices';

/** Starts the store and the database without any UI. renderApp with the same services shares them. */
export async function startTestApp(services = createTestServices()) {
  const store = await startApp(services);
  const database = store.dispatch((_dispatch, _getState, context) => context.database);
  return { services, store, database };
}

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Kills the app after its pending writes, shifts the wall clock, and completes a new launch. */
export async function relaunchApp({ services }: TestApp, wallDeltaMs = 0) {
  await jest.advanceTimersByTimeAsync(0);
  services.clock.shiftWallTime(wallDeltaMs);
  const app = await startTestApp(relaunchServices(services));
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { MS_PER_DAY } from '@/domain/timeUnits';
import { MONTHLY_PRODUCT_ID } from '@dev/fakes/FakeBilling';
import { activatePremium, startPremiumApp } from '@dev/testing/activatePremium';
import { createTestServices } from '@dev/testing/createTestServices';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { selectPremiumStatus } from './entitlementSlice';
import { refreshEntitlement } from './entitlementThunks';
import { resetAppState } from '../rootReducer';

function getStatus({ store }: TestApp) {
  return selectPremiumStatus(store.getState());
}

async function startOfflinePremiumApp() {
  const app = await startPremiumApp();
  app.services.faults.setActive('offline');
  return app;
}

/** Returns to the foreground after the phone slept for `sleepMs`. */
async function resumeApp({ services }: TestApp, sleepMs: number) {
  services.appLifecycle.setInForeground(false);
  services.clock.shiftWallTime(sleepMs);
  services.appLifecycle.setInForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

describe('offline', () => {
  it.each([
    { elapsedMs: 7 * MS_PER_DAY - 1, expected: 'active' },
    { elapsedMs: 7 * MS_PER_DAY, expected: 'stale' },
  ])(
    'is $expected at a launch $elapsedMs ms after the last check',
    async ({ elapsedMs, expected }) => {
      const app = await relaunchApp(await startOfflinePremiumApp(), elapsedMs);

      expect(getStatus(app)).toBe(expected);
    },
  );

  it('becomes stale after exactly 7 days while the app stays open', async () => {
    const app = await startOfflinePremiumApp();

    await jest.advanceTimersByTimeAsync(7 * MS_PER_DAY - 1);
    expect(getStatus(app)).toBe('active');
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus(app)).toBe('stale');
  });

  it('counts the time that the phone slept', async () => {
    const app = await startOfflinePremiumApp();

    await resumeApp(app, 7 * MS_PER_DAY);

    expect(getStatus(app)).toBe('stale');
  });

  it('is not extended by setting the clock back while the app is open', async () => {
    const app = await startOfflinePremiumApp();
    await jest.advanceTimersByTimeAsync(6 * MS_PER_DAY);

    app.services.clock.shiftWallTime(-30 * MS_PER_DAY);
    await jest.advanceTimersByTimeAsync(MS_PER_DAY);

    expect(getStatus(app)).toBe('stale');
  });

  it('is not extended by setting the clock back between launches', async () => {
    const appOnDaySix = await relaunchApp(await startOfflinePremiumApp(), 6 * MS_PER_DAY);

    const appWithEarlierClock = await relaunchApp(appOnDaySix, -30 * MS_PER_DAY);
    const appOnDaySeven = await relaunchApp(appWithEarlierClock, MS_PER_DAY);

    expect(getStatus(appOnDaySeven)).toBe('stale');
  });

  it('stays stale after the clock is set back', async () => {
    const staleApp = await relaunchApp(await startOfflinePremiumApp(), 8 * MS_PER_DAY);

    expect(getStatus(await relaunchApp(staleApp, -8 * MS_PER_DAY))).toBe('stale');
  });

  it('becomes active again on reconnecting', async () => {
    const app = await relaunchApp(await startOfflinePremiumApp(), 8 * MS_PER_DAY);

    app.services.faults.setActive('offline', false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus(app)).toBe('active');
  });
});

describe('online', () => {
  it('finds a purchase from another phone on returning to the foreground', async () => {
    const app = await startTestApp();
    await app.services.billing.purchase(MONTHLY_PRODUCT_ID);

    await resumeApp(app, 0);

    expect(getStatus(app)).toBe('active');
  });

  it('expires when the store reports that the subscription ended', async () => {
    const app = await startPremiumApp();

    await resumeApp(app, 366 * MS_PER_DAY);

    expect(getStatus(app)).toBe('expired');
  });

  it('launches with the cached entitlement while the store does not respond', async () => {
    const app = await startPremiumApp();
    jest.spyOn(app.services.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));

    expect(getStatus(await relaunchApp(app, 0))).toBe('active');
  });

  it('ignores a response that was requested before a purchase', async () => {
    const services = createTestServices();
    const answer = Promise.withResolvers<Entitlement>();
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValue(answer.promise);
    const app = await startTestApp(services);
    await activatePremium(app);

    answer.resolve({ premium: false, expiresAt: null });
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus(app)).toBe('active');
  });

  it('grants a purchase although the cache cannot be written', async () => {
    const app = await startTestApp();
    app.services.faults.setActive('databaseFailure');

    await activatePremium(app);

    expect(getStatus(app)).toBe('active');
  });

  it('recovers the subscription after the app state is reset', async () => {
    const app = await startPremiumApp();
    app.store.dispatch(resetAppState());

    await app.store.dispatch(refreshEntitlement());

    expect(getStatus(app)).toBe('active');
  });
});

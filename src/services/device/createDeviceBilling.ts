import { type Billing, BillingError } from '../Billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable', 'this build has no billing provider');
}

/** The app links no billing library, so nothing can be bought and no user has premium. */
export function createDeviceBilling(): Billing {
  return {
    getProducts: rejectAsUnavailable,
    getEntitlement: async () => ({ premium: false, expiresAt: null }),
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
  };
}

import dayjs from 'dayjs';

import { type CachedEntitlement, getPremiumStatus } from './entitlement';

/** Returns the on-screen summary of the subscription. */
export function describeEntitlement(cached: CachedEntitlement | null): string {
  const expiryDate = cached?.expiresAt ? dayjs(cached.expiresAt).format('D MMM YYYY') : null;
  switch (getPremiumStatus(cached)) {
    case 'free':
      return 'Free plan. See what Premium adds';
    case 'active':
      return expiryDate ? `Active until ${expiryDate}` : 'Active';
    case 'expired':
      return `Ended on ${expiryDate}`;
    case 'stale':
      return 'Paused until you are back online';
  }
}

import { MS_PER_DAY } from '../timeUnits';

export const MAX_OFFLINE_DAYS = 7;
const MAX_AGE_MS = MAX_OFFLINE_DAYS * MS_PER_DAY;

/** The subscription as the app store reports it. An ended subscription keeps its `expiresAt`. */
export type Entitlement = { premium: boolean; expiresAt: number | null };

export type CachedEntitlement = Entitlement & {
  lastCheckedAt: number;
  /** The time since the last check. It is accumulated, so it never decreases with the clock. */
  ageMs: number;
  /** The wall time at which `ageMs` was last advanced. */
  ageUpdatedAt: number;
};

/** `stale` is a premium entitlement that could not be checked for MAX_OFFLINE_DAYS. */
export type PremiumStatus = 'free' | 'active' | 'expired' | 'stale';

export function createCachedEntitlement(
  { premium, expiresAt }: Entitlement,
  wallTimeMs: number,
): CachedEntitlement {
  return { premium, expiresAt, lastCheckedAt: wallTimeMs, ageMs: 0, ageUpdatedAt: wallTimeMs };
}

/**
 * Adds the time since the last update, by the clock that advanced further: the wall clock can be
 * set back, and the monotonic clock stops while the phone sleeps or the app is closed.
 */
export function advanceAge(
  cached: CachedEntitlement,
  wallTimeMs: number,
  monotonicDeltaMs: number,
): CachedEntitlement {
  const deltaMs = Math.max(wallTimeMs - cached.ageUpdatedAt, Math.ceil(monotonicDeltaMs));
  return { ...cached, ageMs: cached.ageMs + deltaMs, ageUpdatedAt: wallTimeMs };
}

/** Returns the time for which `cached` stays valid without another check. */
export function getRemainingValidityMs(cached: CachedEntitlement): number {
  return Math.max(0, MAX_AGE_MS - cached.ageMs);
}

/** Passing `expiresAt` does not end premium, because only a check can tell whether it renewed. */
export function getPremiumStatus(cached: CachedEntitlement | null): PremiumStatus {
  if (!cached) return 'free';
  if (!cached.premium) return cached.expiresAt === null ? 'free' : 'expired';
  return getRemainingValidityMs(cached) > 0 ? 'active' : 'stale';
}

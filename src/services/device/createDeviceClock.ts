import type { Clock } from '../Clock';

export function createDeviceClock(): Clock {
  return { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() };
}

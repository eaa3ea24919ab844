import { useSyncExternalStore } from 'react';

import { getDayStartMs } from '@/domain/getDayStartMs';

import { useServices } from './useServices';

/** Returns local midnight, read again on each render and on each return to the foreground. */
export function useTodayStartMs(): number {
  const { appLifecycle, clock } = useServices();
  return useSyncExternalStore(
    (onChange) => appLifecycle.subscribe(onChange),
    () => getDayStartMs(clock.getWallTimeMs()),
  );
}

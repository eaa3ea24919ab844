import { useRef } from 'react';

import { useServices } from './useServices';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs its action unless the previous one has just run. It is for controls
 * that replace each other under the finger, where a double tap would start and then stop.
 */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const { clock } = useServices();
  const lastRunTimeMs = useRef(-Infinity);
  return (action) => {
    const nowMs = clock.getMonotonicTimeMs();
    if (nowMs - lastRunTimeMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastRunTimeMs.current = nowMs;
    action();
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { type Checkpoint, getElapsedMs } from '@/domain/stopwatch/elapsedTime';
import { useServices } from '@/hooks/useServices';

/**
 * Returns the elapsed time of a running stopwatch, or null without a `checkpoint`. It re-renders
 * the caller on every animation frame, but only while the screen is focused.
 */
export function useElapsedTime(checkpoint: Checkpoint | null): number | null {
  const { clock } = useServices();
  const [monotonicMs, setMonotonicMs] = useState(() => clock.getMonotonicTimeMs());
  const isTicking = useIsFocused() && checkpoint !== null;

  useEffect(() => {
    if (!isTicking) return;
    let frameRequest = requestAnimationFrame(function handleFrame() {
      setMonotonicMs(clock.getMonotonicTimeMs());
      frameRequest = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [clock, isTicking]);

  return checkpoint && Math.round(getElapsedMs(checkpoint, monotonicMs));
}

import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Renders the calling component again every `intervalMs`. */
export function useMonotonicTimeMs(intervalMs: number): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getMonotonicTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getMonotonicTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timeMs;
}

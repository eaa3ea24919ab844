export type Lap = {
  lapNumber: number;
  durationMs: number;
  elapsedMs: number;
  extreme: 'fastest' | 'slowest' | null;
};

const FIRST_LAP_RING_PERIOD_MS = 60_000;

export function sumDurations(durationsMs: readonly number[]): number {
  return durationsMs.reduce((sumMs, durationMs) => sumMs + durationMs, 0);
}

/** Lists laps in order. Tied laps share an extreme, and there is none if all laps are equal. */
export function listLaps(lapsMs: readonly number[]): Lap[] {
  const minMs = Math.min(...lapsMs);
  const maxMs = Math.max(...lapsMs);

  function findExtreme(durationMs: number): Lap['extreme'] {
    if (minMs === maxMs) return null;
    if (durationMs === minMs) return 'fastest';
    return durationMs === maxMs ? 'slowest' : null;
  }

  let elapsedMs = 0;
  return lapsMs.map((durationMs, index) => {
    elapsedMs += durationMs;
    return { lapNumber: index + 1, durationMs, elapsedMs, extreme: findExtreme(durationMs) };
  });
}

/**
 * Returns the fill of the dial's ring, in [0, 1]. It is full when the current lap has lasted as
 * long as the previous one. During the first lap it fills once a minute.
 */
export function calculateLapProgress(currentLapMs: number, previousLapMs?: number): number {
  return previousLapMs === undefined
    ? (currentLapMs % FIRST_LAP_RING_PERIOD_MS) / FIRST_LAP_RING_PERIOD_MS
    : Math.min(1, currentLapMs / previousLapMs);
}

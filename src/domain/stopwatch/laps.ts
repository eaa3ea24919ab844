export type Lap = {
  lapNumber: number;
  durationMs: number;
  elapsedMs: number;
  extreme: 'fastest' | 'slowest' | null;
  /** True for the time from the last marked lap to the stop. */
  isLastLap: boolean;
};

const FIRST_LAP_RING_PERIOD_MS = 60_000;

export function sumDurations(durationsMs: readonly number[]): number {
  return durationsMs.reduce((sumMs, durationMs) => sumMs + durationMs, 0);
}

/**
 * Lists laps in order, with the last lap if `totalMs` leaves one. Tied laps share an extreme, and
 * there is none if all laps are equal. The last lap has none, because it can be a partial lap.
 */
export function listLaps(lapsMs: readonly number[], totalMs = 0): Lap[] {
  const minMs = Math.min(...lapsMs);
  const maxMs = Math.max(...lapsMs);

  function findExtreme(durationMs: number): Lap['extreme'] {
    if (minMs === maxMs) return null;
    if (durationMs === minMs) return 'fastest';
    return durationMs === maxMs ? 'slowest' : null;
  }

  let elapsedMs = 0;
  const laps = lapsMs.map((durationMs, index): Lap => {
    elapsedMs += durationMs;
    return {
      lapNumber: index + 1,
      durationMs,
      elapsedMs,
      extreme: findExtreme(durationMs),
      isLastLap: false,
    };
  });
  if (laps.length > 0 && totalMs > elapsedMs) {
    laps.push({
      lapNumber: laps.length + 1,
      durationMs: totalMs - elapsedMs,
      elapsedMs: totalMs,
      extreme: null,
      isLastLap: true,
    });
  }
  return laps;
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

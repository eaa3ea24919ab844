/** The values of both clocks at one instant. */
export type ClockReading = { wallMs: number; monotonicMs: number };

/** A run's elapsed time, not rounded, at the instant of a clock reading. */
export type Checkpoint = ClockReading & { elapsedMs: number };

/** The wall clock has whole milliseconds, so the clocks differ slightly without any sleep. */
const CLOCK_TOLERANCE_MS = 2;

/** A touch timestamp older than this is assumed to have another time base. */
const MAX_TOUCH_LATENCY_MS = 5000;

/** Moves `now` back to the instant of a touch. Returns `now` if the timestamp is implausible. */
export function getReadingAtTouch(
  now: ClockReading,
  touchTimestampMs = now.monotonicMs,
): ClockReading {
  const latencyMs = now.monotonicMs - touchTimestampMs;
  const isPlausible = latencyMs >= 0 && latencyMs <= MAX_TOUCH_LATENCY_MS;
  return isPlausible ? { wallMs: now.wallMs - latencyMs, monotonicMs: touchTimestampMs } : now;
}

/** Uses the monotonic clock alone, so a change of the system time has no effect. */
export function getElapsedMs(checkpoint: Checkpoint, monotonicMs: number): number {
  return checkpoint.elapsedMs + Math.max(0, monotonicMs - checkpoint.monotonicMs);
}

/** Advances `checkpoint` over an interval that the app spent in the foreground. */
export function advanceInForeground(checkpoint: Checkpoint, now: ClockReading): Checkpoint {
  return { ...now, elapsedMs: getElapsedMs(checkpoint, now.monotonicMs) };
}

/** Also adds the time that the monotonic clock missed while the phone slept. */
export function advanceAfterBackground(checkpoint: Checkpoint, now: ClockReading): Checkpoint {
  const missedMs = now.wallMs - checkpoint.wallMs - (now.monotonicMs - checkpoint.monotonicMs);
  const sleepMs = missedMs > CLOCK_TOLERANCE_MS ? missedMs : 0;
  return { ...now, elapsedMs: getElapsedMs(checkpoint, now.monotonicMs) + sleepMs };
}

/** Uses the wall clock alone, because the monotonic clock of a new process has another origin. */
export function advanceAfterRelaunch(checkpoint: Checkpoint, now: ClockReading): Checkpoint {
  return { ...now, elapsedMs: checkpoint.elapsedMs + Math.max(0, now.wallMs - checkpoint.wallMs) };
}

const INITIAL_FRAMES_PER_SEC = 8;
const DOUBLING_TIME_MS = 600;
const MAX_SPEED = 0.5;

/** Returns the frames per second of a held frame button. It accelerates up to half speed. */
export function calculateHoldRate(holdDurationMs: number, frameIntervalMs: number): number {
  const acceleratedRate = INITIAL_FRAMES_PER_SEC * 2 ** (holdDurationMs / DOUBLING_TIME_MS);
  return Math.min(acceleratedRate, (MAX_SPEED * 1000) / frameIntervalMs);
}

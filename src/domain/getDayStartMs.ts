/** Returns the local midnight at or before `timeMs`. */
export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

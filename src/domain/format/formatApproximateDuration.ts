/** Formats an estimate as "45 s", "52 min" or "1 h 6 min". */
export function formatApproximateDuration(durationSec: number): string {
  if (durationSec < 60) return `${durationSec} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

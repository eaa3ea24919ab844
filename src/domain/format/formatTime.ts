function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Formats whole seconds as m:ss, or h:mm:ss from one hour. Fractions are truncated. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0 ? `${hours}:${padNumber(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats as m:ss.SSS, or h:mm:ss.SSS from one hour. */
export function formatTime(timeMs: number): string {
  const absoluteMs = Math.round(Math.abs(timeMs));
  const sign = timeMs < 0 && absoluteMs > 0 ? '-' : '';
  return `${sign}${formatDuration(absoluteMs)}.${padNumber(absoluteMs % 1000, 3)}`;
}

/** Formats as seconds with three decimals, such as 62.300. */
export function formatSeconds(timeMs: number): string {
  return (Math.round(timeMs) / 1000).toFixed(3);
}

/** Formats a signed difference: +0.560 under a minute, +1:02.300 from one minute. */
export function formatGap(gapMs: number): string {
  const absoluteMs = Math.round(Math.abs(gapMs));
  const sign = gapMs < 0 && absoluteMs > 0 ? '-' : '+';
  return sign + (absoluteMs < 60_000 ? formatSeconds(absoluteMs) : formatTime(absoluteMs));
}

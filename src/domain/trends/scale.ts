export type Interval = { start: number; end: number };

/** Returns the linear map from `domain` to `range`. A zero-length domain maps to the center. */
export function createScale(domain: Interval, range: Interval): (value: number) => number {
  if (domain.start === domain.end) return () => (range.start + range.end) / 2;
  const factor = (range.end - range.start) / (domain.end - domain.start);
  return (value) => range.start + (value - domain.start) * factor;
}

/** Returns the interval from the lowest to the highest of `values`, which must not be empty. */
export function getExtent(values: readonly number[]): Interval {
  return { start: Math.min(...values), end: Math.max(...values) };
}

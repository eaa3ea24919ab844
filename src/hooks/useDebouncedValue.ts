import { useEffect, useState } from 'react';

/** Returns the latest `value` that stayed unchanged for `delayMs`, or null until one has. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | null {
  const [debouncedValue, setDebouncedValue] = useState<Value | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}

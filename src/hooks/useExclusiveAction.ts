import { useRef, useState } from 'react';

type Action<Args extends unknown[]> = (...args: Args) => Promise<void>;

/** Wraps `action` so that calls are ignored while one is pending: a double tap runs it once. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => PromiseLike<unknown>,
): [runAction: Action<Args>, isPending: boolean] {
  // State alone would admit a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}

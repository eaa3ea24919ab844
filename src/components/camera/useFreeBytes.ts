import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const POLL_INTERVAL_MS = 3000;

/** Polls the free storage while the calling screen is focused. Returns null while it is unknown. */
export function useFreeBytes(): number | null {
  const { files } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      function readFreeBytes(): void {
        files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
      }
      readFreeBytes();
      const timer = setInterval(readFreeBytes, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [files]),
  );
  return freeBytes;
}

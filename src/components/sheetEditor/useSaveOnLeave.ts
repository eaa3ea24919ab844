import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

/** Calls `saveChanges` when the app enters the background and when the component unmounts. */
export function useSaveOnLeave(saveChanges: () => unknown): void {
  const { appLifecycle } = useServices();
  const handleLeave = useEffectEvent(saveChanges);
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) handleLeave();
    });
    return () => {
      unsubscribe();
      handleLeave();
    };
  }, [appLifecycle]);
}

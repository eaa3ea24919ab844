import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { describeSheets } from '@/domain/results/describeWrite';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { consumeStaleVideoRecord } from '@/store/results/staleVideoRecord';

/** On the first screen of a launch, reports rows that were stale when the app was last closed. */
export function useStaleSheetReminder(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();

  const showReminder = useEffectEvent(async () => {
    const staleVideo = navigation.isFocused() && (await dispatch(consumeStaleVideoRecord()));
    if (!staleVideo) return;
    const isConfirmed = await showConfirmation({
      title: 'A sheet is out of date',
      message: `You changed a video’s marks after saving them to ${describeSheets(staleVideo.staleSheets)}.`,
      confirmLabel: 'Open video',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) router.navigate(`/video/${staleVideo.videoId}`);
  });

  useEffect(() => {
    showReminder().catch(console.warn);
  }, []);
}

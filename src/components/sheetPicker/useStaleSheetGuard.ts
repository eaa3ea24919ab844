import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { describeSheets } from '@/domain/results/describeWrite';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useGetSaveStatusQuery } from '@/store/results/resultsApi';
import { recordStaleVideo } from '@/store/results/staleVideoRecord';

import { useSheetUpdate } from './useSheetUpdate';

/** Asks before the calling screen is left while a sheet holds outdated rows of the video. */
export function useStaleSheetGuard(videoId: string): void {
  const dispatch = useAppDispatch();
  const { showChoice } = useDialogs();
  const updateSheets = useSheetUpdate(videoId);
  const [isLeaving, setIsLeaving] = useState(false);
  const { mayBeStale, refetch } = useGetSaveStatusQuery(videoId, {
    // While a refetch is pending, the change that caused it is not in `data` yet.
    selectFromResult: ({ data, isFetching }) => ({
      mayBeStale: data?.linkedSheets.some(({ isStale }) => isStale || isFetching) ?? false,
    }),
  });

  const [requestLeave] = useExclusiveAction(async (repeatNavigation: () => void) => {
    function leaveScreen(): void {
      setIsLeaving(true);
      repeatNavigation();
    }

    const { data: saveStatus } = await refetch();
    const staleSheets = saveStatus?.linkedSheets.filter(({ isStale }) => isStale) ?? [];
    if (!saveStatus || staleSheets.length === 0) return leaveScreen();

    const choice = await showChoice({
      title: 'Update the sheet?',
      message: `The results have changed since you saved them to ${describeSheets(staleSheets)}.`,
      choices: [
        { label: 'Update and leave', value: 'update' },
        { label: 'Leave without updating', value: 'leave', isDestructive: true },
      ],
    });
    if (choice === 'leave') leaveScreen();
    if (choice === 'update') {
      await updateSheets(saveStatus, (writeStatus) => {
        if (writeStatus === 'written') leaveScreen();
      });
    }
  });

  usePreventRemove(mayBeStale && !isLeaving, ({ repeat }) => requestLeave(repeat));

  // Closing the app bypasses the question, so useStaleSheetReminder asks at the next launch.
  useEffect(
    () => (mayBeStale ? dispatch(recordStaleVideo(videoId)) : undefined),
    [dispatch, mayBeStale, videoId],
  );
}

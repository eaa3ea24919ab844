import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { beginTimingActivity, endTimingActivity } from '@/store/activitySlice';

import { useAppDispatch } from './useAppStore';

/** Pauses uploads while the calling screen is focused, so they take no time from its frames. */
export function useTimingActivity(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(beginTimingActivity());
      return () => {
        dispatch(endTimingActivity());
      };
    }, [dispatch]),
  );
}

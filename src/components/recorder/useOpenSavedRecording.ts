import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { showToast } from '@/store/toastSlice';

import type { RecorderState } from './useRecorder';

const EARLY_END_MESSAGES = {
  storageFull: 'Storage is full, so recording stopped. Everything filmed so far is saved.',
  interrupted: 'Recording was interrupted. Everything filmed so far is saved.',
};

/** Replaces the Recorder with the Marker Editor once the clip is saved and the app is visible. */
export function useOpenSavedRecording(state: RecorderState): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  useFocusEffect(
    useCallback(() => {
      if (state.status !== 'saved' || !isInForeground) return;
      if (state.endReason !== 'stopped') {
        dispatch(showToast({ message: EARLY_END_MESSAGES[state.endReason] }));
      }
      router.replace(`/video/${state.videoId}`);
    }, [dispatch, isInForeground, state]),
  );
}

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { CloudUsage } from '@/domain/backup/types';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  selectIdentity,
  selectIsInForeground,
  selectIsOnline,
  selectUsage,
} from '@/store/backup/backupSlice';
import { subscribeToUsage } from '@/store/backup/subscribeToUsage';

/** Connects to the server while the screen is visible, so mount it only after the user opts in. */
export function useCloudUsage(): CloudUsage | null {
  const dispatch = useAppDispatch();
  const credentials = useAppSelector((state) => selectIdentity(state)?.current);
  const canConnect = useAppSelector(
    (state) => selectIsOnline(state) && selectIsInForeground(state),
  );
  useFocusEffect(
    useCallback(
      () => (credentials && canConnect ? dispatch(subscribeToUsage(credentials)) : undefined),
      [canConnect, credentials, dispatch],
    ),
  );
  return useAppSelector(selectUsage);
}

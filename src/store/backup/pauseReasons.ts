import type { PauseReason } from '@/domain/backup/transfer';

import { selectIsTimingActive } from '../activitySlice';
import { selectHasAccess } from '../entitlement/entitlementSlice';
import { selectIsStopwatchRunning } from '../stopwatch/stopwatchSlice';
import type { RootState } from '../types';

export function selectDownloadPauseReason(state: RootState): PauseReason | null {
  const { networkStatus, isInForeground } = state.backup;
  if (networkStatus === 'offline') return 'offline';
  if (networkStatus === 'cellular' && state.settings.isBackupWifiOnly) return 'cellular';
  // A screen stays focused while the app is in the background.
  const isTimingScreenVisible = isInForeground && selectIsTimingActive(state);
  return isTimingScreenVisible || selectIsStopwatchRunning(state) ? 'timing' : null;
}

export function selectUploadPauseReason(state: RootState): PauseReason | null {
  if (!state.settings.isBackupEnabled) return 'disabled';
  if (!selectHasAccess(state, { feature: 'backup' })) return 'premium';
  return selectDownloadPauseReason(state);
}

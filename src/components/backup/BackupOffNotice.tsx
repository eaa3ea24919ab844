import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settings/settingsSlice';

import { Notice } from '../ui/Notice';

export function BackupOffNotice(): ReactNode {
  const { isBackupEnabled } = useAppSelector(selectSettings);
  if (isBackupEnabled) return null;
  return <Notice message="Cloud backup is off, so new videos and marks are not being backed up." />;
}

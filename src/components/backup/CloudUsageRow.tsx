import type { ReactNode } from 'react';

import { formatBytes } from '@/domain/format/formatQuantity';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOnline } from '@/store/backup/backupSlice';

import { useCloudUsage } from './useCloudUsage';
import { ListRow } from '../ui/ListRow';

export function CloudUsageRow(): ReactNode {
  const usage = useCloudUsage();
  const placeholder = useAppSelector(selectIsOnline) ? 'Not known yet' : 'Offline';
  return (
    <ListRow
      icon="server-outline"
      title="Cloud storage"
      value={
        usage ? `${formatBytes(usage.usedBytes)} of ${formatBytes(usage.quotaBytes)}` : placeholder
      }
      testID="cloud-usage"
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { countDownloads } from '@/domain/backup/restore';
import { formatInteger } from '@/domain/format/formatQuantity';
import { useListDownloadsQuery } from '@/store/restore/restoreApi';

import { ListRow } from '../ui/ListRow';

export function RestoreRow(): ReactNode {
  const { data: downloads = [] } = useListDownloadsQuery();
  const { doneCount } = countDownloads(downloads);
  const progress = `${formatInteger(doneCount)} of ${formatInteger(downloads.length)}`;
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Restore videos"
      value={downloads.length > 0 ? progress : undefined}
      testID="open-restore"
      onPress={() => router.navigate('/backup/restore')}
    />
  );
}

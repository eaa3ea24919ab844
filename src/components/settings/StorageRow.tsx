import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { formatBytes } from '@/domain/format/formatQuantity';
import { useGetStorageUsageQuery } from '@/store/storage/storageApi';

import { StorageBreakdown } from './StorageBreakdown';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { Overlay } from '../ui/Overlay';

export function StorageRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // Measuring lists every clip, so the tab measures each time that it is shown and never while hidden.
  const isFocused = useIsFocused();
  const {
    data: usage,
    isError,
    refetch,
  } = useGetStorageUsageQuery(undefined, {
    skip: !isFocused,
    refetchOnMountOrArgChange: true,
  });

  function renderBreakdown(): ReactNode {
    if (isError) {
      return (
        <Notice
          kind="error"
          message="Storage could not be measured."
          action={{ label: 'Try again', onPress: refetch }}
        />
      );
    }
    return usage ? <StorageBreakdown usage={usage} /> : <LoadingState />;
  }

  return (
    <>
      <ListRow
        icon="pie-chart-outline"
        title="Storage used"
        value={usage && formatBytes(usage.totalBytes)}
        testID="storage-used"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay>
          <BottomSheet title="Storage used" testID="storage-sheet" onClose={() => setIsOpen(false)}>
            {renderBreakdown()}
          </BottomSheet>
        </Overlay>
      )}
    </>
  );
}

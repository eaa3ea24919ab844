import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { countDownloads } from '@/domain/backup/restore';
import type { Download } from '@/domain/backup/types';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectTransfer } from '@/store/backup/backupSlice';
import { useCloseRestoreMutation, useRetryDownloadsMutation } from '@/store/restore/restoreApi';

import { BackupList } from './BackupList';
import { FAILURE_MESSAGES } from './backupMessages';
import { RestoreStatus } from './RestoreStatus';
import { TransferRing } from './TransferRing';
import { Button } from '../ui/Button';
import type { ListRowProps } from '../ui/ListRow';

export function RestoreProgress({ downloads }: { downloads: readonly Download[] }): ReactNode {
  const dialogs = useDialogs();
  const activeVideoId = useAppSelector((state) => selectTransfer(state)?.videoId);
  const [retryDownloads] = useRetryDownloadsMutation();
  const [closeRestore] = useCloseRestoreMutation();
  const { failedCount, pendingCount } = countDownloads(downloads);
  const isRunning = pendingCount > 0;

  function confirmStop(): Promise<boolean> {
    return dialogs.showConfirmation({
      title: 'Stop restoring?',
      message: 'The videos restored so far stay on this phone. The others stay in your backup.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
    });
  }

  const [endRestore] = useExclusiveAction(async () => {
    if (isRunning && !(await confirmStop())) return;
    const { error } = await closeRestore();
    if (!error) router.dismissTo('/');
  });

  function getRowProps({ videoId, isDone, failureReason }: Download): Partial<ListRowProps> {
    if (isDone) return { value: 'Restored' };
    if (failureReason) {
      return {
        icon: 'alert-circle-outline',
        color: 'error',
        description: FAILURE_MESSAGES[failureReason],
      };
    }
    if (videoId !== activeVideoId) return { value: 'Waiting' };
    return { trailing: <TransferRing videoId={videoId} label="Downloading" /> };
  }

  return (
    <BackupList
      backups={downloads}
      getRowProps={getRowProps}
      header={<RestoreStatus downloads={downloads} />}
    >
      {failedCount > 0 && (
        <Button label="Retry" testID="retry-restore" onPress={() => retryDownloads()} />
      )}
      <Button
        label={isRunning ? 'Stop restoring' : 'Show my videos'}
        variant={isRunning || failedCount > 0 ? 'secondary' : 'primary'}
        testID="close-restore"
        onPress={() => endRestore()}
      />
    </BackupList>
  );
}

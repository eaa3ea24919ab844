import type { ReactNode } from 'react';

import { type RestorePlan } from '@/domain/backup/restore';
import { formatBytes, formatCount } from '@/domain/format/formatQuantity';
import { sumSizeBytes } from '@/domain/sumSizeBytes';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useGoBack } from '@/hooks/useGoBack';
import { selectInstallId } from '@/store/backup/backupSlice';
import { useStartRestoreMutation } from '@/store/restore/restoreApi';
import { showToast } from '@/store/toastSlice';

import { BackupList } from './BackupList';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

export function RestorePreview({
  plan,
  onCancel,
}: {
  plan: RestorePlan;
  onCancel(): void;
}): ReactNode {
  const { credentials, missingBackups, presentBackups, shortfallBytes } = plan;
  const dispatch = useAppDispatch();
  const goBack = useGoBack('/settings');
  const isOwnAccount = useAppSelector(selectInstallId) === credentials.installId;
  const [startRestore] = useStartRestoreMutation();
  const backups = [...missingBackups, ...presentBackups];
  const hasDownloads = missingBackups.length > 0;

  const [applyPlan, isStarting] = useExclusiveAction(async () => {
    const { error } = await startRestore(plan);
    if (error || hasDownloads) return;
    dispatch(showToast({ kind: 'success', message: 'This phone now uses this backup' }));
    goBack();
  });

  if (backups.length === 0) {
    return (
      <StateMessage
        icon="cloud"
        title="This backup is empty"
        message="No video has finished uploading with this code. Check cloud backup on the phone that has your videos."
      >
        <Button label="Enter another code" variant="secondary" onPress={onCancel} />
      </StateMessage>
    );
  }

  const header = (
    <>
      <AppText role="heading" variant="title">
        {formatCount(backups.length, 'video')} found
      </AppText>
      <AppText color="onSurfaceSecondary">
        {hasDownloads
          ? `${formatBytes(sumSizeBytes(missingBackups))} to download. Sheets are not part of the backup.`
          : 'Everything in this backup is already on this phone.'}
      </AppText>
      {shortfallBytes > 0 && (
        <Notice
          kind="warning"
          message={`Free up ${formatBytes(shortfallBytes)} to restore everything. The newest videos are restored first.`}
        />
      )}
      {!isOwnAccount && (
        <Notice message="This code replaces this phone’s recovery code. The videos already here stay. Deleting on either phone also deletes from the backup." />
      )}
    </>
  );

  return (
    <BackupList
      backups={backups}
      getRowProps={(backup) => (presentBackups.includes(backup) ? { value: 'On this phone' } : {})}
      header={header}
    >
      {isOwnAccount && !hasDownloads ? (
        <Button label="Done" onPress={goBack} />
      ) : (
        <Button
          label={
            hasDownloads
              ? `Restore ${formatCount(missingBackups.length, 'video')}`
              : 'Use this backup'
          }
          isLoading={isStarting}
          testID="start-restore"
          onPress={() => applyPlan()}
        />
      )}
    </BackupList>
  );
}

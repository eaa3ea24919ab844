import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isRetryable } from '@/domain/backup/transfer';
import type { Video } from '@/domain/video/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useGetBackupSummaryQuery, useRetryUploadsMutation } from '@/store/backup/backupApi';
import { sizes } from '@/theme';

import { FAILURE_MESSAGES } from './backupMessages';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Retries a failed upload. If a retry alone is unlikely to succeed, it first says why. */
export function RetryBadge({ video }: { video: Pick<Video, 'id' | 'title'> }): ReactNode {
  const dialogs = useDialogs();
  const { data: summary } = useGetBackupSummaryQuery();
  const [retryUploads] = useRetryUploadsMutation();
  const reason = summary?.failures.find(({ videoId }) => videoId === video.id)?.reason;

  async function confirmRetry(): Promise<boolean> {
    if (!reason || isRetryable(reason)) return true;
    return dialogs.showConfirmation({
      title: 'Backup failed',
      message: FAILURE_MESSAGES[reason],
      confirmLabel: 'Retry',
    });
  }

  const [retryUpload] = useExclusiveAction(async () => {
    if (await confirmRetry()) await retryUploads({ videoId: video.id });
  });

  return (
    <Touchable
      aria-label={`Retry backup of ${video.title}`}
      accessibilityHint={reason && FAILURE_MESSAGES[reason]}
      testID="retry-backup"
      style={styles.badge}
      onPress={() => retryUpload()}
    >
      <AppText variant="labelStrong" color="error">
        Retry
      </AppText>
      <Icon name="cloud-offline-outline" size={18} color="error" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDownloads, sumTransferredBytes } from '@/domain/backup/restore';
import type { Download } from '@/domain/backup/types';
import { formatBytes, formatCount, formatInteger } from '@/domain/format/formatQuantity';
import { sumSizeBytes } from '@/domain/sumSizeBytes';
import { useAppSelector } from '@/hooks/useAppStore';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { selectTransfer } from '@/store/backup/backupSlice';
import { selectDownloadPauseReason } from '@/store/backup/pauseReasons';
import { spacing } from '@/theme';

import { PAUSE_MESSAGES } from './backupMessages';
import { BackupOffNotice } from './BackupOffNotice';
import { WifiOnlyRow } from './WifiOnlyRow';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ProgressRing } from '../ui/ProgressRing';

/** The overall progress of a restore, and what it waits for. */
export function RestoreStatus({ downloads }: { downloads: readonly Download[] }): ReactNode {
  const transfer = useAppSelector(selectTransfer);
  const pauseReason = useAppSelector(selectDownloadPauseReason);
  const { doneCount, failedCount, pendingCount } = countDownloads(downloads);
  const transferredBytes = sumTransferredBytes(downloads, transfer);
  const totalBytes = sumSizeBytes(downloads);
  const isComplete = doneCount === downloads.length;
  useKeepAwake(pendingCount > 0 && pauseReason === null);

  function getTitle(): string {
    if (pendingCount > 0)
      return pauseReason ? PAUSE_MESSAGES[pauseReason] : 'Restoring your videos';
    if (failedCount > 0) return `${formatCount(failedCount, 'video')} not restored`;
    return `${formatCount(doneCount, 'video')} restored`;
  }

  return (
    <>
      <View style={styles.status}>
        <ProgressRing
          size={132}
          progress={transferredBytes / totalBytes}
          color={isComplete ? 'success' : 'accent'}
        >
          {isComplete ? (
            <Icon name="checkmark" size={56} color="success" />
          ) : (
            <AppText variant="titleLarge">
              {Math.floor((100 * transferredBytes) / totalBytes)}%
            </AppText>
          )}
        </ProgressRing>
        <AppText role="heading" aria-live="polite" variant="title" style={styles.title}>
          {getTitle()}
        </AppText>
        <AppText variant="label" color="onSurfaceMuted" style={styles.details}>
          {formatInteger(doneCount)} of {formatCount(downloads.length, 'video')} ·{' '}
          {formatBytes(transferredBytes)} of {formatBytes(totalBytes)}
          {pendingCount > 0 && '\nYou can leave this screen. The restore carries on.'}
        </AppText>
      </View>
      {isComplete && <BackupOffNotice />}
      {pendingCount > 0 && pauseReason === 'cellular' && (
        <ListGroup>
          <WifiOnlyRow />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center' },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  details: { marginTop: spacing.xs, textAlign: 'center' },
});

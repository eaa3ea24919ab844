import type { FailureReason, PauseReason } from '@/domain/backup/transfer';
import type { BackupSummary } from '@/domain/backup/types';
import { formatCount, formatInteger } from '@/domain/format/formatQuantity';

export const BACKUP_SCOPE_MESSAGE =
  'The backup holds your videos and their marks. Sheets are not part of the backup.';

export const BACKUP_UNAVAILABLE_MESSAGE =
  'Cloud backup is not available in this version of Splitframe.';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  unreachable: 'The backup service could not be reached.',
  serverError: 'The backup service had a problem.',
  localError: 'This phone’s storage could not be read or written.',
  quotaExceeded: 'Your cloud storage is full. Delete videos you no longer need to make room.',
  clipTooLarge: 'The video is larger than cloud backup allows.',
  serverFull: 'The backup service is out of space for now. Try again later.',
  missingFile:
    'The video’s file is missing from this phone. If you backed it up before, use Restore videos in Settings.',
  missingBackup: 'The video is no longer in the backup.',
  invalidClip: 'The backed-up file could not be read as a video.',
  storageFull: 'This phone does not have enough free storage.',
};

export const PAUSE_MESSAGES: Record<PauseReason, string> = {
  disabled: 'Backup is off',
  premium: 'Paused without Premium',
  offline: 'Waiting for a connection',
  cellular: 'Waiting for Wi-Fi',
  timing: 'Paused while you are timing',
};

export function describeBackupSummary(
  { storedCount, waitingCount, failures }: BackupSummary,
  pauseReason: PauseReason | null,
): string {
  const totalCount = storedCount + waitingCount + failures.length;
  if (totalCount === 0) return 'No videos to back up yet';
  const total = formatCount(totalCount, 'video');
  if (storedCount === totalCount) return `${total} backed up`;

  const progress = `${formatInteger(storedCount)} of ${total} backed up`;
  return pauseReason && waitingCount > 0 ? `${progress}\n${PAUSE_MESSAGES[pauseReason]}` : progress;
}

/** Names each distinct reason once. */
export function describeFailures(failures: BackupSummary['failures']): string {
  const messages = new Set(failures.map(({ reason }) => FAILURE_MESSAGES[reason]));
  return [`${formatCount(failures.length, 'video')} could not be backed up.`, ...messages].join(
    ' ',
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePremiumGate } from '@/components/premium/usePremiumGate';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useGetBackupSummaryQuery, useRetryUploadsMutation } from '@/store/backup/backupApi';
import { selectUploadPauseReason } from '@/store/backup/pauseReasons';
import { updateSettings } from '@/store/settings/settingsThunks';
import { spacing } from '@/theme';

import {
  BACKUP_SCOPE_MESSAGE,
  BACKUP_UNAVAILABLE_MESSAGE,
  describeBackupSummary,
  describeFailures,
} from './backupMessages';
import { CloudUsageRow } from './CloudUsageRow';
import { NewCodeNotice } from './NewCodeNotice';
import { RestoreRow } from './RestoreRow';
import { WifiOnlyRow } from './WifiOnlyRow';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';

function BackupControls(): ReactNode {
  const dispatch = useAppDispatch();
  const runWithAccess = usePremiumGate();
  const pauseReason = useAppSelector(selectUploadPauseReason);
  const { data: summary } = useGetBackupSummaryQuery();
  const [retryUploads] = useRetryUploadsMutation();
  const isEnabled = pauseReason !== 'disabled';
  const { storedCount = 0, failures = [] } = summary ?? {};

  function changeBackup(isBackupEnabled: boolean): void {
    const saveSetting = (): unknown => dispatch(updateSettings({ isBackupEnabled }));
    if (isBackupEnabled) runWithAccess({ feature: 'backup' }, saveSetting);
    else saveSetting();
  }

  return (
    <View style={styles.controls}>
      <NewCodeNotice />
      <ListGroup>
        <SwitchRow
          icon="cloud-outline"
          title="Cloud backup"
          description={
            isEnabled && summary ? describeBackupSummary(summary, pauseReason) : undefined
          }
          testID="backup-enabled"
          isOn={isEnabled}
          onChange={changeBackup}
        />
        <WifiOnlyRow />
        {(isEnabled || storedCount > 0) && <CloudUsageRow />}
        <ListRow
          icon="key-outline"
          title="Recovery code"
          testID="open-recovery-code"
          onPress={() => router.navigate('/backup/recovery-code')}
        />
        <RestoreRow />
      </ListGroup>
      {pauseReason === 'premium' && (
        <Notice
          kind="warning"
          message="Backup is paused without Premium. Videos that are already backed up can still be restored."
          action={{ label: 'Premium', onPress: () => router.navigate('/premium') }}
        />
      )}
      {isEnabled && failures.length > 0 && (
        <Notice
          kind="error"
          message={describeFailures(failures)}
          action={{ label: 'Retry', onPress: () => retryUploads({}) }}
          testID="backup-failures"
        />
      )}
      <AppText variant="caption" color="onSurfaceMuted" style={styles.scope}>
        {BACKUP_SCOPE_MESSAGE}
      </AppText>
    </View>
  );
}

export function BackupSection(): ReactNode {
  const { server } = useServices();
  return (
    <>
      <SectionLabel>Backup</SectionLabel>
      {server.baseUrl === null ? (
        <Notice message={BACKUP_UNAVAILABLE_MESSAGE} />
      ) : (
        <BackupControls />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  scope: { paddingHorizontal: spacing.xs },
});

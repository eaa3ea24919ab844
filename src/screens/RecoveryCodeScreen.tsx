import { type ReactNode, useState } from 'react';

import { BACKUP_SCOPE_MESSAGE } from '@/components/backup/backupMessages';
import { BackupOffNotice } from '@/components/backup/BackupOffNotice';
import { BackupPage } from '@/components/backup/BackupPage';
import { RecoveryCodeCard } from '@/components/backup/RecoveryCodeCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCopyText } from '@/hooks/useCopyText';
import { useGoBack } from '@/hooks/useGoBack';
import { getBackupQueue } from '@/store/backup/BackupQueue';
import { selectIdentity } from '@/store/backup/backupSlice';

function RecoveryCodePage({ code }: { code: string }): ReactNode {
  const copyText = useCopyText();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <BackupPage
      icon="key"
      title="The key to your backup"
      message="Enter this code on another phone to restore your videos. Keep a copy away from this phone: a lost code cannot be replaced."
      action={
        isRevealed ? (
          <Button
            label="Copy code"
            icon="copy-outline"
            testID="copy-code"
            onPress={() => copyText('Recovery code', code)}
          />
        ) : (
          <Button
            label="Show code"
            icon="eye-outline"
            testID="show-code"
            onPress={() => setIsRevealed(true)}
          />
        )
      }
    >
      <RecoveryCodeCard code={code} isRevealed={isRevealed} />
      <Notice kind="warning" message="Anyone with this code can download or delete your backup." />
      <BackupOffNotice />
      <AppText variant="caption" color="onSurfaceMuted">
        {BACKUP_SCOPE_MESSAGE}
      </AppText>
    </BackupPage>
  );
}

export function RecoveryCodeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack('/settings');
  const identity = useAppSelector(selectIdentity);
  return (
    <Screen hasGlow>
      <ScreenHeader title="Recovery code" onBack={goBack} />
      {identity ? (
        <RecoveryCodePage code={formatRecoveryCode(identity.current.secret)} />
      ) : (
        <ErrorState
          title="Your code could not be read"
          error={null}
          onRetry={() => dispatch(getBackupQueue()).requestImmediateRun()}
        />
      )}
    </Screen>
  );
}

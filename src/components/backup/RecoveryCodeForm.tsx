import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import type { RestorePlan } from '@/domain/backup/restore';
import { findUserMessage } from '@/domain/errors';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectIdentity } from '@/store/backup/backupSlice';
import { planRestore } from '@/store/restore/planRestore';
import { textVariants } from '@/theme';

import { BACKUP_SCOPE_MESSAGE } from './backupMessages';
import { BackupPage } from './BackupPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TextField } from '../ui/TextField';

type RecoveryCodeFormProps = {
  code: string;
  onChangeCode(code: string): void;
  onPlan(plan: RestorePlan): void;
};

export function RecoveryCodeForm({ code, onChangeCode, onPlan }: RecoveryCodeFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const identity = useAppSelector(selectIdentity);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [findBackups, isSearching] = useExclusiveAction(async (recoveryCode: string) => {
    setErrorMessage(null);
    try {
      onPlan(await dispatch(planRestore(recoveryCode)));
    } catch (error) {
      setErrorMessage(findUserMessage(error) ?? 'The backup could not be opened. Try again.');
    }
  });

  return (
    <BackupPage
      icon="cloud-download"
      title="Bring your videos back"
      message="Enter the recovery code from Settings on the phone that made the backup. You don’t need Premium."
      action={
        <Button
          label="Find my videos"
          isLoading={isSearching}
          testID="find-backups"
          onPress={() => findBackups(code)}
        />
      }
    >
      <TextField
        label="Recovery code"
        placeholder="Type or paste 30 characters"
        value={code}
        errorMessage={errorMessage}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="search"
        submitBehavior="blurAndSubmit"
        testID="recovery-code-input"
        style={styles.input}
        onChangeText={(text) => {
          setErrorMessage(null);
          onChangeCode(text);
        }}
        onSubmitEditing={() => findBackups(code)}
      />
      {identity && (
        <ListGroup>
          <ListRow
            icon="phone-portrait-outline"
            title="Use this phone’s own code"
            description="For videos that are missing from this phone"
            disabled={isSearching}
            testID="use-own-code"
            onPress={() => findBackups(formatRecoveryCode(identity.current.secret))}
          />
        </ListGroup>
      )}
      <AppText variant="caption" color="onSurfaceMuted">
        {BACKUP_SCOPE_MESSAGE}
      </AppText>
    </BackupPage>
  );
}

const styles = StyleSheet.create({
  input: { ...textVariants.time, minHeight: 76, letterSpacing: 1, textAlignVertical: 'top' },
});

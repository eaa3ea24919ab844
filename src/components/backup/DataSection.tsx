import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCopyText } from '@/hooks/useCopyText';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { selectInstallId } from '@/store/backup/backupSlice';
import { deleteAllData } from '@/store/dataDeletion/deleteAllData';
import { showErrorToast } from '@/store/toastSlice';
import { spacing } from '@/theme';

import { DeletionNotice } from './DeletionNotice';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function DataSection(): ReactNode {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const installId = useAppSelector(selectInstallId);

  const [requestDeletion] = useExclusiveAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: 'Delete all your data?',
      message:
        'This deletes every video, mark, sheet, stopwatch run and setting on this phone, and your whole cloud backup. Your recovery code stops working. It cannot be undone, and it does not cancel a subscription.',
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteAllData()).catch((error: unknown) =>
      dispatch(
        showErrorToast(
          error,
          'The deletion could not start. Check your free storage and try again.',
        ),
      ),
    );
  });

  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <View style={styles.content}>
        <DeletionNotice onRetry={requestDeletion} />
        <ListGroup>
          {installId !== null && (
            <ListRow
              icon="finger-print"
              title="Install ID"
              value={`${installId.slice(0, 4)}…${installId.slice(-4)}`}
              aria-label={`Copy install ID ${installId}`}
              trailing={<Icon name="copy-outline" size={17} color="onSurfaceMuted" />}
              testID="install-id"
              onPress={() => copyText('Install ID', installId)}
            />
          )}
          <ListRow
            icon="trash-outline"
            title="Delete all my data"
            color="error"
            trailing={null}
            testID="delete-all-data"
            onPress={() => requestDeletion()}
          />
        </ListGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });

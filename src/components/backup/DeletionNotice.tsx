import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectDeletionStatus } from '@/store/backup/backupSlice';
import { dismissIdentityNotice } from '@/store/identity/dismissIdentityNotice';

import { Notice } from '../ui/Notice';

export function DeletionNotice({ onRetry }: { onRetry(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const hasServer = useServices().server.baseUrl !== null;
  const status = useAppSelector((state) => selectDeletionStatus(state, hasServer));

  switch (status) {
    case 'none':
      return null;
    case 'wiping':
      return <Notice message="Deleting your data from this phone…" />;
    case 'failed':
      return (
        <Notice
          kind="error"
          message="Some data on this phone could not be deleted."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'pending':
      return (
        <Notice
          kind="warning"
          message="Deleted from this phone. Cloud deletion is pending: Splitframe keeps trying while it is installed and online."
        />
      );
    case 'confirmed':
      return (
        <Notice
          kind="success"
          message={
            hasServer
              ? 'Deleted from this phone. Cloud deletion is confirmed.'
              : 'Deleted from this phone.'
          }
          action={{
            label: 'OK',
            onPress: () => dispatch(dismissIdentityNotice({ wipeState: 'none' })),
          }}
        />
      );
  }
}

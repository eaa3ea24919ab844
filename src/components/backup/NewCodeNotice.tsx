import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIdentity } from '@/store/backup/backupSlice';
import { dismissIdentityNotice } from '@/store/identity/dismissIdentityNotice';

import { Notice } from '../ui/Notice';

/** Warns that the recovery code which the user saved no longer receives this phone's videos. */
export function NewCodeNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const hasLostSecret = useAppSelector((state) => selectIdentity(state)?.hasLostSecret);
  if (!hasLostSecret) return null;
  return (
    <Notice
      kind="warning"
      message="This phone has a new recovery code. Save it, or enter your old code in Restore videos to keep using that backup."
      action={{
        label: 'OK',
        onPress: () => dispatch(dismissIdentityNotice({ hasLostSecret: false })),
      }}
      testID="new-code-notice"
    />
  );
}

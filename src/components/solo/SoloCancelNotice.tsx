import { type ReactNode, useEffect, useState } from 'react';

import type { SoloCancelReason, SoloSession } from '@/domain/solo/types';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useServices } from '@/hooks/useServices';

import { Notice } from '../ui/Notice';

const MESSAGES: Record<Exclude<SoloCancelReason, 'user'>, string> = {
  background:
    'Splitframe went to the background, where it cannot record. Everything filmed until then is kept.',
  storageFull: 'Storage ran out. Free up some space before your next session.',
  interrupted: 'The camera was interrupted. A call or another app may have needed it.',
  saveFailed:
    'The last clip could not be added yet. It is safe on this phone and will be added the next time Splitframe starts.',
  appClosed: 'Splitframe was closed during the session. Your finished clips are kept.',
};

function NotificationsOffNotice(): ReactNode {
  const { notifications, systemSettings } = useServices();
  const isInForeground = useIsInForeground();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    if (isInForeground) notifications.hasPermission().then(setHasPermission, console.warn);
  }, [isInForeground, notifications]);

  if (hasPermission) return null;
  return (
    <Notice
      message="Notifications are off, so Splitframe cannot alert you when a session stops."
      action={{ label: 'Open settings', onPress: () => systemSettings.openAppSettings() }}
    />
  );
}

/** Explains a cancellation that the user did not ask for. */
export function SoloCancelNotice({ soloSession }: { soloSession: SoloSession }): ReactNode {
  // A database that rejects a clip can reject the cancellation too, which leaves the clip pending.
  const reason = soloSession.cancelReason ?? (soloSession.pendingVideoId ? 'saveFailed' : null);
  if (reason === null || reason === 'user') return null;
  return (
    <>
      <Notice kind="warning" message={MESSAGES[reason]} />
      {reason === 'background' && <NotificationsOffNotice />}
    </>
  );
}

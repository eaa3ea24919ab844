import { openUsageSocket } from '@/api/openUsageSocket';
import type { Credentials } from '@/domain/backup/identity';

import type { AppThunk } from '../types';
import { Backoff } from './Backoff';
import { getBackupQueue } from './BackupQueue';
import { setUsage } from './backupSlice';

/** Keeps the cloud usage live, and reconnects, until the returned function is called. */
export function subscribeToUsage(credentials: Credentials): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const client = dispatch(getBackupQueue()).createClient(credentials, signal);
    const backoff = new Backoff(connectSocket);
    let closeSocket: (() => void) | undefined;

    function scheduleReconnect(): void {
      if (!signal.aborted) backoff.startDelay();
    }

    async function connectSocket(): Promise<void> {
      try {
        const accessToken = await client.requestToken();
        if (signal.aborted) return;
        closeSocket = openUsageSocket(services.server, {
          installId: credentials.installId,
          accessToken,
          onUsage(usage) {
            backoff.reset();
            if (!signal.aborted) dispatch(setUsage(usage));
          },
          onClose: scheduleReconnect,
        });
      } catch {
        scheduleReconnect();
      }
    }

    void connectSocket();
    return () => {
      controller.abort();
      backoff.reset();
      closeSocket?.();
    };
  };
}

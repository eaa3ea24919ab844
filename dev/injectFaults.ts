import type { FileStorage } from '@/services/FileStorage';
import type { Network, NetworkStatus } from '@/services/Network';
import type { Sqlite } from '@/services/Sqlite';

import type { FaultName, Faults } from './Faults';

export const LOW_STORAGE_FREE_BYTES = 320_000_000;

export function injectNetworkFaults(network: Network, faults: Faults): Network {
  async function getStatus(): Promise<NetworkStatus> {
    if (faults.isActive('offline')) return 'offline';
    if (faults.isActive('cellular')) return 'cellular';
    return network.getStatus();
  }
  return {
    getStatus,
    subscribe(listener) {
      const notifyListener = (): void => void getStatus().then(listener);
      const subscriptions = [network.subscribe(notifyListener), faults.subscribe(notifyListener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function injectStorageFaults(files: FileStorage, faults: Faults): FileStorage {
  return {
    ...files,
    getFreeBytes: async () =>
      faults.isActive('lowStorage') ? LOW_STORAGE_FREE_BYTES : files.getFreeBytes(),
  };
}

function waitUntilInactive(faults: Faults, name: FaultName): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = faults.subscribe(() => {
      if (faults.isActive(name)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** `databaseFailure` fails each COMMIT. The other database faults block or fail each statement. */
export function injectSqliteFaults(sqlite: Sqlite, faults: Faults): Sqlite {
  return {
    async openConnection() {
      const connection = await sqlite.openConnection();
      return {
        async executeStatement(sql, params) {
          if (faults.isActive('databaseBlocked'))
            await waitUntilInactive(faults, 'databaseBlocked');
          if (faults.isActive('databaseReadFailure')) {
            throw new Error('SQLITE_IOERR: injected by the databaseReadFailure fault');
          }
          return connection.executeStatement(sql, params);
        },
        async executeScript(sql) {
          if (sql === 'COMMIT' && faults.isActive('databaseFailure')) {
            throw new Error('SQLITE_FULL: injected by the databaseFailure fault');
          }
          await connection.executeScript(sql);
        },
      };
    },
  };
}

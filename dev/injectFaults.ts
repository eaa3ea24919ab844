import type { FileStorage } from '@/services/FileStorage';
import type { Network, NetworkStatus } from '@/services/Network';
import type { Sqlite } from '@/services/Sqlite';

import type { Faults } from './Faults';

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

/** With `databaseFailure` active, every transaction fails at COMMIT. */
export function injectSqliteFaults(sqlite: Sqlite, faults: Faults): Sqlite {
  return {
    async openConnection() {
      const connection = await sqlite.openConnection();
      return {
        executeStatement: (sql, params) => connection.executeStatement(sql, params),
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

import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqliteConnection, SqliteValue } from '../Sqlite';

async function openConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('splitframe.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

export function createDeviceSqlite(): Sqlite {
  return { openConnection };
}

import { DatabaseSync } from 'node:sqlite';

import type { Sqlite, SqliteValue } from '@/services/Sqlite';

/** Real SQLite for tests and benchmarks. Every connection shares one database. */
export class NodeSqlite implements Sqlite {
  readonly database: DatabaseSync;
  /** Called before each parameterized statement. Throw from it to inject a failure. */
  onStatement?: (sql: string) => void;

  constructor(path = ':memory:') {
    this.database = new DatabaseSync(path);
  }

  async openConnection() {
    return {
      executeScript: async (sql: string) => this.database.exec(sql),
      executeStatement: async (sql: string, params: SqliteValue[]) => {
        this.onStatement?.(sql);
        const statement = this.database.prepare(sql);
        statement.setReturnArrays(true);
        return statement.all(...params) as unknown as SqliteValue[][];
      },
    };
  }
}

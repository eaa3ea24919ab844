import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqliteConnection } from '@/services/Sqlite';

import { applyMigrations } from './applyMigrations';
import migrationBundle from './migrations/migrations';
import { runTransaction } from './runTransaction';

// Reading one column of the largest sheet touches a 4 KiB page for each of its 5,000 rows. With the
// default of 2 MiB, every such read would load all of them from the file again.
const MAX_PAGE_CACHE_SIZE_KIB = 32 * 1024;

/** The query builder that repository functions take as their first parameter. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type Task<Result> = (session: Session) => PromiseLike<Result>;

/**
 * Tasks run one at a time on one connection, so a read never sees a partial write.
 * A task must not call `read` or `write`: it would wait for itself.
 */
export type Database = {
  /** Runs `task` outside a transaction. */
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` as one transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
};

type OpenDatabase = { connection: SqliteConnection; session: Session };

async function openDatabase(sqlite: Sqlite): Promise<OpenDatabase> {
  const connection = await sqlite.openConnection();
  // A migration that rebuilds a table drops the old one, which must not cascade to other tables.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  await applyMigrations(connection, Object.values(migrationBundle.migrations));
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  await connection.executeScript(`PRAGMA cache_size = -${MAX_PAGE_CACHE_SIZE_KIB}`);

  const session = drizzle(
    async (sql, params, method) => {
      const rows = await connection.executeStatement(sql, params);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // Drizzle reads `casing` only from the third argument, after the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  return { connection, session };
}

/** The first task opens and migrates the database. If that fails, the next task tries again. */
export function createDatabase(sqlite: Sqlite): Database {
  const mutex = new Mutex();
  let opened: OpenDatabase | undefined;

  function runExclusive<Result>(
    task: (opened: OpenDatabase) => PromiseLike<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      opened ??= await openDatabase(sqlite);
      return task(opened);
    });
  }

  return {
    read: (task) => runExclusive(({ session }) => task(session)),
    write: (task) =>
      runExclusive(({ connection, session }) => runTransaction(connection, () => task(session))),
  };
}

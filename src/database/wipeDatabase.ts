import { sql } from 'drizzle-orm';

import type { Database, Session } from './Database';

async function deleteAllRows(session: Session): Promise<void> {
  const tables = await session.values<[name: string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  // Constraints are then checked at COMMIT, so the order of the tables does not matter.
  await session.run(sql`PRAGMA defer_foreign_keys = ON`);
  for (const [name] of tables) await session.run(sql`DELETE FROM ${sql.identifier(name)}`);
}

/** Deleted rows stay readable in free pages until a VACUUM, and in the WAL until it is truncated. */
async function purgeDeletedRows(session: Session): Promise<void> {
  await session.run(sql`VACUUM`);
  const [[busy]] = await session.values<[busy: number]>(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  if (busy !== 0) throw new Error(`wal_checkpoint returned busy ${busy}, expected 0`);
}

/** Empties every table, and leaves none of their content in the database's files. */
export async function wipeDatabase(database: Database): Promise<void> {
  await database.write(deleteAllRows);
  // VACUUM cannot run inside a transaction.
  await database.read(purgeDeletedRows);
}

import type { SqliteConnection } from '@/services/Sqlite';

/** Commits if `task` resolves. Rolls back and rethrows if it rejects. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK would mask `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

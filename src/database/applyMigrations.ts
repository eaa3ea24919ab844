import { UserFacingError } from '@/domain/errors';
import type { SqliteConnection } from '@/services/Sqlite';

import { runTransaction } from './runTransaction';

/** Applies the `migrations` that the database lacks. `user_version` counts those applied. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrations.length) {
    throw new UserFacingError(
      `user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
      'Your data was saved by a newer version of Splitframe. Update the app to open it. Nothing has been changed.',
    );
  }

  for (let index = appliedCount; index < migrations.length; index++) {
    await runTransaction(connection, async () => {
      await connection.executeScript(migrations[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

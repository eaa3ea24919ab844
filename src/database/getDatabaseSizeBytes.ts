import { sql } from 'drizzle-orm';

import type { Session } from './Database';

/** Returns the size that the database file has once its write-ahead log is checkpointed. */
export async function getDatabaseSizeBytes(session: Session): Promise<number> {
  const [[sizeBytes]] = await session.values<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return sizeBytes;
}

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Deleted videos whose copy on the server, complete or partial, is still to be deleted. */
export const remoteDeletions = sqliteTable('remote_deletions', {
  videoId: text().primaryKey(),
});

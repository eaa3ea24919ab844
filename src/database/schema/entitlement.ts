import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds at most one row: the app store's last response. */
export const entitlement = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  premium: integer({ mode: 'boolean' }).notNull(),
  expiresAt: integer(),
  lastCheckedAt: integer().notNull(),
  ageMs: integer().notNull(),
  ageUpdatedAt: integer().notNull(),
});

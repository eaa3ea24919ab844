import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const soloSessions = sqliteTable('solo_sessions', {
  id: text().primaryKey(),
  clipCount: integer().notNull(),
  clipLengthSec: integer(),
  restSec: integer().notNull(),
  state: text({
    enum: ['configured', 'countdown', 'recording', 'resting', 'done', 'cancelled'],
  }).notNull(),
  completedClips: integer().notNull(),
});

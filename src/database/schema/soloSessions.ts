import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SOLO_CANCEL_REASONS, SOLO_PHASES } from '@/domain/solo/types';

export const soloSessions = sqliteTable('solo_sessions', {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  clipCount: integer().notNull(),
  clipLengthSec: integer(),
  restSec: integer().notNull(),
  state: text({ enum: SOLO_PHASES }).notNull(),
  completedClips: integer().notNull(),
  cancelReason: text({ enum: SOLO_CANCEL_REASONS }),
  // Not a foreign key: the video has no row while it is being recorded.
  pendingVideoId: text(),
});

import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BACKUP_STATES, type FrameTable, type GuideLine } from '@/domain/video/types';

import { soloSessions } from './soloSessions';

export const videos = sqliteTable(
  'videos',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    localUri: text().notNull(),
    thumbnailPath: text(),
    sizeBytes: integer().notNull(),
    createdAt: integer().notNull(),
    durationMs: integer().notNull(),
    fps: real().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    slowMotionFactor: real().notNull().default(1),
    guideLine: text({ mode: 'json' }).$type<GuideLine>(),
    soloSessionId: text().references(() => soloSessions.id, { onDelete: 'set null' }),
    metadataRevision: integer().notNull().default(1),
    backupState: text({ enum: BACKUP_STATES }).notNull().default('none'),
    remoteKey: text(),
  },
  (table) => [index('videos_created_at').on(table.createdAt)],
);

/** Separate from `videos`, so that listing videos reads no frame table. */
export const frameTables = sqliteTable('frame_tables', {
  videoId: text()
    .primaryKey()
    .references(() => videos.id, { onDelete: 'cascade' }),
  timestampsMs: text({ mode: 'json' }).$type<FrameTable>().notNull(),
});

/** Files of deleted videos. A row outlives its file, so a deleted clip is never adopted. */
export const fileDeletions = sqliteTable('file_deletions', {
  path: text().primaryKey(),
});

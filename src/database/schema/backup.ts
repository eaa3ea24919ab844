import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FAILURE_REASONS } from '@/domain/backup/transfer';
import type { BackupMetadata } from '@/domain/backup/types';

import { videos } from './videos';

/** The details of `videos.backupState`. A video has a row once its upload has been attempted. */
export const uploads = sqliteTable('uploads', {
  videoId: text()
    .primaryKey()
    .references(() => videos.id, { onDelete: 'cascade' }),
  /** The `videos.metadataRevision` that the server has, or 0 if it has none. */
  sentRevision: integer().notNull().default(0),
  /** The reason of the latest failure. It applies while `videos.backupState` is "failed". */
  failureReason: text({ enum: FAILURE_REASONS }),
});

/** The clips of the current restore. The rows stay until the user closes or stops it. */
export const downloads = sqliteTable('downloads', {
  videoId: text().primaryKey(),
  sizeBytes: integer().notNull(),
  metadata: text({ mode: 'json' }).$type<BackupMetadata>(),
  isDone: integer({ mode: 'boolean' }).notNull().default(false),
  failureReason: text({ enum: FAILURE_REASONS }),
});

/** Deleted videos whose copy on the server, complete or partial, is still to be deleted. */
export const remoteDeletions = sqliteTable('remote_deletions', {
  videoId: text().primaryKey(),
});

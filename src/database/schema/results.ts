import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ColumnMapping, SavedRow } from '@/domain/results/types';

import { sheets } from './sheets';

// No table here has a foreign key to videos, so a video restored from its backup finds its rows.

/** What was last written to a sheet for one video or one stopwatch run. */
export const savedResults = sqliteTable(
  'saved_results',
  {
    /** The ID of the video or of the run. */
    sourceId: text().notNull(),
    sheetId: text()
      .notNull()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    mapping: text({ mode: 'json' }).$type<ColumnMapping>().notNull(),
    rows: text({ mode: 'json' }).$type<SavedRow[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.sheetId] })],
);

export const videoResultDetails = sqliteTable('video_result_details', {
  videoId: text().primaryKey(),
  date: text().notNull(),
  event: text(),
  lapOwnerId: text(),
});

/** The Sheet Picker's latest choices for each sheet. The highest `id` is the sheet used last. */
export const pickerDefaults = sqliteTable('picker_defaults', {
  id: integer().primaryKey(),
  sheetId: text()
    .notNull()
    .unique()
    .references(() => sheets.id, { onDelete: 'cascade' }),
  mapping: text({ mode: 'json' }).$type<ColumnMapping>().notNull(),
  event: text(),
});

export const stopwatchRuns = sqliteTable('stopwatch_runs', {
  id: text().primaryKey(),
  startedAt: integer().notNull(),
  totalMs: integer().notNull(),
  lapsMs: text({ mode: 'json' }).$type<number[]>().notNull(),
  label: text(),
  sheetId: text()
    .notNull()
    .references(() => sheets.id, { onDelete: 'cascade' }),
  row: integer().notNull(),
});

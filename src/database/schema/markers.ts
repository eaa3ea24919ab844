import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MARKER_KINDS } from '@/domain/timing/types';

import { videos } from './videos';

export const markers = sqliteTable(
  'markers',
  {
    id: text().primaryKey(),
    videoId: text()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    kind: text({ enum: MARKER_KINDS }).notNull(),
    timeMs: integer().notNull(),
    label: text(),
    order: integer().notNull(),
  },
  (table) => [index('markers_video_kind_time').on(table.videoId, table.kind, table.timeMs)],
);

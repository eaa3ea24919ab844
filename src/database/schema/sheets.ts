import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { HISTORY_STACKS, type HistoryStep } from '@/domain/sheets/changes';
import { COLUMN_ROLES, COLUMN_TYPES } from '@/domain/sheets/types';

// sheet_columns, sheet_rows and cells are WITHOUT ROWID, which stores each key once and clusters
// the cells of a row. drizzle-kit cannot emit the clause: add it to a migration that rebuilds them.

export const sheets = sqliteTable(
  'sheets',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    isManualLog: integer({ mode: 'boolean' }).notNull().default(false),
    isFirstColumnPinned: integer({ mode: 'boolean' }).notNull().default(false),
    nextRowKey: integer().notNull().default(1),
    nextColumnKey: integer().notNull().default(1),
  },
  (table) => [
    uniqueIndex('sheets_manual_log')
      .on(table.isManualLog)
      .where(sql`is_manual_log`),
  ],
);

export const sheetColumns = sqliteTable(
  'sheet_columns',
  {
    sheetId: text()
      .notNull()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    key: integer().notNull(),
    index: integer().notNull(),
    title: text().notNull(),
    type: text({ enum: COLUMN_TYPES }).notNull(),
    role: text({ enum: COLUMN_ROLES }),
    lapNumber: integer(),
    width: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sheetId, table.key] })],
);

export const sheetRows = sqliteTable(
  'sheet_rows',
  {
    sheetId: text()
      .notNull()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    key: integer().notNull(),
    // Not indexed: an index would make shifting 5,000 rows 15 times slower, to save 1 ms per read.
    index: integer().notNull(),
    // Not a foreign key, so that undoing a marker's deletion also restores the link.
    markerId: text(),
  },
  (table) => [primaryKey({ columns: [table.sheetId, table.key] })],
);

/** Sparse: a cell without a value and without a comment is not stored. */
export const cells = sqliteTable(
  'cells',
  {
    sheetId: text().notNull(),
    row: integer().notNull(),
    // Not a foreign key, because its cascade would need a second index as large as the table.
    col: integer().notNull(),
    value: text().notNull(),
    type: text({ enum: COLUMN_TYPES }),
    comment: text(),
  },
  (table) => [
    primaryKey({ columns: [table.sheetId, table.row, table.col] }),
    foreignKey({
      columns: [table.sheetId, table.row],
      foreignColumns: [sheetRows.sheetId, sheetRows.key],
    }).onDelete('cascade'),
  ],
);

/** The undo and redo stacks of each sheet. The highest `id` of a stack is its top. */
export const sheetHistory = sqliteTable(
  'sheet_history',
  {
    id: integer().primaryKey(),
    sheetId: text()
      .notNull()
      .references(() => sheets.id, { onDelete: 'cascade' }),
    stack: text({ enum: HISTORY_STACKS }).notNull(),
    step: text({ mode: 'json' }).$type<HistoryStep>().notNull(),
  },
  (table) => [index('sheet_history_stack').on(table.sheetId, table.stack)],
);

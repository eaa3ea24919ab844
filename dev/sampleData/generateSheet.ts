import { sql } from 'drizzle-orm';

import type { Session } from '@/database/Database';
import { appendRows } from '@/database/sheets/rowRepository';
import { createSheet, type NewSheet } from '@/database/sheets/sheetRepository';
import { formatIsoDate } from '@/domain/format/formatDate';
import { formatTime } from '@/domain/format/formatTime';
import { createRoleColumn } from '@/domain/sheets/columns';
import type { SheetLayout } from '@/domain/sheets/types';
import { MS_PER_DAY } from '@/domain/timeUnits';

const RESULT_ROLES = ['athlete', 'date', 'time', 'event', 'source'] as const;
const ATHLETES = ['Maya', 'Jonas', 'Priya', 'Émile', 'Noor', 'Tomás', 'Aiko', 'Kwame', 'Lena'];

/** `filledColumnCount` is the count of cells in each row. */
export type SheetSize = { rowCount: number; columnCount: number; filledColumnCount: number };

function createResultValues(rowIndex: number, nowMs: number): string[] {
  return [
    ATHLETES[rowIndex % ATHLETES.length],
    formatIsoDate(nowMs - (rowIndex % 365) * MS_PER_DAY),
    formatTime(52_000 + ((rowIndex * 7919) % 14_000)),
    rowIndex % 4 === 0 ? '400 m hurdles' : '400 m',
    rowIndex % 5 === 0 ? 'Manual' : 'Video',
  ];
}

/** Creates a sheet of deterministic results, with its lap times spread evenly over the columns. */
export async function generateSheet(
  session: Session,
  sheet: Omit<NewSheet, 'columns'>,
  { rowCount, columnCount, filledColumnCount }: SheetSize,
): Promise<SheetLayout> {
  const lapCount = columnCount - RESULT_ROLES.length;
  const filledLapCount = filledColumnCount - RESULT_ROLES.length;
  const layout = await createSheet(session, {
    ...sheet,
    columns: [
      ...RESULT_ROLES.map((role) => createRoleColumn(role)),
      ...Array.from({ length: lapCount }, (_item, index) => createRoleColumn('lap', index + 1)),
    ],
  });
  const rows = Array.from({ length: rowCount }, (_item, rowIndex) => ({
    cells: createResultValues(rowIndex, sheet.nowMs).map((value, columnIndex) => ({
      col: layout.columns[columnIndex].key,
      value,
    })),
  }));
  const rowKeys = await appendRows(session, sheet.id, rows);

  // Generated in SQL, so that a million cells never pass through the JS heap.
  await session.run(sql`
    INSERT INTO cells (sheet_id, row, col, value)
    SELECT ${sheet.id}, sheet_rows.key, sheet_columns.key,
      printf('0:%06.3f', 12 + (sheet_rows.key * 7919 + lap_number * 104729) % 6000 / 1000.0)
    FROM sheet_rows CROSS JOIN sheet_columns
    WHERE sheet_rows.sheet_id = ${sheet.id} AND sheet_columns.sheet_id = ${sheet.id}
      AND (sheet_rows.key + lap_number) * ${filledLapCount} % ${lapCount} < ${filledLapCount}`);
  return { ...layout, rowKeys };
}

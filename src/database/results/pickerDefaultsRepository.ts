import { desc, eq } from 'drizzle-orm';

import type { ColumnMapping } from '@/domain/results/types';

import type { Session } from '../Database';
import { pickerDefaults } from '../schema/results';

export type PickerDefaults = { mapping: ColumnMapping; event: string | null };

export async function getPickerDefaults(
  session: Session,
  sheetId: string,
): Promise<PickerDefaults> {
  const [defaults] = await session
    .select({ mapping: pickerDefaults.mapping, event: pickerDefaults.event })
    .from(pickerDefaults)
    .where(eq(pickerDefaults.sheetId, sheetId));
  return defaults ?? { mapping: {}, event: null };
}

export async function findLastUsedSheetId(session: Session): Promise<string | null> {
  const [latest] = await session
    .select({ sheetId: pickerDefaults.sheetId })
    .from(pickerDefaults)
    .orderBy(desc(pickerDefaults.id))
    .limit(1);
  return latest?.sheetId ?? null;
}

/** Also makes the sheet the one used last. */
export async function replacePickerDefaults(
  session: Session,
  sheetId: string,
  defaults: PickerDefaults,
): Promise<void> {
  await session.delete(pickerDefaults).where(eq(pickerDefaults.sheetId, sheetId));
  await session.insert(pickerDefaults).values({ ...defaults, sheetId });
}

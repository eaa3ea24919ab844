import { eq, sql } from 'drizzle-orm';

import { MissingTargetError } from '@/domain/sheets/errors';

import type { Session } from '../Database';
import { sheets } from '../schema/sheets';

/** Reserves `keyCount` consecutive keys and returns the first. `counter` never decreases. */
export async function allocateKeys(
  session: Session,
  sheetId: string,
  counter: 'nextRowKey' | 'nextColumnKey',
  keyCount: number,
): Promise<number> {
  const [sheet] = await session
    .update(sheets)
    .set({ [counter]: sql`${sheets[counter]} + ${keyCount}` })
    .where(eq(sheets.id, sheetId))
    .returning({ nextKey: sheets[counter] });
  if (!sheet) throw new MissingTargetError('sheet', sheetId);
  return sheet.nextKey - keyCount;
}

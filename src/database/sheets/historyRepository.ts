import { and, desc, eq, sql } from 'drizzle-orm';

import type { HistoryStack, HistoryStep } from '@/domain/sheets/changes';
import { MAX_UNDO_STEP_COUNT } from '@/domain/sheets/limits';

import type { Session } from '../Database';
import { sheetHistory } from '../schema/sheets';

export type HistoryStatus = { canUndo: boolean; canRedo: boolean };

export async function getHistoryStatus(session: Session, sheetId: string): Promise<HistoryStatus> {
  const rows = await session
    .selectDistinct({ stack: sheetHistory.stack })
    .from(sheetHistory)
    .where(eq(sheetHistory.sheetId, sheetId));
  const stacks = rows.map((row) => row.stack);
  return { canUndo: stacks.includes('undo'), canRedo: stacks.includes('redo') };
}

export async function pushStep(
  session: Session,
  sheetId: string,
  stack: HistoryStack,
  step: HistoryStep,
): Promise<void> {
  await session.insert(sheetHistory).values({ sheetId, stack, step });
}

/** Removes and returns the top step, or returns null if `stack` is empty. */
export async function popStep(
  session: Session,
  sheetId: string,
  stack: HistoryStack,
): Promise<HistoryStep | null> {
  const [top] = await session
    .select()
    .from(sheetHistory)
    .where(and(eq(sheetHistory.sheetId, sheetId), eq(sheetHistory.stack, stack)))
    .orderBy(desc(sheetHistory.id))
    .limit(1);
  if (!top) return null;
  await session.delete(sheetHistory).where(eq(sheetHistory.id, top.id));
  return top.step;
}

/** Empties the redo stack, and keeps the newest MAX_UNDO_STEP_COUNT steps of the undo stack. */
export async function trimHistory(session: Session, sheetId: string): Promise<void> {
  await session.run(sql`
    DELETE FROM sheet_history WHERE sheet_id = ${sheetId} AND id NOT IN (
      SELECT id FROM sheet_history WHERE sheet_id = ${sheetId} AND stack = 'undo'
      ORDER BY id DESC LIMIT ${MAX_UNDO_STEP_COUNT})`);
}

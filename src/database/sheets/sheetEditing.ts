import { sql } from 'drizzle-orm';

import {
  getChangeTarget,
  hasUnexpectedValue,
  type HistoryStack,
  type HistoryStep,
  type SheetChange,
} from '@/domain/sheets/changes';
import type { EditResult, SheetEdit } from '@/domain/sheets/edits';
import { MissingTargetError } from '@/domain/sheets/errors';

import type { Session } from '../Database';
import { applyChange } from './applyChange';
import { popStep, pushStep, trimHistory } from './historyRepository';
import { resolveEdit } from './resolveEdit';
import { updateSheet } from './sheetRepository';

export type StepOutcome =
  { status: 'applied'; result: EditResult } | { status: 'conflict' } | { status: 'empty' };

/** Applies `edit` and records its undo step. An edit that changes nothing records no step. */
export async function editSheet(
  session: Session,
  sheetId: string,
  edit: SheetEdit,
  nowMs: number,
): Promise<EditResult> {
  const change = await resolveEdit(session, sheetId, edit);
  const inverse = await applyChange(session, sheetId, change);

  const hasChanged = JSON.stringify(inverse) !== JSON.stringify(change);
  if (hasChanged) {
    const step = { editKind: edit.kind, change: inverse, expectedInverse: change };
    await pushStep(session, sheetId, 'undo', step);
    await trimHistory(session, sheetId);
    await updateSheet(session, sheetId, { updatedAt: nowMs });
  }
  return { kind: edit.kind, ...getChangeTarget(change) };
}

/**
 * Returns the inverse of the applied step. Returns null, with the sheet unchanged, if a result has
 * since been written to a cell that the step would overwrite, or has removed the step's row.
 */
async function applyUnlessConflicting(
  session: Session,
  sheetId: string,
  step: HistoryStep,
): Promise<SheetChange | null> {
  await session.run(sql`SAVEPOINT history_step`);
  try {
    const inverse = await applyChange(session, sheetId, step.change);
    if (!hasUnexpectedValue(inverse, step.expectedInverse)) return inverse;
  } catch (error) {
    if (!(error instanceof MissingTargetError)) throw error;
  }
  await session.run(sql`ROLLBACK TO history_step`);
  return null;
}

/** Applies the top step of `stack` and moves it to the other stack. A conflicting step is dropped. */
export async function applyHistoryStep(
  session: Session,
  sheetId: string,
  stack: HistoryStack,
  nowMs: number,
): Promise<StepOutcome> {
  const step = await popStep(session, sheetId, stack);
  if (!step) return { status: 'empty' };
  const inverse = await applyUnlessConflicting(session, sheetId, step);
  if (!inverse) return { status: 'conflict' };

  const { editKind, change } = step;
  const oppositeStep = { editKind, change: inverse, expectedInverse: change };
  await pushStep(session, sheetId, stack === 'undo' ? 'redo' : 'undo', oppositeStep);
  await updateSheet(session, sheetId, { updatedAt: nowMs });
  return { status: 'applied', result: { kind: editKind, ...getChangeTarget(change) } };
}

import { eq } from 'drizzle-orm';

import { normalizeName } from '@/domain/names';
import { removeSkips } from '@/domain/results/mapping';
import type { Result, ResultLocation } from '@/domain/results/types';
import { MANUAL_LOG_NAME, type Run } from '@/domain/stopwatch/stopwatchState';

import type { Session } from '../Database';
import { getPickerDefaults } from './pickerDefaultsRepository';
import { writeResultRows } from './writeResultRows';
import { stopwatchRuns } from '../schema/results';
import { createSheet, findManualLog, findSheet } from '../sheets/sheetRepository';

type RunSaveContext = {
  nowMs: number;
  /** The ID for the manual log, in case it has to be created. */
  newSheetId: string;
};

/** Returns `sheetId` if that sheet exists, else the ID of the manual log, created if needed. */
async function resolveSheetId(
  session: Session,
  sheetId: string | null,
  { nowMs, newSheetId }: RunSaveContext,
): Promise<string> {
  const sheet = (sheetId && (await findSheet(session, sheetId))) || (await findManualLog(session));
  if (sheet) return sheet.id;
  const manualLog = { id: newSheetId, name: MANUAL_LOG_NAME, isManualLog: true };
  return (await createSheet(session, { ...manualLog, nowMs, columns: [] })).id;
}

/** Writes the row of `run`, or updates it. If `run.sheetId` has changed, the row moves there. */
export async function saveStopwatchRun(
  session: Session,
  run: Run,
  context: RunSaveContext,
): Promise<ResultLocation> {
  const { id, startedAt, date, totalMs, lapsMs } = run;
  const label = normalizeName(run.label) || null;
  const event = normalizeName(run.event) || null;
  const result: Result = { id, source: 'Manual', label, event, date, timeMs: totalMs, lapsMs };

  async function writeRows(sheetId: string, results: Result[]): Promise<ResultLocation | null> {
    // The columns chosen for videos apply, but no part of a run is ever skipped.
    const mapping = removeSkips((await getPickerDefaults(session, sheetId)).mapping);
    const { summary } = await writeResultRows(
      session,
      { sheetId, sourceId: id, results, mapping, mode: 'save' },
      { resolution: results.length > 0 ? 'overwrite' : 'keep', nowMs: context.nowMs },
    );
    return summary.location;
  }

  const sheetId = await resolveSheetId(session, run.sheetId, context);
  const [previous] = await session.select().from(stopwatchRuns).where(eq(stopwatchRuns.id, id));
  if (previous && previous.sheetId !== sheetId) await writeRows(previous.sheetId, []);
  const location = await writeRows(sheetId, [result]);
  if (!location) throw new Error(`run ${id} has no row in sheet ${sheetId}`);

  const fields = { startedAt, totalMs, lapsMs, label, sheetId, row: location.row };
  await session
    .insert(stopwatchRuns)
    .values({ ...fields, id })
    .onConflictDoUpdate({ target: stopwatchRuns.id, set: fields });
  return location;
}

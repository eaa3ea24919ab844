import { eq } from 'drizzle-orm';

import { normalizeName } from '@/domain/names';
import { listConflicts } from '@/domain/results/diffRows';
import { EditConflictError } from '@/domain/results/EditConflictError';
import { removeSkips } from '@/domain/results/mapping';
import type { ConflictResolution, Result, ResultLocation } from '@/domain/results/types';
import { MANUAL_LOG_NAME, type Run } from '@/domain/stopwatch/stopwatchState';

import type { Session } from '../Database';
import { getPickerDefaults } from './pickerDefaultsRepository';
import { planResultRows, type ResultRowsRequest } from './planResultRows';
import { writeResultRows } from './writeResultRows';
import { stopwatchRuns } from '../schema/results';
import { createSheet, findManualLog, findSheet } from '../sheets/sheetRepository';

type RunSaveContext = {
  nowMs: number;
  /** The ID for the manual log, in case it has to be created. */
  newSheetId: string;
  resolution?: ConflictResolution;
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

async function createRequest(
  session: Session,
  sheetId: string,
  runId: string,
  results: Result[],
): Promise<ResultRowsRequest> {
  // The columns chosen for videos apply, but no part of a run is ever skipped.
  const mapping = removeSkips((await getPickerDefaults(session, sheetId)).mapping);
  return { sheetId, sourceId: runId, results, mapping, mode: 'save' };
}

/**
 * Writes the row of `run`, or updates it. If `run.sheetId` has changed, the row moves there.
 * Throws an EditConflictError if the update needs `context.resolution` and that is absent.
 */
export async function saveStopwatchRun(
  session: Session,
  run: Run,
  context: RunSaveContext,
): Promise<ResultLocation> {
  const { id, startedAt, date, totalMs, lapsMs } = run;
  const label = normalizeName(run.label) || null;
  const event = normalizeName(run.event) || null;
  const result: Result = { id, source: 'Manual', label, event, date, timeMs: totalMs, lapsMs };

  const { nowMs, resolution } = context;
  const sheetId = await resolveSheetId(session, run.sheetId, context);
  const request = await createRequest(session, sheetId, id, [result]);

  const [previous] = await session.select().from(stopwatchRuns).where(eq(stopwatchRuns.id, id));
  if (previous && previous.sheetId !== sheetId) {
    const removal = await createRequest(session, previous.sheetId, id, []);
    await writeResultRows(session, removal, { resolution: 'keep', nowMs });
  } else if (previous && !resolution) {
    const conflicts = listConflicts((await planResultRows(session, request)).diff);
    if (conflicts.length > 0) throw new EditConflictError(conflicts);
  }

  const { location } = (await writeResultRows(session, request, { resolution, nowMs })).summary;
  if (!location) throw new Error(`run ${id} has no row in sheet ${sheetId}`);

  const fields = { startedAt, totalMs, lapsMs, label, sheetId, row: location.row };
  await session
    .insert(stopwatchRuns)
    .values({ ...fields, id })
    .onConflictDoUpdate({ target: stopwatchRuns.id, set: fields });
  return location;
}

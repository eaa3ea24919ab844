import { hasChanges, listConflicts } from '@/domain/results/diffRows';
import { createResultLocation } from '@/domain/results/mapping';
import type {
  ConflictResolution,
  EditConflict,
  ResultLocation,
  WriteOutcome,
} from '@/domain/results/types';
import {
  createVideoResults,
  requiresLapOwner,
  type VideoResultSource,
} from '@/domain/results/videoResults';

import type { Session } from '../Database';
import { getSheet } from '../sheets/sheetRepository';
import { findVideo, getVideo } from '../videoRepository';
import { getPickerDefaults } from './pickerDefaultsRepository';
import { planResultRows, type ResultRowsRequest } from './planResultRows';
import { listSavedSheetIds } from './savedResultRepository';
import { readResultSource, upsertResultDetails } from './videoResultRepository';
import { writeResultRows } from './writeResultRows';

/** A sheet that still has at least one row of a video. The location is that of the first. */
export type LinkedSheet = ResultLocation & {
  sheetName: string;
  isStale: boolean;
  requiresLapOwner: boolean;
};

export type SaveStatus = { source: VideoResultSource; linkedSheets: LinkedSheet[] };

export type VideoUpdate = {
  videoId: string;
  /** Replaces the stored choice. */
  lapOwnerId?: string;
  /** Without it, an update that conflicts with edits made by hand is not performed. */
  resolution?: ConflictResolution;
};

type SheetUpdate = { sheet: LinkedSheet; request: ResultRowsRequest; conflicts: EditConflict[] };

async function planSheetUpdates(
  session: Session,
  videoId: string,
  source: VideoResultSource,
): Promise<SheetUpdate[]> {
  const updates: SheetUpdate[] = [];
  for (const sheetId of await listSavedSheetIds(session, videoId)) {
    const request: ResultRowsRequest = {
      sheetId,
      sourceId: videoId,
      results: createVideoResults(source),
      mapping: (await getPickerDefaults(session, sheetId)).mapping,
      mode: 'update',
    };
    const { diff, fields, mapping } = await planResultRows(session, request);
    const firstRow = diff.matchedRows.at(0) ?? diff.obsoleteRows.at(0);
    if (!firstRow) continue;

    const lacksLapOwner = requiresLapOwner(source) && mapping.lap1 !== 'skip';
    const lacksColumn = fields.some((field) => mapping[field] === 'new');
    const sheet: LinkedSheet = {
      ...createResultLocation(sheetId, firstRow.row, mapping),
      sheetName: (await getSheet(session, sheetId)).name,
      isStale: hasChanges(diff) || lacksColumn || lacksLapOwner,
      requiresLapOwner: lacksLapOwner,
    };
    updates.push({ sheet, request, conflicts: listConflicts(diff) });
  }
  return updates;
}

/** Returns null if the video does not exist. */
export async function findSaveStatus(
  session: Session,
  videoId: string,
): Promise<SaveStatus | null> {
  const video = await findVideo(session, videoId);
  if (!video) return null;
  const source = await readResultSource(session, video);
  const updates = await planSheetUpdates(session, videoId, source);
  return { source, linkedSheets: updates.map(({ sheet }) => sheet) };
}

/** Brings the video's rows in every sheet up to date with its markers. */
export async function updateVideoResults(
  session: Session,
  { videoId, lapOwnerId, resolution }: VideoUpdate,
  nowMs: number,
): Promise<WriteOutcome> {
  const storedSource = await readResultSource(session, await getVideo(session, videoId));
  const source = { ...storedSource, lapOwnerId: lapOwnerId ?? storedSource.lapOwnerId };
  const updates = await planSheetUpdates(session, videoId, source);
  const conflicts = updates.flatMap((update) => update.conflicts);
  if (conflicts.length > 0 && !resolution) return { conflicts, writtenSheets: [] };

  const writtenSheets: WriteOutcome['writtenSheets'] = [];
  for (const { sheet, request } of updates.filter((update) => update.sheet.isStale)) {
    const { summary } = await writeResultRows(session, request, { resolution, nowMs });
    writtenSheets.push({ ...summary, sheetName: sheet.sheetName });
  }
  await upsertResultDetails(session, videoId, source);
  return { conflicts: [], writtenSheets };
}

import { UserFacingError } from '@/domain/errors';
import { parseOptionalName } from '@/domain/names';
import { listConflicts } from '@/domain/results/diffRows';
import { mergeMappings } from '@/domain/results/mapping';
import type { ColumnMapping, ConflictResolution, WriteOutcome } from '@/domain/results/types';
import { createVideoResults } from '@/domain/results/videoResults';

import type { Session } from '../Database';
import { createSheet, getSheet } from '../sheets/sheetRepository';
import { getVideo } from '../videoRepository';
import { getPickerDefaults, replacePickerDefaults } from './pickerDefaultsRepository';
import { planResultRows } from './planResultRows';
import { readResultSource, upsertResultDetails } from './videoResultRepository';
import { writeResultRows } from './writeResultRows';

export type VideoSave = {
  videoId: string;
  sheetId: string;
  /** If present, the sheet is created under this name. */
  newSheetName?: string;
  event: string;
  lapOwnerId: string | null;
  mapping: ColumnMapping;
  /** Without it, a write that conflicts with edits made by hand is not performed. */
  resolution?: ConflictResolution;
};

/** Performs the Sheet Picker's save, and remembers its choices for the next one. */
export async function saveVideoResults(
  session: Session,
  { videoId, sheetId, newSheetName, event, lapOwnerId, mapping, resolution }: VideoSave,
  nowMs: number,
): Promise<WriteOutcome> {
  const storedSource = await readResultSource(session, await getVideo(session, videoId));
  const source = { ...storedSource, event: parseOptionalName(event), lapOwnerId };
  const results = createVideoResults(source);
  if (results.length === 0) {
    throw new UserFacingError(`video ${videoId} has no finish marker`, 'Add a finish first.');
  }

  const sheet =
    newSheetName === undefined
      ? await getSheet(session, sheetId)
      : await createSheet(session, { id: sheetId, name: newSheetName, nowMs, columns: [] });
  const request = { sheetId, sourceId: videoId, results, mapping, mode: 'save' } as const;
  const conflicts = listConflicts((await planResultRows(session, request)).diff);
  if (conflicts.length > 0 && !resolution) return { conflicts, writtenSheets: [] };

  const written = await writeResultRows(session, request, { resolution, nowMs });
  await upsertResultDetails(session, videoId, source);
  const defaults = await getPickerDefaults(session, sheetId);
  await replacePickerDefaults(session, sheetId, {
    mapping: mergeMappings(defaults.mapping, written.mapping),
    event: source.event,
  });
  return { conflicts: [], writtenSheets: [{ ...written.summary, sheetName: sheet.name }] };
}

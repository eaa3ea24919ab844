import { mergeMappings } from '@/domain/results/mapping';
import type { Column } from '@/domain/sheets/types';

import type { Session } from '../Database';
import { getPickerDefaults, type PickerDefaults } from './pickerDefaultsRepository';
import { findSavedResults } from './savedResultRepository';
import { listColumns } from '../sheets/columnRepository';

export type PickerTarget = PickerDefaults & { columns: readonly Column[] };

/** Returns a sheet's columns and defaults. The mapping that the video was saved with comes first. */
export async function readPickerTarget(
  session: Session,
  sheetId: string,
  videoId: string,
): Promise<PickerTarget> {
  const { mapping, event } = await getPickerDefaults(session, sheetId);
  const saved = await findSavedResults(session, videoId, sheetId);
  const columns = await listColumns(session, sheetId);
  return { columns, event, mapping: mergeMappings(mapping, saved?.mapping ?? {}) };
}

import { sql } from 'drizzle-orm';

import { diffRows, type RowDiff, type SheetSnapshot } from '@/domain/results/diffRows';
import { formatResult, listFields } from '@/domain/results/fields';
import { mergeMappings, resolveMapping } from '@/domain/results/mapping';
import type {
  ColumnMapping,
  FieldValues,
  Result,
  ResultField,
  RowContent,
} from '@/domain/results/types';
import type { Column, RowCells } from '@/domain/sheets/types';

import { findSavedResults } from './savedResultRepository';
import type { Session } from '../Database';
import { listRowCells } from '../sheets/cellRepository';
import { listColumns } from '../sheets/columnRepository';
import { createKeySubquery, selectJson } from '../sheets/jsonQueries';

export type ResultRowsRequest = {
  sheetId: string;
  /** The ID of the video or run. Writing the same source again changes its rows in place. */
  sourceId: string;
  results: readonly Result[];
  /** The preferred targets. Other fields are matched to columns by resolveMapping. */
  mapping: ColumnMapping;
  /**
   * "save" makes every result appear in full. "update" keeps the targets of the previous write,
   * and does not bring back a row or a column that the user has deleted since.
   */
  mode: 'save' | 'update';
};

export type ResultRowsPlan = {
  columns: readonly Column[];
  /** The fields to write, in column order. */
  fields: ResultField[];
  /** Covers `fields`, and keeps the previous targets of all other fields. */
  mapping: ColumnMapping;
  /** Omits the values of fields whose target is "new". */
  diff: RowDiff;
};

async function readCellsByRow(
  session: Session,
  sheetId: string,
  rowKeys: readonly number[],
): Promise<SheetSnapshot['cellsByRow']> {
  if (rowKeys.length === 0) return new Map();
  const existingKeys = await selectJson<number[]>(
    session,
    sql`SELECT json_group_array(key) FROM sheet_rows
        WHERE sheet_id = ${sheetId} AND key IN ${createKeySubquery(rowKeys)}`,
  );
  const cellsByRow = new Map(existingKeys.map((key): [number, RowCells] => [key, {}]));
  for (const cell of await listRowCells(session, sheetId, existingKeys)) {
    const rowCells = cellsByRow.get(cell.row);
    if (rowCells) rowCells[cell.col] = cell;
  }
  return cellsByRow;
}

function createRowContent(
  { id, label, lapMarkerIds = [] }: Result,
  fieldValues: FieldValues,
  mapping: ColumnMapping,
): RowContent {
  const values: RowContent['values'] = {};
  for (const field of Object.keys(fieldValues) as ResultField[]) {
    const target = mapping[field];
    if (typeof target === 'number') values[target] = fieldValues[field];
  }
  return { resultId: id, label, lapMarkerIds, values };
}

/** Calculates what writeResultRows would change, and writes nothing. */
export async function planResultRows(
  session: Session,
  { sheetId, sourceId, results, mapping: requestedMapping, mode }: ResultRowsRequest,
): Promise<ResultRowsPlan> {
  const saved = await findSavedResults(session, sourceId, sheetId);
  const savedRows = saved?.rows ?? [];
  const columns = await listColumns(session, sheetId);
  const columnsByKey = new Map(columns.map((column) => [column.key, column]));
  const rowKeys = savedRows.map(({ row }) => row);
  const cellsByRow = await readCellsByRow(session, sheetId, rowKeys);

  const keptMapping = (mode === 'update' && saved?.mapping) || {};
  const fieldValues = results.map(formatResult);
  const fields = listFields(fieldValues).filter((field) => {
    const keptTarget = keptMapping[field];
    return typeof keptTarget !== 'number' || columnsByKey.has(keptTarget);
  });
  const preferredMapping = mergeMappings(requestedMapping, keptMapping);
  const mapping = mergeMappings(keptMapping, resolveMapping(fields, columns, preferredMapping));

  const contents = results.map((result, index) =>
    createRowContent(result, fieldValues[index], mapping),
  );
  const diff = diffRows(savedRows, contents, { columnsByKey, cellsByRow });
  return { columns, fields, mapping, diff };
}

import { createFieldColumn } from '@/domain/results/fields';
import { createResultLocation } from '@/domain/results/mapping';
import type {
  ColumnMapping,
  ConflictResolution,
  RowContent,
  SavedRow,
  WriteSummary,
} from '@/domain/results/types';
import type { ColumnType } from '@/domain/sheets/types';

import { planResultRows, type ResultRowsPlan, type ResultRowsRequest } from './planResultRows';
import { addMissingColumns, assignColumnRoles } from './prepareColumns';
import { upsertSavedResults } from './savedResultRepository';
import type { Session } from '../Database';
import { writeCellValues } from '../sheets/cellRepository';
import { appendRows, deleteRow, type NewRow, setRowMarker } from '../sheets/rowRepository';
import { updateSheet } from '../sheets/sheetRepository';

type WriteOptions = { resolution?: ConflictResolution; nowMs: number };

export type WrittenRows = {
  /** The targets that were used. None is "new". */
  mapping: ColumnMapping;
  summary: WriteSummary;
};

/** Adds the columns that the request needs, and returns a plan without "new" targets. */
async function planWithColumns(
  session: Session,
  request: ResultRowsRequest,
): Promise<ResultRowsPlan> {
  const plan = await planResultRows(session, request);
  const addedMapping = await addMissingColumns(session, request.sheetId, plan);
  if (Object.keys(addedMapping).length === 0) return plan;
  return planResultRows(session, { ...request, mapping: { ...plan.mapping, ...addedMapping } });
}

/** Returns, by column key, the type of each field that is written to a column of another type. */
function getCellTypes({ columns, fields, mapping }: ResultRowsPlan): Map<number, ColumnType> {
  const fieldsByTarget = new Map(fields.map((field) => [mapping[field], field]));
  const cellTypes = new Map<number, ColumnType>();
  for (const column of columns) {
    const field = fieldsByTarget.get(column.key);
    const type = field ? createFieldColumn(field).type : column.type;
    if (type !== column.type) cellTypes.set(column.key, type);
  }
  return cellTypes;
}

/**
 * Writes the results of one video or one stopwatch run to a sheet, one row each. It is the only
 * function that does so, and repeating a write changes nothing. Throws past a sheet limit.
 */
export async function writeResultRows(
  session: Session,
  request: ResultRowsRequest,
  { resolution = 'keep', nowMs }: WriteOptions,
): Promise<WrittenRows> {
  const { sheetId, sourceId, results, mode } = request;
  const plan = await planWithColumns(session, request);
  const { diff, mapping } = plan;
  const cellTypes = getCellTypes(plan);
  await assignColumnRoles(session, sheetId, plan);

  for (const { row, conflict } of diff.obsoleteRows) {
    if (conflict && resolution === 'keep') await setRowMarker(session, sheetId, row, null);
    else await deleteRow(session, sheetId, row);
  }
  for (const { row, resultId } of diff.relinkedRows) {
    await setRowMarker(session, sheetId, row, resultId);
  }

  const changedCells = diff.cellChanges
    .filter(({ conflict }) => !conflict || resolution === 'overwrite')
    .map(({ row, col, value }) => ({ row, col, value, type: cellTypes.get(col) }));
  await writeCellValues(session, sheetId, changedCells);

  const createNewRow = ({ resultId, values }: RowContent): NewRow => ({
    markerId: results[0].source === 'Video' ? resultId : null,
    cells: Object.entries(values).map(([key, value = '']) => {
      const col = Number(key);
      return { col, value, type: cellTypes.get(col) };
    }),
  });
  const restoredContents = mode === 'save' ? diff.missingRows.map(({ content }) => content) : [];
  const addedContents = [...restoredContents, ...diff.newRows];
  const addedKeys = await appendRows(session, sheetId, addedContents.map(createNewRow));

  const writtenRows: SavedRow[] = [
    ...diff.matchedRows,
    ...addedContents.map((content, index) => ({ ...content, row: addedKeys[index] })),
  ];
  // A deleted row stays in `rows`, so that it is checked again if its deletion is undone.
  const deletedRows = mode === 'update' ? diff.missingRows.map(({ saved }) => saved) : [];
  const rows = [...writtenRows, ...deletedRows];
  await upsertSavedResults(session, { sourceId, sheetId, mapping, rows });
  await updateSheet(session, sheetId, { updatedAt: nowMs });

  const rowCount = writtenRows.length;
  const location = rowCount > 0 ? createResultLocation(sheetId, writtenRows[0].row, mapping) : null;
  return { mapping, summary: { sheetId, location, rowCount, addedRowCount: addedKeys.length } };
}

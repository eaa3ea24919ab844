import { createFieldColumn, findColumnField, findLapNumber } from '@/domain/results/fields';
import type { ColumnMapping, ResultField } from '@/domain/results/types';
import type { Column } from '@/domain/sheets/types';

import type { Session } from '../Database';
import type { ResultRowsPlan } from './planResultRows';
import { addColumns, updateColumn } from '../sheets/columnRepository';

/** Returns the index after the last lap column, or that of "Last lap". Null without either. */
function findLapInsertionIndex(columns: readonly Column[]): number | null {
  const lapColumn = columns.findLast(({ role }) => role === 'lap');
  if (lapColumn) return lapColumn.index + 1;
  return columns.find(({ role }) => role === 'lastLap')?.index ?? null;
}

async function addFieldColumns(
  session: Session,
  sheetId: string,
  fields: readonly ResultField[],
  index?: number,
): Promise<ColumnMapping> {
  const columns = await addColumns(session, sheetId, fields.map(createFieldColumn), index);
  return Object.fromEntries(fields.map((field, offset) => [field, columns[offset].key]));
}

/** Adds a column for each field whose target is "new", and returns the keys by field. */
export async function addMissingColumns(
  session: Session,
  sheetId: string,
  { columns, fields, mapping }: ResultRowsPlan,
): Promise<ColumnMapping> {
  const newFields = fields.filter((field) => mapping[field] === 'new');
  const lapIndex = findLapInsertionIndex(columns);
  if (lapIndex === null) return addFieldColumns(session, sheetId, newFields);

  const lapFields = newFields.filter((field) => findLapNumber(field) !== null);
  const otherFields = newFields.filter((field) => findLapNumber(field) === null);
  return {
    ...(await addFieldColumns(session, sheetId, lapFields, lapIndex)),
    ...(await addFieldColumns(session, sheetId, otherFields)),
  };
}

/** Gives each target column without a role that of its field, unless another column has it. */
export async function assignColumnRoles(
  session: Session,
  sheetId: string,
  { columns, fields, mapping }: ResultRowsPlan,
): Promise<void> {
  const fieldsWithColumn = new Set(columns.map(findColumnField));
  for (const field of fields.filter((field) => !fieldsWithColumn.has(field))) {
    const column = columns.find(({ key }) => key === mapping[field]);
    const { role, lapNumber } = createFieldColumn(field);
    if (role && column?.role === null) {
      await updateColumn(session, sheetId, column.key, { role, lapNumber });
    }
  }
}

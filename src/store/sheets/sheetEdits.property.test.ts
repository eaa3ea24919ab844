import * as fc from 'fast-check';

import { readCellWindow, writeCellValues } from '@/database/sheets/cellRepository';
import { addColumns } from '@/database/sheets/columnRepository';
import { appendRows, getRow, setRowMarker } from '@/database/sheets/rowRepository';
import { findSheetLayout } from '@/database/sheets/sheetRepository';
import { createRoleColumn } from '@/domain/sheets/columns';
import type { SheetEdit } from '@/domain/sheets/edits';
import { COLUMN_TYPES } from '@/domain/sheets/types';
import {
  addTestSheet,
  editTestSheet,
  readTestSheet,
  redoTestEdit,
  undoTestEdit,
} from '@dev/testing/sheets/addTestSheet';
import { MODEL_VALUES, SheetModel, type SheetState } from '@dev/testing/sheets/SheetModel';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 40 };
const TEST_TIMEOUT_MS = 120_000;

const EDIT_KINDS = [
  'setCellValue',
  'setCellComment',
  'insertRow',
  'deleteRow',
  'sortRows',
  'insertColumn',
  'deleteColumn',
  'renameColumn',
  'setColumnType',
  'resizeColumn',
  'moveColumn',
  'setFirstColumnPinned',
  'renameSheet',
] as const;

/** Each seed selects an item, modulo the item count, from the sheet as it is at that step. */
const seedsArbitrary = fc.record({
  rowSeed: fc.nat(59),
  columnSeed: fc.nat(59),
  valueSeed: fc.nat(59),
  type: fc.constantFrom(...COLUMN_TYPES),
});
type Seeds = typeof seedsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createStepsArbitrary<const Kind extends string>(otherKinds: [Kind, ...Kind[]]) {
  const kind = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...EDIT_KINDS) },
    { weight: 1, arbitrary: fc.constant('setCellValue' as const) },
    { weight: 4, arbitrary: fc.constantFrom<Kind[]>(...otherKinds) },
  );
  return fc.array(fc.record({ kind, seeds: seedsArbitrary }), { maxLength: 60, size: 'max' });
}

function pickItem<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length];
}

/** Returns null if `state` allows no edit of `kind`. */
function createEdit(
  kind: SheetEdit['kind'],
  seeds: Seeds,
  { rows, columns }: SheetState,
): SheetEdit | null {
  const { rowSeed, columnSeed, valueSeed, type } = seeds;
  const row = rows.length > 0 ? pickItem(rows, rowSeed).key : null;
  const col = pickItem(columns, columnSeed).key;
  const text = pickItem(MODEL_VALUES.text, valueSeed);
  switch (kind) {
    case 'setCellValue': {
      const value = pickItem([...MODEL_VALUES[type], type === 'time' ? 'DNF' : ''], valueSeed);
      return row === null ? null : { kind, row, col, value, type };
    }
    case 'setCellComment':
      return row === null ? null : { kind, row, col, comment: valueSeed % 3 === 0 ? null : text };
    case 'insertRow':
      return { kind, index: rowSeed % (rows.length + 1) };
    case 'deleteRow':
      return row === null ? null : { kind, row };
    case 'sortRows':
      return { kind, col, direction: valueSeed % 2 === 0 ? 'ascending' : 'descending' };
    case 'insertColumn':
      return { kind, index: columnSeed % (columns.length + 1), title: text, type };
    case 'deleteColumn':
      return columns.length === 1 ? null : { kind, col };
    case 'renameColumn':
      return { kind, col, title: text };
    case 'setColumnType':
      return { kind, col, type };
    case 'resizeColumn':
      return { kind, col, width: 100 + valueSeed };
    case 'moveColumn':
      return { kind, col, index: valueSeed % columns.length };
    case 'setFirstColumnPinned':
      return { kind, isPinned: valueSeed % 2 === 0 };
    case 'renameSheet':
      return { kind, name: text };
  }
}

function readState({ database }: TestApp, sheetId: string): Promise<SheetState> {
  return database.read(async (session) => {
    const { name, isFirstColumnPinned, columns, rowKeys } = (await findSheetLayout(
      session,
      sheetId,
    ))!;
    const columnKeys = columns.map((column) => column.key);
    const cellWindow = await readCellWindow(session, sheetId, { rowKeys, columnKeys });
    const rows = [];
    for (const key of rowKeys) {
      const { markerId } = await getRow(session, sheetId, key);
      const cells = columnKeys.map(
        (col) => cellWindow[key]?.[col] ?? { value: '', type: null, comment: null },
      );
      rows.push({ key, markerId, cells });
    }
    return {
      name,
      isFirstColumnPinned,
      columns: columns.map(({ key, title, type, role, width }) => ({
        key,
        title,
        type,
        role,
        width,
      })),
      rows,
    };
  });
}

/** Lists blank or orphaned cells, and rows and columns whose indexes are not consecutive from 0. */
function listStorageViolations({ services }: TestApp, sheetId: string) {
  const selectWrongIndexes = (table: string) => `
    SELECT '${table}', key FROM (
      SELECT *, row_number() OVER (ORDER BY "index") - 1 AS expected_index
      FROM ${table} WHERE sheet_id = :sheetId)
    WHERE "index" != expected_index`;
  const query = `
    SELECT 'cells', row FROM cells WHERE sheet_id = :sheetId AND (
      (value = '' AND comment IS NULL)
      OR col NOT IN (SELECT key FROM sheet_columns WHERE sheet_id = :sheetId))
    UNION ALL ${selectWrongIndexes('sheet_rows')} UNION ALL ${selectWrongIndexes('sheet_columns')}`;
  return services.nodeSqlite.database.prepare(query).all({ sheetId });
}

async function addLinkedSheet(app: TestApp): Promise<string> {
  const rows = [
    ['Émile', '2027-01-09', '2:00.000'],
    ['anna', '', 'DNF'],
    ['Lane 10', '2026-12-31', '0:09.580'],
  ];
  const { id } = await addTestSheet(app, { rows });
  await app.database.write((session) => setRowMarker(session, id, 1, 'finish-marker'));
  return id;
}

it(
  'matches an array model after each random edit, undo and redo',
  async () => {
    const app = await startTestApp();
    const property = fc.asyncProperty(
      createStepsArbitrary(['undo', 'undo', 'redo']),
      async (steps) => {
        const sheetId = await addLinkedSheet(app);
        const model = new SheetModel(await readState(app, sheetId));

        for (const { kind, seeds } of steps) {
          if (kind === 'undo') {
            model.undoEdit();
            await undoTestEdit(app, sheetId).unwrap();
          } else if (kind === 'redo') {
            model.redoEdit();
            await redoTestEdit(app, sheetId).unwrap();
          } else {
            const edit = createEdit(kind, seeds, model.state);
            if (!edit) continue;
            model.applyEdit(edit);
            await editTestSheet(app, sheetId, edit);
          }

          expect(await readState(app, sheetId)).toEqual(model.state);
          expect(listStorageViolations(app, sheetId)).toEqual([]);
        }
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);

/** Writes `value` as a saved result does, outside the history: to a new or existing row and column. */
function writeResult({ database }: TestApp, sheetId: string, value: string, seeds: Seeds) {
  return database.write(async (session) => {
    const { rowKeys, columns } = (await findSheetLayout(session, sheetId))!;
    const row =
      pickItem([...rowKeys, null], seeds.rowSeed) ??
      (await appendRows(session, sheetId, [{ cells: [] }]))[0];
    const column =
      pickItem([...columns, null], seeds.columnSeed) ??
      (await addColumns(session, sheetId, [createRoleColumn('lap', 1)], 1))[0];
    await writeCellValues(session, sheetId, [{ row, col: column.key, value }]);
  });
}

it(
  'never loses a saved result to undo or redo unless an edit had removed it',
  async () => {
    const app = await startTestApp();
    const property = fc.asyncProperty(
      createStepsArbitrary(['undo', 'undo', 'redo', 'writeResult']),
      async (steps) => {
        const sheetId = await addLinkedSheet(app);
        const listResults = async () =>
          (await readTestSheet(app, sheetId)).flat().filter((value) => value.startsWith('result'));
        const resultsRemovedByEdits: string[] = [];

        for (const [stepIndex, { kind, seeds }] of steps.entries()) {
          const previousResults = await listResults();
          const listRemovedResults = async () => {
            const results = await listResults();
            return previousResults.filter((result) => !results.includes(result));
          };

          if (kind === 'writeResult') {
            await writeResult(app, sheetId, `result ${stepIndex}`, seeds);
          } else if (kind === 'undo') {
            await undoTestEdit(app, sheetId);
            expect(await listRemovedResults()).toEqual([]);
          } else if (kind === 'redo') {
            await redoTestEdit(app, sheetId);
            expect(resultsRemovedByEdits).toEqual(
              expect.arrayContaining(await listRemovedResults()),
            );
          } else {
            const edit = createEdit(kind, seeds, await readState(app, sheetId));
            if (edit) await editTestSheet(app, sheetId, edit);
            resultsRemovedByEdits.push(...(await listRemovedResults()));
          }
          expect(listStorageViolations(app, sheetId)).toEqual([]);
        }
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TEST_TIMEOUT_MS,
);

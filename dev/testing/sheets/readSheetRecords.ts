import { listColumns } from '@/database/sheets/columnRepository';
import { listSheets } from '@/database/sheets/sheetRepository';

import { readTestSheet } from './addTestSheet';
import type { TestApp } from '../startTestApp';

/** Returns each row of the named sheet as an object keyed by column title, in column order. */
export async function readSheetRecords(app: TestApp, sheetName: string) {
  const sheet = (await app.database.read(listSheets)).find(({ name }) => name === sheetName);
  if (!sheet) throw new Error(`no sheet has name ${JSON.stringify(sheetName)}`);
  const columns = await app.database.read((session) => listColumns(session, sheet.id));
  return (await readTestSheet(app, sheet.id)).map((values) =>
    Object.fromEntries(columns.map(({ title }, index) => [title, values[index]])),
  );
}

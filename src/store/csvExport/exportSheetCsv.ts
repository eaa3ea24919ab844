import { listCommentedColumnKeys, readCellWindow } from '@/database/sheets/cellRepository';
import { findSheetLayout } from '@/database/sheets/sheetRepository';
import { createCsvFileName, CSV_EXTENSION } from '@/domain/csv/csvFileName';
import type { CsvFormat } from '@/domain/csv/csvFormat';
import { serializeHeader, serializeRows } from '@/domain/csv/csvRecords';
import { MissingTargetError } from '@/domain/sheets/errors';
import type { SheetLayout } from '@/domain/sheets/types';
import { TEMPORARY_DIRECTORY } from '@/domain/video/clipPaths';
import type { FileStorage } from '@/services/FileStorage';

import type { AppThunk, StoreContext } from '../types';

/** Bounds the memory of an export, and the time for which one batch blocks the JS thread. */
const CELLS_PER_BATCH = 5000;

export type CsvExportRequest = {
  sheetId: string;
  format: CsvFormat;
  signal: AbortSignal;
  onProgress(exportedRowCount: number): void;
};

async function writeCsvFile(
  path: string,
  layout: SheetLayout,
  { sheetId, format, signal, onProgress }: CsvExportRequest,
  { database, services }: StoreContext,
): Promise<void> {
  const appendText = (text: string): Promise<void> =>
    services.files.appendBytes(path, new TextEncoder().encode(text));

  const commentedKeys = await database.read((session) => listCommentedColumnKeys(session, sheetId));
  const columns = layout.columns.map((column) => ({
    ...column,
    hasComments: commentedKeys.includes(column.key),
  }));
  await appendText(serializeHeader(columns, format));

  const columnKeys = columns.map((column) => column.key);
  const batchRowCount = Math.ceil(CELLS_PER_BATCH / columns.length);
  for (let start = 0; start < layout.rowKeys.length && !signal.aborted; start += batchRowCount) {
    const rowKeys = layout.rowKeys.slice(start, start + batchRowCount);
    const cellWindow = await database.read((session) =>
      readCellWindow(session, sheetId, { rowKeys, columnKeys }),
    );
    const rows = rowKeys.map((rowKey) => cellWindow[rowKey] ?? {});
    await appendText(serializeRows(rows, columns, format));
    onProgress(start + rowKeys.length);
  }
}

async function deleteEarlierExports(files: FileStorage): Promise<void> {
  for (const { path } of await files.listFiles(TEMPORARY_DIRECTORY)) {
    if (path.endsWith(CSV_EXTENSION)) await files.deleteFile(path);
  }
}

/**
 * Writes the sheet as CSV and opens the share sheet. A failed or aborted export leaves no file.
 * A shared file stays until the next export or launch, since the receiving app may read it late.
 */
export function exportSheetCsv(request: CsvExportRequest): AppThunk {
  return async (_dispatch, _getState, context) => {
    const { clock, files, sharing } = context.services;
    const { sheetId, signal } = request;
    const layout = await context.database.read((session) => findSheetLayout(session, sheetId));
    if (!layout) throw new MissingTargetError('sheet', sheetId);

    await deleteEarlierExports(files);
    const fileName = createCsvFileName(layout.name, clock.getWallTimeMs());
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    try {
      await writeCsvFile(path, layout, request, context);
      if (signal.aborted) await files.deleteFile(path);
      else await sharing.shareFile({ uri: files.getUri(path), fileName, mimeType: 'text/csv' });
    } catch (error) {
      await files.deleteFile(path);
      throw error;
    }
  };
}

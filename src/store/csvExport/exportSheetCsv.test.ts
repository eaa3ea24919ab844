import { addTestSheet, editTestSheet } from '@dev/testing/sheets/addTestSheet';
import { relaunchApp, startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { listStoredPaths } from '@dev/testing/videos/videoLibrary';

import { type CsvExportRequest, exportSheetCsv } from './exportSheetCsv';

const EXPORT_PATH = 'media/temporary/100 m season 2027-01-09.csv';
const ROWS = [
  ['Maya', '2027-01-09', '1:02.340'],
  ['Émile', '', 'DNF'],
];
const MANY_ROWS = Array.from({ length: 4000 }, (_row, index) => [`Athlete ${index + 1}`]);

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

function exportSheet(sheetId: string, overrides: Partial<CsvExportRequest> = {}) {
  return app.store.dispatch(
    exportSheetCsv({
      sheetId,
      format: { decimalMark: '.', timeFormat: 'display' },
      signal: new AbortController().signal,
      onProgress: () => {},
      ...overrides,
    }),
  );
}

function readExportedText() {
  return Buffer.from(app.services.files.readFile(EXPORT_PATH)).toString();
}

it('writes UTF-8 with a byte order mark', async () => {
  const { id } = await addTestSheet(app, { rows: ROWS });

  await exportSheet(id);

  expect(readExportedText()).toBe(
    '\uFEFFAthlete,Date,Time\r\nMaya,2027-01-09,1:02.340\r\nÉmile,,DNF\r\n',
  );
});

it('writes semicolons with a decimal comma', async () => {
  const { id } = await addTestSheet(app, { rows: [ROWS[0]] });

  await exportSheet(id, { format: { decimalMark: ',', timeFormat: 'seconds' } });

  expect(readExportedText()).toBe('\uFEFFAthlete;Date;Time\r\nMaya;2027-01-09;"62,340"\r\n');
});

it('writes rows, columns and comments in display order', async () => {
  const { id } = await addTestSheet(app, { rows: ROWS });
  await editTestSheet(app, id, { kind: 'setCellComment', row: 1, col: 3, comment: 'Headwind' });
  await editTestSheet(app, id, { kind: 'sortRows', col: 1, direction: 'ascending' });
  await editTestSheet(app, id, { kind: 'moveColumn', col: 3, index: 0 });

  await exportSheet(id);

  expect(readExportedText()).toBe(
    '\uFEFFTime,Time comment,Athlete,Date\r\nDNF,,Émile,\r\n1:02.340,Headwind,Maya,2027-01-09\r\n',
  );
});

it('writes only the titles of a sheet without rows', async () => {
  const { id } = await addTestSheet(app);

  await exportSheet(id);

  expect(readExportedText()).toBe('\uFEFFAthlete,Date,Time\r\n');
});

it('writes each row once across batches', async () => {
  const { id } = await addTestSheet(app, { rows: MANY_ROWS });

  await exportSheet(id);

  expect(readExportedText().split('\r\n').slice(1, -1)).toEqual(
    MANY_ROWS.map(([name]) => `${name},,`),
  );
});

it('reports progress after each batch', async () => {
  const { id } = await addTestSheet(app, { rows: MANY_ROWS });
  const onProgress = jest.fn();

  await exportSheet(id, { onProgress });

  expect(onProgress.mock.calls).toEqual([[1667], [3334], [4000]]);
});

it('passes the file to the share sheet', async () => {
  const { id } = await addTestSheet(app);

  await exportSheet(id);

  expect(app.services.sharing.sharedFiles).toEqual([
    {
      uri: app.services.files.getUri(EXPORT_PATH),
      fileName: '100 m season 2027-01-09.csv',
      mimeType: 'text/csv',
    },
  ]);
});

it('stops after the current batch when aborted, and leaves no file', async () => {
  const { id } = await addTestSheet(app, { rows: MANY_ROWS });
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await exportSheet(id, { signal: controller.signal, onProgress });

  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(listStoredPaths(app)).toEqual([]);
  expect(app.services.sharing.sharedFiles).toEqual([]);
});

it('deletes the partial file when a write fails', async () => {
  const { id } = await addTestSheet(app, { rows: MANY_ROWS });
  const onProgress = () =>
    jest.spyOn(app.services.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

  await expect(exportSheet(id, { onProgress })).rejects.toThrow('ENOSPC');

  expect(listStoredPaths(app)).toEqual([]);
});

it('replaces an earlier export of the same sheet', async () => {
  const { id } = await addTestSheet(app);
  await exportSheet(id);

  await exportSheet(id);

  expect(readExportedText()).toBe('\uFEFFAthlete,Date,Time\r\n');
});

it('deletes the export of another sheet, and no other temporary file', async () => {
  await exportSheet((await addTestSheet(app, { name: 'Relay' })).id);
  app.services.files.writeFile('media/temporary/import.tmp', new Uint8Array(1));

  await exportSheet((await addTestSheet(app)).id);

  expect(listStoredPaths(app)).toEqual(['media/temporary/import.tmp', EXPORT_PATH]);
});

it('deletes the last export at the next launch', async () => {
  await exportSheet((await addTestSheet(app)).id);
  jest.advanceTimersByTime(1000);

  await relaunchApp(app);

  expect(listStoredPaths(app)).toEqual([]);
});

import * as fc from 'fast-check';

import { stopwatchRuns } from '@/database/schema/results';
import { setRowMarker } from '@/database/sheets/rowRepository';
import type { ColumnOverrides } from '@/database/trends/trendQueries';
import { formatSeconds, formatTime } from '@/domain/format/formatTime';
import { createRoleColumn } from '@/domain/sheets/columns';
import { SHEET_TEMPLATES } from '@/domain/sheets/templates';
import { addTestSheet, editTestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

import { trendsApi } from './trendsApi';

const { endpoints } = trendsApi;

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function getPoints(sheetId: string, overrides: ColumnOverrides = {}) {
  const request = endpoints.getTrend.initiate({ sheetId, ...overrides });
  return (await app.store.dispatch(request).unwrap())?.points;
}

async function getBestTimeCells(sheetId: string) {
  const { cells } = await app.store.dispatch(endpoints.getBestTimes.initiate(sheetId)).unwrap();
  return cells;
}

function getSparkline(sheetId: string) {
  return app.store.dispatch(endpoints.getSparkline.initiate(sheetId)).unwrap();
}

describe('getTrend', () => {
  it('returns the timed rows in date order', async () => {
    const sheet = await addTestSheet(app, {
      rows: [
        ['Maya', '2027-01-09', '0:12.340'],
        ['Priya', '2027-01-09', ''],
        ['Jonas', '2027-01-02', '0:12.900'],
      ],
    });

    expect(await getPoints(sheet.id)).toEqual([
      { row: 3, athlete: 'Jonas', date: '2027-01-02', timeMs: 12_900, event: '', source: 'other' },
      { row: 1, athlete: 'Maya', date: '2027-01-09', timeMs: 12_340, event: '', source: 'other' },
    ]);
  });

  it('reads the requested time column', async () => {
    const sheet = await addTestSheet(app, {
      columns: [createRoleColumn('time'), createRoleColumn('lap', 1)],
      rows: [['1:02.300', '0:29.500']],
    });

    expect(await getPoints(sheet.id, { timeColumnKey: 2 })).toMatchObject([{ timeMs: 29_500 }]);
  });

  it('joins distance and stroke into one event', async () => {
    const sheet = await addTestSheet(app, {
      columns: [
        { title: 'Distance', type: 'text' },
        { title: 'Stroke', type: 'text' },
        { title: 'Result', type: 'time' },
      ],
      rows: [
        ['50', 'Free', '28.1'],
        ['50', 'Fly', '31.4'],
      ],
    });

    expect(await getPoints(sheet.id)).toMatchObject([{ event: '50 Free' }, { event: '50 Fly' }]);
  });

  it('reads the cells of a text column that were entered as times', async () => {
    const { columns } = SHEET_TEMPLATES.blank;
    const sheet = await addTestSheet(app, { columns, rows: [['Maya']] });
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: '12.34', type: 'time' } as const;

    await editTestSheet(app, sheet.id, edit);

    expect(await getPoints(sheet.id)).toMatchObject([{ athlete: 'Maya', timeMs: 12_340 }]);
  });

  it('omits a cell of a time column that was entered as text', async () => {
    const sheet = await addTestSheet(app, { rows: [['Maya']] });
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: '4', type: 'text' } as const;

    await editTestSheet(app, sheet.id, edit);

    expect(await getPoints(sheet.id)).toEqual([]);
  });

  it("takes the source from a row's link if the sheet has no source column", async () => {
    const row = ['Maya', '2027-01-09', '0:12.340'];
    const { id: sheetId } = await addTestSheet(app, { rows: [row, row, row] });
    await app.database.write(async (session) => {
      await setRowMarker(session, sheetId, 1, 'marker-1');
      await session
        .insert(stopwatchRuns)
        .values({ id: 'run-1', startedAt: 0, totalMs: 12_340, lapsMs: [], sheetId, row: 2 });
    });

    const sources = (await getPoints(sheetId))?.map(({ source }) => source);

    expect(sources).toEqual(['video', 'manual', 'other']);
  });
});

describe('getBestTimes', () => {
  const columns = [
    createRoleColumn('event'),
    createRoleColumn('time'),
    createRoleColumn('gapToWinner'),
  ];
  const rows = [
    ['100 m', '0:12.900', '0:00.560'],
    ['100M', '0:12.340', '0:00.000'],
    ['3000 m', '10:02.000', ''],
    ['3000 m', '9:58.000', ''],
  ];

  it('returns the best result of each event, and no gap', async () => {
    const sheet = await addTestSheet(app, { columns, rows });

    expect(await getBestTimeCells(sheet.id)).toEqual([
      { row: 2, col: 2 },
      { row: 4, col: 2 },
    ]);
  });

  it('moves to the next best time after the best is disqualified', async () => {
    const sheet = await addTestSheet(app, { columns, rows: rows.slice(0, 2) });
    await getBestTimeCells(sheet.id);
    const edit = { kind: 'setCellValue', row: 2, col: 2, value: 'DQ', type: 'time' } as const;

    await editTestSheet(app, sheet.id, edit);

    expect(await getBestTimeCells(sheet.id)).toEqual([{ row: 1, col: 2 }]);
  });

  it('follows a row that is moved to another event', async () => {
    const sheet = await addTestSheet(app, { columns, rows: rows.slice(0, 2) });
    await getBestTimeCells(sheet.id);
    const edit = { kind: 'setCellValue', row: 1, col: 1, value: '110 m', type: 'text' } as const;

    await editTestSheet(app, sheet.id, edit);

    expect(await getBestTimeCells(sheet.id)).toEqual([
      { row: 1, col: 2 },
      { row: 2, col: 2 },
    ]);
  });

  it('includes a text column once a time is entered in it', async () => {
    const sheet = await addTestSheet(app, { columns: SHEET_TEMPLATES.blank.columns, rows: [[]] });
    await getBestTimeCells(sheet.id);
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: '12.34', type: 'time' } as const;

    await editTestSheet(app, sheet.id, edit);

    expect(await getBestTimeCells(sheet.id)).toEqual([{ row: 1, col: 3 }]);
  });

  it.each([
    ['a comment', { kind: 'setCellComment', row: 1, col: 2, comment: 'Headwind' }],
    ['a gap', { kind: 'setCellValue', row: 1, col: 3, value: '0.1', type: 'time' }],
  ] as const)('is not read again after the edit of %s', async (_name, edit) => {
    const sheet = await addTestSheet(app, { columns, rows });
    await getBestTimeCells(sheet.id);
    const getRequestId = () =>
      endpoints.getBestTimes.select(sheet.id)(app.store.getState()).requestId;
    const firstRequestId = getRequestId();

    await editTestSheet(app, sheet.id, edit);

    expect(getRequestId()).toBe(firstRequestId);
  });

  it('finds the lowest time among any mix of canonical and typed times', async () => {
    const timeMs = fc.oneof(fc.nat(5), fc.nat(1_200_000), fc.nat(7_200_000));
    const results = fc.array(fc.record({ timeMs, isCanonical: fc.boolean() }), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(results, async (times) => {
        const sheet = await addTestSheet(app, {
          columns: [createRoleColumn('time')],
          rows: times.map((time) => [(time.isCanonical ? formatTime : formatSeconds)(time.timeMs)]),
        });
        const bestMs = Math.min(...times.map((time) => time.timeMs));
        const expectedRows = sheet.rowKeys.filter((_row, index) => times[index].timeMs === bestMs);

        expect((await getBestTimeCells(sheet.id)).map(({ row }) => row)).toEqual(expectedRows);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('returns a best time per column of a sheet with one column per event', async () => {
    const sheet = await addTestSheet(app, {
      columns: [
        { title: '100 m', type: 'time' },
        { title: '200 m', type: 'time' },
      ],
      rows: [
        ['12.3', '26.0'],
        ['12.9', '25.1'],
      ],
    });

    expect(await getBestTimeCells(sheet.id)).toEqual([
      { row: 1, col: 1 },
      { row: 2, col: 2 },
    ]);
  });
});

describe('getSparkline', () => {
  it('finds the latest dates at the top of a long sheet', async () => {
    const sheet = await addTestSheet(app, {
      rows: [
        ['Maya', '2027-01-09', '0:12.340'],
        ['Maya', '2027-01-02', '0:12.480'],
        ...Array.from({ length: 300 }, () => ['Jonas', '2026-06-01', '0:13.000']),
      ],
    });

    expect(await getSparkline(sheet.id)).toEqual({
      athlete: 'Maya',
      event: '',
      timesMs: [12_480, 12_340],
    });
  });

  it('returns null for a heat of unnamed finishers', async () => {
    const rows = ['0:12.340', '0:12.900'].map((time) => ['', '2027-01-09', time]);
    const sheet = await addTestSheet(app, { rows });

    expect(await getSparkline(sheet.id)).toBeNull();
  });

  it('joins the times of a sheet without an athlete column', async () => {
    const columns = [createRoleColumn('time')];
    const sheet = await addTestSheet(app, { columns, rows: [['0:12.900'], ['0:12.340']] });

    expect(await getSparkline(sheet.id)).toMatchObject({ timesMs: [12_900, 12_340] });
  });

  it('returns null for a sheet without a time column', async () => {
    const sheet = await addTestSheet(app, { columns: SHEET_TEMPLATES.blank.columns });

    expect(await getSparkline(sheet.id)).toBeNull();
  });
});

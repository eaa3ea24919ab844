import { getCell } from '@/database/sheets/cellRepository';
import { TestRace, TIME_COLUMN_KEY } from '@dev/testing/sheets/TestRace';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

let app: TestApp;
let race: TestRace;

beforeEach(async () => {
  app = await startTestApp();
  race = await TestRace.create(app);
});

beforeEach(() => race.saveResults());

it('changes rows in place after a sort and a renamed column', async () => {
  await race.editSheet({ kind: 'sortRows', col: 1, direction: 'ascending' });
  await race.editSheet({ kind: 'renameColumn', col: TIME_COLUMN_KEY, title: 'Zeit' });

  await race.changeMarker('maya', { timeMs: 14_000 });
  await race.updateResults();

  expect(await race.readSheet()).toMatchObject([
    { Athlete: 'Jonas', Zeit: '0:12.900', Rank: '1', 'Gap to winner': '' },
    { Athlete: 'Maya', Zeit: '0:13.000', Rank: '2', 'Gap to winner': '0:00.100' },
  ]);
});

it('updates every sheet that the video was saved to', async () => {
  await race.saveResults({ sheetId: 'new', newSheetName: 'Heats' });

  await race.changeMarker('maya', { timeMs: 13_360 });
  await race.updateResults();

  const times = [(await race.readSheet())[0].Time, (await race.readSheet('Heats'))[0].Time];
  expect(times).toEqual(['0:12.360', '0:12.360']);
});

it('keeps the comment of a changed cell', async () => {
  const address = { row: 1, col: TIME_COLUMN_KEY };
  await race.editSheet({ kind: 'setCellComment', ...address, comment: 'Headwind' });

  await race.changeMarker('maya', { timeMs: 13_360 });
  await race.updateResults();

  const cell = await app.database.read((session) => getCell(session, race.sheetId, address));
  expect(cell).toMatchObject({ value: '0:12.360', comment: 'Headwind' });
});

it('deletes the row of a deleted finish', async () => {
  await race.deleteMarker('maya');
  await race.updateResults();

  expect(await race.readSheet()).toMatchObject([{ Athlete: 'Jonas', Rank: '1' }]);
});

it('reuses the row of a finish that was deleted and marked again', async () => {
  await race.deleteMarker('maya');
  await race.addMarker('maya-again', 'finish', 13_360, 'Maya');

  await race.updateResults();

  expect(await race.readSheet()).toMatchObject([{ Time: '0:12.360' }, { Time: '0:12.900' }]);
  expect(await race.findLink(1, TIME_COLUMN_KEY)).toEqual({
    videoId: race.videoId,
    markerId: 'maya-again',
  });
});

it('restores neither a deleted row nor a deleted column', async () => {
  await race.editSheet({ kind: 'deleteRow', row: 2 });
  await race.editSheet({ kind: 'deleteColumn', col: 2 });

  await race.changeMarker('start', { timeMs: 1020 });
  await race.updateResults();

  const records = await race.readSheet();
  expect(records).toMatchObject([{ Athlete: 'Maya', Time: '0:12.320' }]);
  expect(records[0]).not.toHaveProperty('Date');
});

it('keeps an edited cell whose result has not changed', async () => {
  await race.typeTime(2, 'DQ');

  await race.changeMarker('maya', { timeMs: 13_360 });
  await race.updateResults();

  expect(await race.readSheet()).toMatchObject([{ Time: '0:12.360' }, { Time: 'DQ' }]);
});

describe('with an edited cell whose result has changed', () => {
  beforeEach(async () => {
    await race.typeTime(1, 'DQ');
    await race.changeMarker('start', { timeMs: 1020 });
  });

  it('returns the conflict', async () => {
    const values = { currentValue: 'DQ', newValue: '0:12.320' };
    expect((await race.updateResults()).conflicts).toEqual([
      { kind: 'cell', label: 'Maya', columnTitle: 'Time', ...values },
    ]);
  });

  it.each([
    [undefined, ['DQ', '0:12.900']],
    ['keep', ['DQ', '0:12.880']],
    ['overwrite', ['0:12.320', '0:12.880']],
  ] as const)('with resolution %s leaves times %j', async (resolution, expectedTimes) => {
    await race.updateResults({ resolution });

    expect((await race.readSheet()).map((record) => record.Time)).toEqual(expectedTimes);
  });

  it('reports current rows once the edit is kept', async () => {
    await race.updateResults({ resolution: 'keep' });

    expect(await race.listLinkedSheets()).toMatchObject([{ isStale: false }]);
  });
});

describe('with a comment in the row of a deleted finish', () => {
  beforeEach(async () => {
    await race.editSheet({ kind: 'setCellComment', row: 2, col: 1, comment: 'Guest' });
    await race.deleteMarker('jonas');
  });

  it('returns the conflict', async () => {
    expect((await race.updateResults()).conflicts).toEqual([{ kind: 'row', label: 'Jonas' }]);
  });

  it.each([
    ['keep', 2],
    ['overwrite', 1],
  ] as const)('with resolution %s leaves %i rows', async (resolution, expectedCount) => {
    await race.updateResults({ resolution });

    expect(await race.readSheet()).toHaveLength(expectedCount);
  });
});

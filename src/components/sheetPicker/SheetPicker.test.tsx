import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertMarkers } from '@/database/markerRepository';
import type { Marker } from '@/domain/timing/types';
import { markersApi } from '@/store/markers/markersApi';
import { consumeStaleVideoRecord } from '@/store/results/staleVideoRecord';
import { videosApi } from '@/store/videos/videosApi';
import { renderApp } from '@dev/testing/renderApp';
import { addTestSheet, editTestSheet } from '@dev/testing/sheets/addTestSheet';
import { readSheetRecords } from '@dev/testing/sheets/readSheetRecords';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

type MarkerFields = Pick<Marker, 'kind' | 'timeMs'> & { label?: string };

const START: MarkerFields = { kind: 'start', timeMs: 1000 };
const LAP: MarkerFields = { kind: 'lap', timeMs: 7780 };
const MAYA: MarkerFields = { kind: 'finish', timeMs: 13_340, label: 'Maya' };
const JONAS: MarkerFields = { kind: 'finish', timeMs: 13_900, label: 'Jonas' };
const RACE = [START, MAYA, JONAS];

let app: Awaited<ReturnType<typeof renderApp>>;
let videoId: string;

beforeEach(async () => {
  app = await renderApp('/stopwatch');
});

async function openVideo(markerFields: MarkerFields[]) {
  await act(async () => {
    videoId = (await addTestVideo(app)).id;
    const markers = markerFields.map((fields, order) => {
      return { id: `${videoId}/${order}`, videoId, label: null, order, ...fields };
    });
    await app.database.write((session) => insertMarkers(session, markers));
    router.push(`/video/${videoId}`);
  });
}

async function pressButton(name: string) {
  await app.user.press(await screen.findByRole('button', { name, disabled: false }));
}

async function pressMenuItem(name: string) {
  await app.user.press(await screen.findByRole('menuitem', { name }));
}

/** Android shows the buttons of a dialog in capitals. */
async function pressDialogButton(label: string) {
  await app.user.press(await screen.findByText(new RegExp(`^${label}$`, 'i')));
}

async function saveRows() {
  await pressButton('Save to sheet');
  await pressButton('Add 2 rows');
}

async function addMarker(fields: MarkerFields) {
  await act(() =>
    app.store.dispatch(markersApi.endpoints.addMarker.initiate({ ...fields, videoId })),
  );
}

const readSheet = (name = 'Results') => readSheetRecords(app, name);

describe('saving', () => {
  it('repeats the last sheet, event and mapping in two taps', async () => {
    await openVideo(RACE);
    await pressButton('Save to sheet');
    await fireEvent.changeText(await screen.findByLabelText('Event name'), '100 m');
    await pressButton('Rank column: New column');
    await pressMenuItem('Skip');
    await pressButton('Add 2 rows');
    await act(() => addTestSheet(app, { name: 'Edited later' }));
    await openVideo(RACE);

    await pressButton('Save to sheet');
    await pressButton('Add 2 rows');

    const records = await readSheet();
    expect(records[3]).toMatchObject({ Athlete: 'Jonas', Event: '100 m' });
    expect(records[3]).not.toHaveProperty('Rank');
  });

  it('creates one sheet for a double tap', async () => {
    await openVideo(RACE);
    await pressButton('Save to sheet');
    const button = await screen.findByRole('button', { name: 'Add 2 rows', disabled: false });

    await act(async () => {
      const event = { nativeEvent: {} };
      button.props.onClick(event);
      button.props.onClick(event);
    });

    await pressButton('Saved');
    expect(await screen.findAllByRole('menuitem', { name: /^Open/ })).toHaveLength(1);
  });

  it('disables the save while the name of the new sheet is blank', async () => {
    await openVideo(RACE);
    await pressButton('Save to sheet');

    await fireEvent.changeText(await screen.findByLabelText('Sheet name'), ' ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 rows' })).toBeDisabled();
  });

  it('stays open and names the limit if the sheet is full', async () => {
    await act(() => addTestSheet(app, { rows: Array(5000).fill([]) }));
    await openVideo(RACE);

    await saveRows();

    const options = { includeHiddenElements: true };
    expect(await screen.findByText(/holds up to 5,000 rows/, options)).toBeOnTheScreen();
    expect(screen.getByTestId('sheet-picker')).toBeOnTheScreen();
  });

  it('finds a column of a wide sheet by title', async () => {
    const titles = Array.from({ length: 60 }, (_, index) => `Week ${index + 1}`);
    const columns = titles.map((title) => ({ title, type: 'time' as const }));
    await act(() => addTestSheet(app, { name: 'Weeks', columns }));
    await openVideo(RACE);
    await pressButton('Save to sheet');

    await pressButton('Time column: New column');
    await pressMenuItem('Find a column');
    await fireEvent.changeText(await screen.findByLabelText('Column name'), '52');
    await pressDialogButton('Find');
    await pressMenuItem('Week 52');
    await pressButton('Add 2 rows');

    expect((await readSheet('Weeks'))[0]['Week 52']).toBe('0:12.340');
  });

  it('asks for a finish if there is nothing to save', async () => {
    await openVideo([START]);

    await pressButton('Save to sheet');

    expect(await screen.findByText(/^Add a finish first/)).toBeOnTheScreen();
  });
});

describe('laps', () => {
  it('offers to make the last lap the finish', async () => {
    await openVideo([START, LAP, { kind: 'lap', timeMs: 13_340 }]);

    await pressButton('Save to sheet');
    await pressDialogButton('Make finish');
    await pressButton('Add 1 row');

    expect(await readSheet()).toMatchObject([{ Time: '0:12.340', 'Lap 1': '0:06.780' }]);
  });

  it('asks whose the unlabeled laps are', async () => {
    await openVideo([...RACE, LAP]);

    await saveRows();
    await pressMenuItem('Jonas');

    expect(await readSheet()).toMatchObject([{ 'Lap 1': '' }, { 'Lap 1': '0:06.780' }]);
  });

  it('saves unlabeled laps to a sheet whose last save skipped laps', async () => {
    await openVideo([...RACE, { ...LAP, label: 'Maya' }]);
    await pressButton('Save to sheet');
    await pressButton('Laps column: New column');
    await pressMenuItem('Skip');
    await pressButton('Add 2 rows');
    await openVideo([...RACE, LAP]);

    await pressButton('Save to sheet');
    await pressButton('Whose laps: not chosen');
    await pressMenuItem('Jonas');
    await pressButton('Laps column: Skip');
    await pressMenuItem('New column');
    await pressButton('Add 2 rows');

    expect((await readSheet())[3]['Lap 1']).toBe('0:06.780');
  });

  it('warns of a lap whose label matches no finish', async () => {
    await openVideo([...RACE, { ...LAP, label: 'Sam' }]);

    await pressButton('Save to sheet');

    expect(await screen.findByText(/^1 lap won’t be saved/)).toBeOnTheScreen();
  });
});

describe('after a save', () => {
  let sheetId: string;
  const moveStart = () => addMarker({ kind: 'start', timeMs: 1020 });

  beforeEach(async () => {
    sheetId = (await act(() => addTestSheet(app, { name: 'Results' }))).id;
    await openVideo(RACE);
    await saveRows();
    await screen.findByRole('button', { name: 'Saved' });
  });

  it('changes the event of the saved rows', async () => {
    await pressButton('Saved');
    await pressMenuItem('Change event or columns');
    await fireEvent.changeText(await screen.findByLabelText('Event name'), '100 m');
    await pressButton('Update 2 rows');

    expect(await readSheet()).toMatchObject([{ Event: '100 m' }, { Event: '100 m' }]);
  });

  it.each([
    ['Keep my edits', 'DQ'],
    ['Overwrite', '0:12.320'],
  ])('applies "%s" to a cell that was edited by hand', async (choice, expectedTime) => {
    const edit = { kind: 'setCellValue', row: 1, col: 3, value: 'DQ', type: 'time' } as const;
    await act(() => editTestSheet(app, sheetId, edit));
    await moveStart();

    await pressButton('Update sheet');
    await pressDialogButton(choice);

    expect(await readSheet()).toMatchObject([{ Time: expectedTime }, { Time: '0:12.880' }]);
  });

  it('asks whose a new unlabeled lap is', async () => {
    await addMarker(LAP);

    await pressButton('Update sheet');
    await pressMenuItem('Maya');

    expect(await readSheet()).toMatchObject([{ 'Lap 1': '0:06.780' }, { 'Lap 1': '' }]);
  });

  it('asks before deleting every row', async () => {
    for (const markerId of [`${videoId}/1`, `${videoId}/2`]) {
      const request = markersApi.endpoints.deleteMarker.initiate({ videoId, markerId });
      await act(() => app.store.dispatch(request));
    }

    await pressButton('Update sheet');
    await pressDialogButton('Delete rows');

    expect(await readSheet()).toEqual([]);
  });

  it('leaves without a question if the rows are current', async () => {
    await pressButton('Back');

    expect(app.getPathname()).toBe('/stopwatch');
  });

  it.each([
    ['Update and leave', '0:12.320', /^\/stopwatch/],
    ['Leave without updating', '0:12.340', /^\/stopwatch/],
    ['Cancel', '0:12.340', /^\/video/],
  ])('applies "%s" when leaving with stale rows', async (choice, expectedTime, expectedPath) => {
    await moveStart();

    await pressButton('Back');
    await pressDialogButton(choice);

    expect((await readSheet())[0].Time).toBe(expectedTime);
    expect(app.getPathname()).toMatch(expectedPath);
  });

  it('stores no reminder for the next launch after "Leave without updating"', async () => {
    await moveStart();

    await pressButton('Back');
    await pressDialogButton('Leave without updating');

    expect(await app.store.dispatch(consumeStaleVideoRecord())).toBeNull();
  });

  it('leaves without a question when a video with stale rows is deleted', async () => {
    await moveStart();
    await screen.findByRole('button', { name: 'Update sheet' });

    await act(async () => {
      await app.store.dispatch(videosApi.endpoints.deleteVideo.initiate(videoId));
      router.back();
      await jest.advanceTimersByTimeAsync(100);
    });

    expect(app.getPathname()).toBe('/stopwatch');
  });
});

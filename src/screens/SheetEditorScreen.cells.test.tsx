import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertMarkers } from '@/database/markerRepository';
import { resultsApi } from '@/store/results/resultsApi';
import {
  flushUpdates,
  getCell,
  getCellText,
  renderSheetEditor,
} from '@dev/testing/sheets/renderSheetEditor';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';

async function editFirstTime(keys: string) {
  const editor = await renderSheetEditor();
  await editor.pressCell(0, 2);
  await editor.pressKeys(keys);
  return { ...editor, readFirstTime: async () => (await editor.readColumn(2))[0] };
}

describe('time cells', () => {
  it('previews the value that will be saved', async () => {
    await editFirstTime('62.3');

    expect(screen.getByText('Saves as 1:02.300')).toBeOnTheScreen();
  });

  it('saves on Done and keeps the cell selected', async () => {
    const { pressButton, readFirstTime } = await editFirstTime('12.5');

    await pressButton('Done');

    expect(await readFirstTime()).toBe('0:12.500');
    expect(screen.getByTestId('selection-panel')).toHaveTextContent(/Time · row 1.*0:12\.500/);
  });

  it('edits the end of the stored time after Delete', async () => {
    const { pressButton, pressKeys, readFirstTime } = await editFirstTime('');

    await pressButton('Delete');
    await pressKeys('5');
    await pressButton('Done');

    expect(await readFirstTime()).toBe('0:12.715');
  });

  it('clears the cell when Delete is held', async () => {
    const { user, pressButton, readFirstTime } = await editFirstTime('');

    await user.longPress(screen.getByRole('button', { name: 'Delete' }));
    await pressButton('Done');

    expect(await readFirstTime()).toBe('');
  });

  it('saves a status', async () => {
    const { pressButton, readFirstTime } = await editFirstTime('');

    await pressButton('DNF');
    await pressButton('Done');

    expect(await readFirstTime()).toBe('DNF');
  });

  it.each(['Done', 'Next'])('keeps invalid input on %s and names the cause', async (name) => {
    const { pressButton, readFirstTime } = await editFirstTime('1:75');

    await pressButton(name);

    expect(screen.getByText('Seconds go up to 59, and this has 75.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time · row 1')).toHaveDisplayValue('1:75');
    expect(await readFirstTime()).toBe('0:12.710');
  });

  it.each([
    ['Keep editing', 'Time · row 1', '0:12.710'],
    ['Discard', 'Time · row 2', '0:12.710'],
    ['Save as text', 'Time · row 2', '1:75'],
  ])(
    'offers "%s" when another cell is tapped after invalid input',
    async (choice, label, value) => {
      const { pressButton, pressCell, readFirstTime } = await editFirstTime('1:75');

      await pressCell(1, 2);
      await pressButton(choice);

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
      expect(await readFirstTime()).toBe(value);
    },
  );

  it('moves the best-time highlight to a faster time', async () => {
    const { pressButton } = await editFirstTime('14');

    await pressButton('Done');

    expect(screen.getByLabelText(/best time/)).toBe(getCell(2, 2));
  });
});

describe('Next', () => {
  it('saves each value and skips an untouched cell', async () => {
    const { pressButton, pressKeys, readColumn } = await editFirstTime('11');

    await pressButton('Next');
    await pressButton('Next');
    await pressKeys('14');
    await pressButton('Done');

    expect(await readColumn(2)).toEqual(['0:11.000', '0:13.180', '0:14.000']);
  });

  it('continues in a new row after the last one', async () => {
    const { pressButton, pressCell } = await renderSheetEditor();
    await pressCell(2, 0);

    await pressButton('Next');

    expect(screen.getByLabelText('Athlete · row 4')).toHaveDisplayValue('');
  });

  it('keeps the digits that are typed while the new row is written', async () => {
    const { database, pressButton, pressCell, pressKeys, readColumn } = await renderSheetEditor();
    await pressCell(2, 2);
    const pendingWrite = Promise.withResolvers<void>();
    database.write(() => pendingWrite.promise);

    await pressButton('Next');
    await pressKeys('12');
    pendingWrite.resolve();
    await flushUpdates();
    await pressButton('Done');

    expect((await readColumn(2)).slice(2)).toEqual(['0:13.040', '0:12.000']);
  });

  it('adds no row after a blank last cell', async () => {
    const { pressButton, pressCell, readColumn } = await renderSheetEditor({ rows: [['']] });
    await pressCell(0, 0);

    await pressButton('Next');

    expect(await readColumn(0)).toEqual(['']);
  });

  it('returns to the keypad after text was entered in a time column', async () => {
    const { pressButton, enterText } = await editFirstTime('');
    await pressButton('Text');
    await enterText('Time · row 1', 'Injured');

    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Time' })).toBeSelected();
  });
});

describe('text and date cells', () => {
  it.each(['Zoë 🏃‍♀️', 'مريم'])('saves the text %s', async (text) => {
    const { pressButton, pressCell, enterText } = await renderSheetEditor();
    await pressCell(0, 0);

    await enterText('Athlete · row 1', text);
    await pressButton('Done');

    expect(getCellText(0, 0)).toHaveTextContent(text);
  });

  it('completes a name from the column', async () => {
    const { pressButton, pressCell, enterText, readColumn } = await renderSheetEditor();
    await pressCell(0, 0);
    await enterText('Athlete · row 1', 'pr');

    await pressButton('Priya');
    await pressButton('Done');

    expect(await readColumn(0)).toEqual(['Priya', 'Jonas', 'Priya']);
  });

  it('saves a typed date in ISO form', async () => {
    const { pressButton, pressCell, enterText } = await renderSheetEditor();
    await pressCell(0, 1);

    await enterText('Date · row 1', '25.01.2027');
    await pressButton('Done');

    expect(getCellText(0, 1)).toHaveTextContent('2027-01-25');
  });

  it('saves a date from the calendar', async () => {
    const { pressButton, pressCell } = await renderSheetEditor();
    await pressCell(0, 1);
    await pressButton('Open calendar');

    await fireEvent.changeText(screen.getByDisplayValue('2026-12-05'), '2026-12-24');
    await pressButton('Done');

    expect(getCellText(0, 1)).toHaveTextContent('2026-12-24');
  });

  it.each([0, 1])('clears the cell in column %i', async (columnIndex) => {
    const { pressButton, pressCell, readColumn } = await renderSheetEditor();
    await pressCell(0, columnIndex);

    await pressButton('Clear');
    await pressButton('Done');

    expect((await readColumn(columnIndex))[0]).toBe('');
  });

  it.each([
    ['Today', '2027-01-09'],
    ['Yesterday', '2027-01-08'],
  ])('enters the date of %s', async (name, expectedDate) => {
    const { pressButton, pressCell } = await renderSheetEditor();
    await pressCell(0, 1);

    await pressButton(name);

    expect(screen.getByLabelText('Date · row 1')).toHaveDisplayValue(expectedDate);
  });

  it('removes the flag from a value that is confirmed as text', async () => {
    const { pressButton, pressCell } = await renderSheetEditor({ rows: [['Maya', '', 'Injured']] });
    await pressCell(0, 2);

    await pressButton('Text');
    await pressButton('Done');

    expect(getCell(0, 2)).toHaveAccessibleName('Time, row 1, Injured');
  });
});

describe('unsaved input', () => {
  it('is saved when the screen closes', async () => {
    const { pressButton, getPathname, readFirstTime } = await editFirstTime('11.9');

    await pressButton('Back');

    expect(getPathname()).toBe('/sheets');
    expect(await readFirstTime()).toBe('0:11.900');
  });

  it('is saved when the app enters the background', async () => {
    const { services, readFirstTime } = await editFirstTime('11.9');

    await act(() => services.appLifecycle.setInForeground(false));
    await flushUpdates();

    expect(await readFirstTime()).toBe('0:11.900');
  });

  it.each([
    ['Keep editing', /^\/sheet\//],
    ['Discard', /^\/sheets$/],
  ])('offers "%s" on Back if it is invalid', async (choice, expectedPathname) => {
    const { pressButton, getPathname } = await editFirstTime('1:75');

    await pressButton('Back');
    await pressButton(choice);

    expect(getPathname()).toMatch(expectedPathname);
  });

  it('can be saved again after a failed write', async () => {
    const { services, pressButton, readFirstTime } = await editFirstTime('11.9');
    services.faults.setActive('databaseFailure');
    await pressButton('Done');
    services.faults.setActive('databaseFailure', false);

    await pressButton('Try again');

    expect(await readFirstTime()).toBe('0:11.900');
  });
});

it('opens the video at the finish that a time was saved from', async () => {
  const editor = await renderSheetEditor({ rows: [] });
  await act(async () => {
    const { id: videoId } = await addTestVideo(editor, undefined, { id: 'heat' });
    await editor.database.write((session) =>
      insertMarkers(session, [
        { id: 'start', videoId, kind: 'start', timeMs: 1000, label: null, order: 0 },
        { id: 'finish', videoId, kind: 'finish', timeMs: 13_340, label: 'Maya', order: 1 },
      ]),
    );
    const save = { videoId, sheetId: editor.sheet.id, event: '', lapOwnerId: null, mapping: {} };
    await editor.store.dispatch(resultsApi.endpoints.saveVideoResults.initiate(save));
  });
  await flushUpdates();
  await editor.pressCell(0, 2);
  await editor.pressButton('Done');

  await editor.pressButton('Open video');

  expect(editor.getSearchParams()).toEqual({ videoId: 'heat', markerId: 'finish' });
});

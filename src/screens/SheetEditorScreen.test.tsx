import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { GridRow } from '@/components/sheetGrid/GridRow';
import { renderApp } from '@dev/testing/renderApp';
import { advanceTime } from '@dev/testing/screenHelpers';
import { addTestSheet, type TestSheet } from '@dev/testing/sheets/addTestSheet';
import {
  flushUpdates,
  getCell,
  getCellText,
  renderSheetEditor,
  SEASON_ROWS,
} from '@dev/testing/sheets/renderSheetEditor';
import { startTestApp } from '@dev/testing/startTestApp';

const RUNNER_ROWS = Array.from({ length: 500 }, (_, index) => [`Runner ${index}`]);

function createBlankSheet(rowCount: number, columnCount: number): TestSheet {
  return {
    columns: Array.from({ length: columnCount }, (_, index) => ({
      title: `Column ${index + 1}`,
      type: 'text',
    })),
    rows: Array.from({ length: rowCount }, () => []),
  };
}

async function fireScrollEvents(x: number, y: number) {
  const event = { nativeEvent: { contentOffset: { x, y } } };
  await fireEvent.scroll(screen.getByTestId('grid-scroll-x'), event);
  await fireEvent.scroll(screen.getByTestId('grid-scroll-y'), event);
}

async function scrollGrid(x: number, y: number) {
  await fireScrollEvents(x, y);
  await flushUpdates();
}

async function chooseColumnAction(columnTitle: string, action: string, testSheet?: TestSheet) {
  const editor = await renderSheetEditor(testSheet);
  await editor.pressButton(new RegExp(`^${columnTitle}, .* column options`));
  await editor.pressMenuItem(action);
  return editor;
}

function throwReadError() {
  throw new Error('SQLITE_IOERR');
}

const getPanel = () => screen.getByTestId('selection-panel');

afterEach(() => jest.restoreAllMocks());

describe('virtualization', () => {
  async function countMountedCells(rowCount: number, columnCount: number) {
    const { unmount } = await renderSheetEditor({
      ...createBlankSheet(rowCount, columnCount),
      rows: Array.from({ length: rowCount }, (_, index) =>
        index < 200 ? Array(Math.min(columnCount, 40)).fill('x') : [],
      ),
    });
    await scrollGrid(1000, 1000);
    const cellCount = screen.getAllByTestId(/^cell-(text-)?\d/, {
      includeHiddenElements: true,
    }).length;
    await unmount();
    return cellCount;
  }

  it('mounts as many cells for 5,000 × 1,000 as for 100 × 20', async () => {
    const smallSheetCount = await countMountedCells(100, 20);

    expect(await countMountedCells(5000, 1000)).toBe(smallSheetCount);
  });

  it('loads the values of rows that scroll into view', async () => {
    await renderSheetEditor({ rows: RUNNER_ROWS });

    await scrollGrid(0, 400 * 44);

    expect(getCellText(400, 0)).toHaveTextContent('Runner 400');
  });

  it('has the values of the next screen before it scrolls into view', async () => {
    const { services } = await renderSheetEditor({ rows: RUNNER_ROWS });
    await scrollGrid(0, 110 * 44);
    services.nodeSqlite.onStatement = throwReadError;

    await scrollGrid(0, 170 * 44);

    expect(getCellText(180, 0)).toHaveTextContent('Runner 180');
  });

  it('mounts no cell buttons during a fling', async () => {
    await renderSheetEditor({ rows: RUNNER_ROWS });

    for (const rowIndex of [50, 100, 150, 200]) {
      await fireScrollEvents(0, rowIndex * 44);
      await advanceTime(50);
    }

    expect(screen.queryAllByTestId(/^cell-\d/)).toEqual([]);
  });

  it('lets a screen reader reach the row above the viewport once scrolling settles', async () => {
    await renderSheetEditor({ rows: RUNNER_ROWS });

    await scrollGrid(0, 202 * 44);

    expect(getCell(201, 0)).toHaveAccessibleName('Athlete, row 202, Runner 201');
  });

  it('skips the windows that are passed while a read is pending', async () => {
    const { database } = await renderSheetEditor(createBlankSheet(1000, 1));
    const pendingWrite = Promise.withResolvers<void>();
    database.write(() => pendingWrite.promise);
    const readDatabase = jest.spyOn(database, 'read');

    for (const rowIndex of [200, 400, 600, 800]) await scrollGrid(0, rowIndex * 44);
    pendingWrite.resolve();
    await flushUpdates();

    expect(readDatabase).toHaveBeenCalledTimes(2);
  });

  it('reports rows that fail to load', async () => {
    const { services } = await renderSheetEditor(createBlankSheet(500, 1));
    services.nodeSqlite.onStatement = throwReadError;

    await scrollGrid(0, 400 * 44);

    expect(screen.getByText('These cells could not be loaded.')).toBeOnTheScreen();
  });

  it('re-renders only the edited row from the tap until after Next', async () => {
    const renderRow = jest.spyOn(GridRow, 'type');
    const { pressButton, pressCell, pressKeys } = await renderSheetEditor();
    renderRow.mockClear();

    await pressCell(1, 2);
    await pressKeys('13.5');
    await pressButton('Next');

    expect(renderRow.mock.calls.map(([props]) => props.rowIndex)).toEqual([1]);
  });

  it('keeps a pinned first column mounted at the far right', async () => {
    const { pressButton, pressMenuItem } = await renderSheetEditor(createBlankSheet(1, 100));
    await pressButton('Sheet options');
    await pressMenuItem('Pin first column');

    await scrollGrid(10_000, 0);

    expect(getCell(0, 0)).toBeOnTheScreen();
    expect(screen.queryByTestId('cell-0-1')).toBeNull();
  });
});

describe('rows', () => {
  it.each([
    ['Insert row above', ['Maya', '', 'Jonas', 'Priya']],
    ['Insert row below', ['Maya', 'Jonas', '', 'Priya']],
    ['Delete row', ['Maya', 'Priya']],
  ])('applies "%s"', async (action, expectedNames) => {
    const { pressButton, pressMenuItem, readColumn } = await renderSheetEditor();

    await pressButton('Row 2 options');
    await pressMenuItem(action);

    expect(await readColumn(0)).toEqual(expectedNames);
  });

  it('starts editing the first row of an empty sheet', async () => {
    const { pressButton } = await renderSheetEditor({ rows: [] });

    await pressButton('Add the first row');

    expect(screen.getByLabelText('Athlete · row 1')).toBeOnTheScreen();
  });

  it('reports the row limit', async () => {
    const { pressButton } = await renderSheetEditor(createBlankSheet(5000, 1));

    await pressButton('Add row');

    expect(screen.getByText(/A sheet holds up to 5,000 rows/)).toBeOnTheScreen();
  });

  it('centers the row that "Go to row" names', async () => {
    const { pressButton, pressMenuItem, enterText } = await renderSheetEditor(
      createBlankSheet(500, 1),
    );
    await fireEvent(screen.getByTestId('grid-scroll-y'), 'layout', {
      nativeEvent: { layout: { height: 11 * 44 } },
    });
    await pressButton('Sheet options');
    await pressMenuItem('Go to row');

    await enterText('Row number', '306');
    await pressButton('Go');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 300 * 44,
      animated: false,
    });
  });

  it('scrolls the edited cell above the keyboard', async () => {
    const { pressCell } = await renderSheetEditor(createBlankSheet(20, 1));
    await pressCell(4, 0);

    await fireEvent(screen.getByTestId('grid-scroll-y'), 'layout', {
      nativeEvent: { layout: { height: 3 * 44 } },
    });
    await flushUpdates();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 2 * 44, animated: false });
  });
});

describe('columns', () => {
  it.each([
    ['Time', 'Sort fastest first', ['Maya', 'Priya', 'Jonas']],
    ['Athlete', 'Sort Z to A', ['Priya', 'Maya', 'Jonas']],
  ])('orders the rows by %s on "%s"', async (columnTitle, action, expectedNames) => {
    const { readColumn } = await chooseColumnAction(columnTitle, action);

    expect(await readColumn(0)).toEqual(expectedNames);
  });

  it('renames a column', async () => {
    const { enterText, pressButton } = await chooseColumnAction('Athlete', 'Rename');

    await enterText('Column name', 'Runner');
    await pressButton('Save');

    expect(getCell(0, 0)).toHaveAccessibleName('Runner, row 1, Maya');
  });

  it.each([
    ['Insert column left', 'column-header-1'],
    ['Insert column right', 'column-header-2'],
  ])('applies "%s" with the chosen type and name', async (action, expectedTestId) => {
    const { enterText, pressButton, pressMenuItem } = await chooseColumnAction('Date', action);

    await pressMenuItem('Time');
    await enterText('Column name', 'Reaction');
    await pressButton('Save');

    expect(screen.getByTestId(expectedTestId)).toHaveAccessibleName(
      'Reaction, time column options',
    );
  });

  it('flags a value that does not fit the new type', async () => {
    const { pressMenuItem } = await chooseColumnAction('Athlete', 'Change type');

    await pressMenuItem('Date');

    expect(getCell(0, 0)).toHaveAccessibleName('Athlete, row 1, Maya, not a date');
  });

  it('moves a column', async () => {
    const { pressButton, readRows } = await chooseColumnAction('Time', 'Resize or move');

    await pressButton('Move left');
    await pressButton('Move left');

    expect((await readRows())[0]).toEqual(['0:12.710', 'Maya', '2026-12-05']);
  });

  it('restores a deleted column from the toast', async () => {
    const { user, readRows } = await chooseColumnAction('Date', 'Delete column');

    await user.press(screen.getByText('Undo'));
    await flushUpdates();

    expect(await readRows()).toEqual(SEASON_ROWS);
  });

  it('reports the column limit before asking for a name', async () => {
    const { pressButton } = await renderSheetEditor(createBlankSheet(1, 1000));

    await pressButton('Add column');

    expect(screen.getByText(/A sheet holds up to 1,000 columns/)).toBeOnTheScreen();
  });
});

describe('undo and redo', () => {
  async function undoTimeEdit() {
    const editor = await renderSheetEditor();
    await editor.pressCell(1, 2);
    await editor.pressKeys('14');
    await editor.pressButton('Next');
    await editor.pressButton('Done');
    await editor.pressButton('Undo');
    return editor;
  }

  it('selects the cell that Undo restored', async () => {
    await undoTimeEdit();

    expect(getPanel()).toHaveTextContent(/Time · row 2.*0:13\.180/);
  });

  it('applies the edit again on Redo', async () => {
    const { pressButton } = await undoTimeEdit();

    await pressButton('Redo');

    expect(getCellText(1, 2)).toHaveTextContent('0:14.000');
  });

  it('hides an Undo toast after a later edit', async () => {
    const { pressButton } = await chooseColumnAction('Date', 'Delete column');

    await pressButton('Add row');

    expect(screen.queryByTestId('toast')).toBeNull();
  });
});

describe('find', () => {
  async function findText(text: string) {
    const editor = await renderSheetEditor();
    await editor.pressButton('Find');
    await editor.enterText('Find in sheet', text);
    return editor;
  }

  it('selects the first match and counts the matches', async () => {
    await findText('YA');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(getPanel()).toHaveTextContent(/Athlete · row 1/);
  });

  it.each([
    ['Next match', /Date · row 2/],
    ['Previous match', /Date · row 3/],
  ])('moves the selection on "%s"', async (name, expectedTitle) => {
    const { pressButton } = await findText('2026');

    await pressButton(name);

    expect(getPanel()).toHaveTextContent(expectedTitle);
  });

  it('reports that nothing matches', async () => {
    await findText('Usain');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('opening', () => {
  it('selects the cell that the link names', async () => {
    await renderSheetEditor({}, '?row=2&col=3');

    expect(getPanel()).toHaveTextContent(/Time · row 2.*0:13\.180/);
  });

  it('selects nothing if the linked row was deleted', async () => {
    await renderSheetEditor({}, '?row=99&col=3');

    expect(getPanel()).toHaveTextContent(/Tap a cell/);
  });

  it('leads from a deleted sheet to the list', async () => {
    const { user, getPathname } = await renderApp('/sheet/deleted');

    await user.press(await screen.findByRole('button', { name: 'Go to Sheets' }));
    await flushUpdates();

    expect(getPathname()).toBe('/sheets');
  });

  it('opens on "Try again" after a failed read', async () => {
    const app = await startTestApp();
    const sheet = await addTestSheet(app, { rows: SEASON_ROWS });
    app.services.nodeSqlite.onStatement = throwReadError;
    const { user } = await renderApp(`/sheet/${sheet.id}`, app.services);
    await flushUpdates();
    app.services.nodeSqlite.onStatement = () => {};

    await user.press(screen.getByRole('button', { name: 'Try again' }));
    await flushUpdates();

    expect(getCellText(0, 0)).toHaveTextContent('Maya');
  });
});

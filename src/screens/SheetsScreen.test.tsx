import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findSheetLayout, listSheets } from '@/database/sheets/sheetRepository';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenHelpers';
import { addTestSheet, readTestSheet, type TestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';

const SEASON = { name: '100 m season', rows: [['Maya'], ['Jonas']] };

async function renderSheets(testSheets: TestSheet[] = []) {
  const app = await startTestApp();
  for (const testSheet of testSheets) await addTestSheet(app, testSheet);
  return renderApp('/sheets', app.services);
}

async function chooseMenuItem(name: string) {
  await pressControl('button', 'Options for 100 m season');
  await pressControl('menuitem', name);
}

async function readNewestLayout({ database }: TestApp) {
  const [{ id }] = await database.read(listSheets);
  return (await database.read((session) => findSheetLayout(session, id)))!;
}

it('shows the empty state without sheets', async () => {
  await renderSheets();

  expect(await screen.findByText('Create your first sheet')).toBeOnTheScreen();
});

it('lists the manual log first, with row counts and edit dates', async () => {
  await renderSheets([{ name: 'Manual log', isManualLog: true, rows: [['Maya']] }, SEASON]);

  const cards = await screen.findAllByTestId('sheet-card');

  expect(cards[0]).toHaveAccessibleName('Manual log, 1 row · Edited today');
  expect(cards[1]).toHaveAccessibleName('100 m season, 2 rows · Edited today');
});

it('opens the pressed sheet', async () => {
  const app = await renderSheets([SEASON]);
  const { id } = await readNewestLayout(app);

  await pressControl('button', /^100 m season/);

  expect(app.getPathname()).toBe(`/sheet/${id}`);
});

it.each([
  { template: 'Race results', name: 'Race results', lastTitle: 'Source' },
  { template: 'Lap splits', name: 'Lap splits', lastTitle: 'Last lap' },
  { template: 'Blank', name: 'New sheet', lastTitle: 'Column 3' },
])('creates and opens a sheet from $template', async ({ template, name, lastTitle }) => {
  const app = await renderSheets();
  await pressControl('button', 'New sheet');

  await pressControl('radio', template);
  await pressControl('button', 'Create sheet');

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/sheet\//));
  const layout = await readNewestLayout(app);
  expect([layout.name, layout.columns.at(-1)?.title]).toEqual([name, lastTitle]);
});

it('creates no sheet with a name of 81 characters', async () => {
  const { database } = await renderSheets();
  await pressControl('button', 'New sheet');

  await fireEvent.changeText(await screen.findByLabelText('Sheet name'), 'x'.repeat(81));
  await pressControl('button', 'Create sheet');

  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  expect(await database.read(listSheets)).toEqual([]);
});

it('keeps the typed name when the write fails', async () => {
  const { services } = await renderSheets();
  await pressControl('button', 'New sheet');
  await fireEvent.changeText(await screen.findByLabelText('Sheet name'), 'Relay');
  services.faults.setActive('databaseFailure');

  await pressControl('button', 'Create sheet');

  expect(await screen.findByText(/could not be saved/, { hidden: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sheet name')).toHaveDisplayValue('Relay');
});

it('asks before discarding a typed name', async () => {
  const { user } = await renderSheets();
  await pressControl('button', 'New sheet');
  await fireEvent.changeText(await screen.findByLabelText('Sheet name'), 'Relay');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText(/^Keep editing$/i, { hidden: true })).toBeOnTheScreen();
});

it('renames a sheet', async () => {
  await renderSheets([SEASON]);
  await chooseMenuItem('Rename');

  await fireEvent.changeText(await screen.findByDisplayValue('100 m season'), '  Sprint  log ');
  await fireEvent.press(screen.getByText(/^save$/i));

  expect(await screen.findByRole('button', { name: /^Sprint log, 2 rows/ })).toBeOnTheScreen();
});

it('duplicates a sheet with its rows', async () => {
  const app = await renderSheets([SEASON]);

  await chooseMenuItem('Duplicate');

  expect(await screen.findByText('100 m season copy')).toBeOnTheScreen();
  expect(await readTestSheet(app, (await readNewestLayout(app)).id)).toEqual([
    ['Maya', '', ''],
    ['Jonas', '', ''],
  ]);
});

it('deletes a sheet after a confirmation that names the loss', async () => {
  await renderSheets([SEASON]);
  await chooseMenuItem('Delete');
  await screen.findByText('Its 2 rows and any comments will be lost. Your videos stay.');

  await fireEvent.press(screen.getByText(/^delete$/i));

  expect(await screen.findByText('Create your first sheet')).toBeOnTheScreen();
});

it('keeps the sheet when the deletion is cancelled', async () => {
  const { database } = await renderSheets([SEASON]);
  await chooseMenuItem('Delete');

  await fireEvent.press(await screen.findByText(/^cancel$/i));

  expect(await database.read(listSheets)).toHaveLength(1);
});

it('loads the list on retry after a failed read', async () => {
  const app = await startTestApp();
  await addTestSheet(app, SEASON);
  app.services.nodeSqlite.onStatement = () => {
    throw new Error('SQLITE_IOERR');
  };
  await renderApp('/sheets', app.services);
  await screen.findByText('Could not load sheets');
  app.services.nodeSqlite.onStatement = undefined;

  await pressControl('button', 'Try again');

  expect(await screen.findByText('100 m season')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createRoleColumn } from '@/domain/sheets/columns';
import { SHEET_TEMPLATES } from '@/domain/sheets/templates';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenHelpers';
import { addTestSheet, type TestSheet } from '@dev/testing/sheets/addTestSheet';
import { startTestApp } from '@dev/testing/startTestApp';

const SEASON: TestSheet = {
  columns: [
    createRoleColumn('athlete'),
    createRoleColumn('date'),
    createRoleColumn('time'),
    createRoleColumn('event'),
    createRoleColumn('source'),
    createRoleColumn('lap', 1),
  ],
  rows: [
    ['Maya', '2026-12-01', '0:58.000', '400 m', 'Video', '0:27.500'],
    ['Maya', '2027-01-02', '0:12.480', '100 m', 'Video'],
    ['Jonas', '2027-01-02', '0:12.200', '100 m', 'Manual'],
    ['maya ', '2027-01-09', '0:12.340', '100m', 'Video'],
    ['Jonas', '2027-01-09', '0:12.900', '100 m', 'Video'],
    ['Priya', '2027-01-09', 'DNF', '100 m', 'Video'],
  ],
};

const SQUAD: TestSheet = {
  rows: Array.from({ length: 12 }, (_, index) => [`Runner ${index + 1}`, '', `${20 + index}`]),
};

async function renderTrends(sheet: TestSheet) {
  const app = await startTestApp();
  const { id } = await addTestSheet(app, sheet);
  return renderApp(`/sheet/${id}/trends`, app.services);
}

function findHeadline() {
  return screen.findByTestId('trend-headline');
}

it("shows an athlete's best, latest, average and count in the latest event", async () => {
  await renderTrends(SEASON);

  await pressControl('button', 'Maya');

  expect(await findHeadline()).toHaveTextContent(
    /Personal best · 9 Jan.*0:12\.340.*0\.140 s faster/,
  );
  expect(screen.getByLabelText('Latest, 0:12.340')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average, 0:12.410')).toBeOnTheScreen();
  expect(screen.getByLabelText('Runs, 2')).toBeOnTheScreen();
});

it('lists the best time of each athlete with its source', async () => {
  await renderTrends(SEASON);

  const [firstRow, secondRow] = await screen.findAllByTestId('best-time');

  expect(firstRow).toHaveAccessibleName('1. Jonas, 0:12.200, 2 Jan, Manual');
  expect(secondRow).toHaveAccessibleName('2. Maya, 0:12.340, 9 Jan, Video');
});

it('switches to another event', async () => {
  await renderTrends(SEASON);

  await pressControl('button', 'Event, 100 m');
  await pressControl('radio', '400 m');

  expect(await findHeadline()).toHaveTextContent(/0:58\.000/);
});

it('filters out manual times', async () => {
  await renderTrends(SEASON);

  await pressControl('button', /^Timing/);
  await pressControl('radio', 'Video');

  expect(await findHeadline()).toHaveTextContent(/0:12\.340/);
});

it('offers to clear filters that match no time', async () => {
  await renderTrends(SEASON);
  await pressControl('button', 'Maya');
  await pressControl('button', /^Timing/);
  await pressControl('radio', 'Manual');

  await pressControl('button', 'Clear filters');

  expect(screen.getByLabelText('Runs, 4')).toBeOnTheScreen();
});

it('charts another time column', async () => {
  await renderTrends(SEASON);

  await pressControl('button', 'Chart options');
  await pressControl('menuitem', 'Time column');
  await pressControl('radio', 'Lap 1');

  expect(await screen.findByLabelText('Latest, 0:27.500')).toBeOnTheScreen();
});

it('opens the row of a point through accessibility actions', async () => {
  const { getSearchParams } = await renderTrends(SEASON);
  const chart = await screen.findByLabelText('Chart of times');

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  expect(getSearchParams()).toMatchObject({ row: '4', col: '3' });
});

it('finds one of many athletes by searching', async () => {
  const { user } = await renderTrends(SQUAD);
  await pressControl('button', 'Athlete, Everyone');

  await user.paste(await screen.findByLabelText('Search'), 'runner12');
  await user.press(screen.getByRole('radio'));

  expect(await findHeadline()).toHaveTextContent(/0:31\.000/);
});

it('shows more than ten best times on request', async () => {
  await renderTrends(SQUAD);
  expect(await screen.findAllByTestId('best-time')).toHaveLength(10);

  await pressControl('button', 'Show more');

  expect(screen.getAllByTestId('best-time')).toHaveLength(12);
});

it.each([
  { dates: ['2027-01-09'], expected: 'Time another run to see a trend.' },
  { dates: ['', ''], expected: 'Dates are missing, so runs are shown in order.' },
  { dates: ['2027-01-09', '2027-01-09'], expected: 'All on one day, so runs are shown in order.' },
  { dates: ['', '2027-01-02', '2027-01-09'], expected: 'Not on the chart: 1 time without a date.' },
])('explains the chart of the dates $dates', async ({ dates, expected }) => {
  await renderTrends({ rows: dates.map((date) => ['Maya', date, '0:12.340']) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('charts a text column once the user chooses it as the time column', async () => {
  const { columns } = SHEET_TEMPLATES.blank;
  await renderTrends({ columns, rows: [['Maya', '12,34']] });

  await pressControl('button', 'Choose a column');
  await pressControl('radio', 'Column 2');

  expect(await findHeadline()).toHaveTextContent(/0:12\.340/);
});

it('says that a sheet with only a DNF has no times', async () => {
  await renderTrends({ rows: [['Maya', '2027-01-09', 'DNF']] });

  expect(await screen.findByRole('heading', { name: 'No times yet' })).toBeOnTheScreen();
});

it('leads to Sheets from the link of a deleted sheet', async () => {
  const { user, getPathname } = await renderApp('/sheet/deleted/trends');

  await user.press(await screen.findByRole('button', { name: 'Go to Sheets' }));

  expect(getPathname()).toBe('/sheets');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '@dev/testing/renderApp';
import { advanceTime, getButton } from '@dev/testing/screenHelpers';
import { editTestSheet } from '@dev/testing/sheets/addTestSheet';
import { readSheetRecords } from '@dev/testing/sheets/readSheetRecords';

let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  app = await renderApp('/stopwatch');
});

/** Presses as a screen reader does, which takes no time. */
async function pressAfter(delayMs: number, name: string) {
  await advanceTime(delayMs);
  await fireEvent.press(getButton(name));
}

async function recordRun() {
  await pressAfter(0, 'Start');
  await pressAfter(1234, 'Stop');
}

/** Returns the host elements that got new props, which every re-rendered element does. */
async function listElementsRenderedDuring(durationMs: number) {
  const listElements = () => screen.container.queryAll(() => true);
  const previousProps = new Set(listElements().map(({ props }) => props));
  await advanceTime(durationMs);
  return listElements().filter(({ props }) => !previousProps.has(props));
}

it('shows the lap time, the elapsed time and the extreme of each lap', async () => {
  await pressAfter(0, 'Start');
  await pressAfter(1000, 'Lap');
  await pressAfter(1500, 'Lap');

  expect(screen.getByTestId('lap-1')).toHaveTextContent('Lap 1Fastest0:01.0000:01.000');
  expect(screen.getByTestId('lap-2')).toHaveTextContent('Lap 2Slowest0:01.5000:02.500');
});

it('takes the time from the timestamp of the touch', async () => {
  await pressAfter(0, 'Start');
  await advanceTime(2000);

  const timestamp = app.services.clock.getMonotonicTimeMs() - 120;
  await fireEvent(getButton('Stop'), 'pressIn', { nativeEvent: { timestamp } });

  expect(screen.getByRole('timer')).toHaveTextContent('0:01.880');
});

it('plays one haptic for a whole press', async () => {
  await app.user.press(getButton('Start'));

  expect(app.services.haptics.playFeedback.mock.calls).toEqual([['impact']]);
});

it('keeps running after a double tap on Start', async () => {
  await pressAfter(0, 'Start');
  await pressAfter(150, 'Stop');

  expect(getButton('Stop')).toBeOnTheScreen();
});

it('starts no new run after a double tap on Stop', async () => {
  await recordRun();
  await pressAfter(150, 'Start');

  expect(screen.getByRole('timer')).toHaveTextContent('0:01.234');
});

it('adds one lap for a double tap on Lap', async () => {
  await pressAfter(0, 'Start');
  await pressAfter(1000, 'Lap');
  await pressAfter(150, 'Lap');

  expect(screen.getAllByTestId(/^lap-\d+$/)).toHaveLength(1);
});

it('clears the dial on Reset', async () => {
  await recordRun();
  await pressAfter(0, 'Reset');

  expect(screen.getByRole('timer')).toHaveTextContent('0:00.000');
});

it('opens the saved time from the confirmation', async () => {
  await recordRun();

  await app.user.press(await screen.findByRole('link', { name: /Saved to Manual log/ }));

  expect(app.getSearchParams()).toMatchObject({ row: '1', col: '3' });
});

describe('editing the saved run', () => {
  beforeEach(async () => {
    await recordRun();
    await app.user.press(await screen.findByRole('button', { name: 'Edit saved run' }));
  });

  it('changes the label and date of its row', async () => {
    await fireEvent.changeText(screen.getByLabelText('Athlete'), 'Maya');
    await fireEvent.changeText(screen.getByLabelText('Date'), '2 Jan 2027');
    await app.user.press(getButton('Save'));

    const records = await readSheetRecords(app, 'Manual log');
    expect(records).toMatchObject([{ Athlete: 'Maya', Date: '2027-01-02' }]);
  });

  it('reports a blank date', async () => {
    await fireEvent.changeText(screen.getByLabelText('Date'), '');
    await app.user.press(getButton('Save'));

    expect(screen.getByText('Enter a date.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await fireEvent.changeText(screen.getByLabelText('Athlete'), 'Maya');
    await app.user.press(getButton('Close'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('saves a run to a new sheet after its write failed', async () => {
  app.services.faults.setActive('databaseFailure');
  await recordRun();
  await screen.findByText('0:01.234 kept, but not saved');
  app.services.faults.setActive('databaseFailure', false);

  await app.user.press(getButton('Use another sheet'));
  await app.user.press(screen.getByRole('menuitem', { name: 'New sheet' }));
  await fireEvent.changeText(await screen.findByLabelText('Sheet name'), 'Spare');
  await app.user.press(screen.getByText(/^create$/i));

  expect(await screen.findByText('Saved to Spare')).toBeOnTheScreen();
});

it('asks before a resumed run overwrites a time that was edited by hand', async () => {
  await recordRun();
  await screen.findByText('Saved to Manual log');
  const { sheetId } = app.store.getState().stopwatch.savedLocation!;
  const edit = { kind: 'setCellValue', row: 1, col: 3, value: 'DQ', type: 'time' } as const;
  await act(() => editTestSheet(app, sheetId, edit));
  await pressAfter(1000, 'Resume');
  await pressAfter(1000, 'Stop');

  await app.user.press(await screen.findByRole('button', { name: 'Overwrite' }));

  expect(await readSheetRecords(app, 'Manual log')).toMatchObject([{ Time: '0:02.234' }]);
});

it('keeps the screen awake only while the tab is shown', async () => {
  expect(app.services.keepAwake.lockCount).toBe(1);

  await act(() => router.navigate('/sheets'));

  expect(app.services.keepAwake.lockCount).toBe(0);
});

it('shows the time without the ring when the keyboard leaves little height', async () => {
  const layout = { height: 200 };
  await fireEvent(screen.getByTestId('stopwatch-body'), 'layout', { nativeEvent: { layout } });

  expect(screen.queryByTestId('stopwatch-dial')).toBeNull();
  expect(screen.getByRole('timer')).toHaveTextContent('0:00.000');
});

describe('while running', () => {
  beforeEach(async () => {
    await pressAfter(0, 'Start');
    await pressAfter(1000, 'Lap');
    await advanceTime(1000);
  });

  it('re-renders only the dial', async () => {
    const elements = await listElementsRenderedDuring(500);

    const dial = screen.getByTestId('stopwatch-dial');
    const dialElements = [dial, ...dial.queryAll(() => true)];
    expect(elements).toContain(dial);
    expect(elements.filter((element) => !dialElements.includes(element))).toHaveLength(0);
  });

  it('re-renders nothing while the tab is hidden', async () => {
    await act(() => router.navigate('/sheets'));
    await advanceTime(1000);

    expect(await listElementsRenderedDuring(500)).toHaveLength(0);
  });

  it('counts the time spent on another tab', async () => {
    await act(() => router.navigate('/sheets'));
    await advanceTime(5000);
    await act(() => router.navigate('/stopwatch'));

    await pressAfter(0, 'Stop');

    expect(screen.getByRole('timer')).toHaveTextContent('0:07.000');
  });
});

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices, relaunchServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { advanceTime, getButton, renderPushedScreen } from '@dev/testing/screenHelpers';

function openSolo(services = createTestServices()) {
  return renderPushedScreen('/solo', services);
}

/** With the default settings, the clips span 10–25 s, 85–100 s and 160–175 s. */
async function runSession(durationMs: number) {
  const app = await openSolo();
  await app.user.press(getButton('Start session'));
  await advanceTime(durationMs);
  return app;
}

describe('setup', () => {
  it('estimates the duration and the storage from typed values', async () => {
    const { user } = await openSolo();

    await user.type(screen.getByLabelText('Clip length in seconds'), '100');

    expect(screen.getByText('About 7 min · about 900 MB')).toBeOnTheScreen();
  });

  it('does not start with a typed value that is out of range', async () => {
    const { user } = await openSolo();

    await user.type(screen.getByLabelText('Rest in seconds'), '601');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 3 to 600 seconds');
    expect(getButton('Start session')).toBeDisabled();
  });

  it('clears an invalid value with a step', async () => {
    const { user } = await openSolo();
    await user.type(screen.getByLabelText('Rest in seconds'), '1');

    await user.press(getButton('Decrease rest'));

    expect(screen.getByLabelText('Rest in seconds')).toHaveDisplayValue('0:55');
    expect(getButton('Start session')).toBeEnabled();
  });

  it('restores the previous value if the typed text is deleted', async () => {
    const { user } = await openSolo();

    await user.type(screen.getByLabelText('Rest in seconds'), '9{Backspace}');

    expect(screen.getByLabelText('Rest in seconds')).toHaveDisplayValue('1:00');
  });

  it('remembers the settings after a relaunch', async () => {
    const { services, user, unmount } = await openSolo();
    await user.press(getButton('Increase rest'));
    await user.press(getButton('Switch to front camera'));
    await user.press(getButton('Frame rate, 60 fps'));
    await user.press(screen.getByText('30 fps'));
    await unmount();

    await openSolo(relaunchServices(services));

    expect(screen.getByLabelText('Rest in seconds')).toHaveDisplayValue('1:15');
    expect(screen.getByText('Front camera · 30 fps')).toBeOnTheScreen();
  });

  it('does not start with full storage', async () => {
    const services = createTestServices();
    services.files.freeBytes = 50_000_000;

    await openSolo(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/Storage is full/);
    expect(getButton('Start session')).toBeDisabled();
  });

  it('starts a session of 4 clips after a purchase', async () => {
    const { user } = await openSolo();
    await user.press(getButton('Increase clips'));
    await user.press(getButton('Start with Premium'));

    await user.press(await screen.findByRole('button', { name: 'Subscribe' }));

    expect(await screen.findByRole('heading', { name: 'Clip 1 of 4 is next' })).toBeOnTheScreen();
  });

  it('stays in setup if the session cannot be stored', async () => {
    const { services, user } = await openSolo();
    await act(() => services.faults.setActive('databaseFailure'));

    await user.press(getButton('Start session'));

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(getButton('Start session')).toBeEnabled();
  });
});

describe('session', () => {
  it.each([
    [2500, 'Get ready', '8'],
    [12_500, 'Recording', '13'],
    [30_500, 'Rest', '55'],
  ])('after %i ms shows %s and %s', async (elapsedMs, expectedPhase, expectedSeconds) => {
    await runSession(elapsedMs);

    expect(screen.getByTestId('solo-phase')).toHaveTextContent(expectedPhase);
    expect(screen.getByRole('timer')).toHaveTextContent(expectedSeconds);
  });

  it.each([
    ['+15 s of rest', '70'],
    ['Skip rest', '3'],
  ])('changes a rest of 55 s with "%s" to %s s', async (buttonName, expectedSeconds) => {
    const { user } = await runSession(30_200);

    await user.press(getButton(buttonName));

    expect(screen.getByRole('timer')).toHaveTextContent(expectedSeconds);
  });

  it('records until Stop clip with manual stop', async () => {
    const { user } = await openSolo();
    await user.press(screen.getByRole('switch', { name: 'Stop each clip myself' }));
    await user.press(getButton('Start session'));
    await advanceTime(40_000);

    await user.press(getButton('Stop clip'));

    expect(await screen.findByRole('heading', { name: 'Clip 2 of 3 is next' })).toBeOnTheScreen();
  });

  it('returns to setup after Cancel in the first countdown', async () => {
    const { user } = await runSession(2000);

    await user.press(getButton('Cancel'));

    expect(getButton('Start session')).toBeEnabled();
  });

  it('ignores the second tap of a double tap on Start, which lands on Cancel', async () => {
    const { user } = await runSession(50);

    await user.press(getButton('Cancel'));

    expect(screen.getByRole('heading', { name: 'Clip 1 of 3 is next' })).toBeOnTheScreen();
  });

  it('saves the clip and shows the result on back navigation', async () => {
    await runSession(12_000);

    await act(() => router.back());

    expect(await screen.findByText('1 of 3 clips recorded')).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('lists the clips in recording order', async () => {
    await runSession(176_000);

    const titles = await screen.findAllByText(/^Solo clip/);

    expect(titles.map((title) => title.children[0])).toEqual([
      'Solo clip 1',
      'Solo clip 2',
      'Solo clip 3',
    ]);
  });

  it('opens a clip in the Marker Editor', async () => {
    const { user, getPathname } = await runSession(176_000);

    await user.press(await screen.findByRole('button', { name: /clip 2/ }));

    expect(getPathname()).toMatch(/^\/video\//);
  });

  it('offers Compare with two of the clips', async () => {
    const { user, getSearchParams } = await runSession(176_000);

    await user.press(await screen.findByRole('button', { name: 'Compare' }));

    expect(Object.keys(getSearchParams())).toEqual(['firstVideoId', 'secondVideoId']);
  });

  it('explains a cancellation in the background if notifications are denied', async () => {
    const { services } = await runSession(12_000);
    await act(() => services.faults.setActive('notificationsDenied'));

    await act(() => services.appLifecycle.setInForeground(false));
    await act(() => services.appLifecycle.setInForeground(true));

    expect(await screen.findByText(/went to the background/)).toBeOnTheScreen();
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it('says that a clip is kept if the database rejects every write', async () => {
    const { services } = await runSession(12_000);

    await act(() => services.faults.setActive('databaseFailure'));
    await advanceTime(14_000);

    expect(await screen.findByText(/It is safe on this phone/)).toBeOnTheScreen();
  });

  it('offers a new session for an unknown ID', async () => {
    await renderApp('/solo/unknown');

    expect(await screen.findByRole('heading', { name: 'Session not found' })).toBeOnTheScreen();
  });
});

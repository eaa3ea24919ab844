import { screen, within } from '@testing-library/react-native';

import { startPremiumApp } from '@dev/testing/activatePremium';
import { renderApp } from '@dev/testing/renderApp';
import { getButton } from '@dev/testing/screenHelpers';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';
import { addMarkedSprints, renderComparison } from '@dev/testing/videos/renderComparison';

const readElapsedTimes = () =>
  screen.getAllByTestId('elapsed-time').map((text) => text.props.children);

async function stepSecondPlayerAlone(user) {
  await user.press(screen.getByRole('switch'));
  await user.press(
    within(screen.getByTestId('compare-player-B')).getByRole('button', { name: 'Next frame' }),
  );
}

describe('players', () => {
  it('steps both players by frames of the faster clip while locked', async () => {
    const { user } = await renderComparison();

    for (let index = 0; index < 3; index++) await user.press(getButton('Next frame'));

    expect(readElapsedTimes()).toEqual(['0:00.017', '0:00.025']);
  });

  it('shows the offset of a player that is stepped while unlocked', async () => {
    const { user } = await renderComparison();

    await stepSecondPlayerAlone(user);

    expect(screen.getByTestId('compare-offset')).toHaveTextContent('+0.008 s');
  });

  it('keeps the offset after locking again', async () => {
    const { user } = await renderComparison();
    await stepSecondPlayerAlone(user);

    await user.press(screen.getByRole('switch'));
    await user.press(getButton('Next frame'));
    await user.press(getButton('Next frame'));

    expect(readElapsedTimes()).toEqual(['0:00.017', '0:00.025']);
  });

  it('keeps a zero offset when relocked between two frames of the slower clip', async () => {
    const { user } = await renderComparison();
    await user.press(getButton('Next frame'));

    await user.press(screen.getByRole('switch'));
    await user.press(screen.getByRole('switch'));

    expect(screen.getByTestId('compare-offset')).toHaveTextContent('0.000 s');
  });

  it('returns both players to their start markers', async () => {
    const { user } = await renderComparison();
    await stepSecondPlayerAlone(user);

    await user.press(getButton('Return both to their start'));

    expect(readElapsedTimes()).toEqual(['0:00.000', '0:00.000']);
  });

  it('shows the difference between the finish times', async () => {
    const { user } = await renderComparison();

    await user.press(getButton('Splits'));

    expect(await screen.findByText('-0.125')).toBeOnTheScreen();
  });

  it('releases both players on leaving', async () => {
    const { user, services } = await renderComparison();
    await user.press(getButton('Play'));

    await user.press(getButton('Back'));

    expect(services.videoPlayback.players.map(({ isReleased }) => isReleased)).toEqual([
      true,
      true,
    ]);
  });

  it('reports a link to a deleted video', async () => {
    const { services } = await startPremiumApp();

    await renderApp('/compare/play?firstVideoId=deleted&secondVideoId=deleted', services);

    expect(await screen.findByText('Video not found')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  it('opens the two selected videos in selection order', async () => {
    const app = await startPremiumApp();
    await addMarkedSprints(app);
    const { user } = await renderApp('/compare', app.services);

    await user.press(await screen.findByRole('button', { name: /^Sprint 2/ }));
    await user.press(getButton(/^Sprint 1/));
    await user.press(getButton('Compare'));

    expect(await screen.findByText('A · Sprint 2')).toBeOnTheScreen();
  });

  it('opens the editor for a video without a start marker', async () => {
    const app = await startPremiumApp();
    await addMarkedSprints(app);
    const video = await addTestVideo(app, undefined, { title: 'Unmarked' });
    const { user, getSearchParams } = await renderApp('/compare', app.services);

    await user.press(await screen.findByRole('button', { name: /^Unmarked/ }));
    await user.press(screen.getAllByRole('button', { name: 'Set the start' }).at(-1));

    expect(getSearchParams()).toEqual({ videoId: video.id, intent: 'set-start' });
  });

  it('explains that two videos are required', async () => {
    const { services } = await startPremiumApp();

    await renderApp('/compare', services);

    expect(await screen.findByText('It takes two videos')).toBeOnTheScreen();
  });
});

it.each(['/compare', '/compare/play'])(
  'shows a free user the purchase screen at %s',
  async (url) => {
    await renderApp(url);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  },
);

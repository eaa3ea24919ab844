import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import * as resultRows from '@/components/markerEditor/resultRows';
import { getVideo } from '@/database/videoRepository';
import { renderApp } from '@dev/testing/renderApp';
import { advanceTime, getButton } from '@dev/testing/screenHelpers';
import { renderMarkerEditor } from '@dev/testing/videos/renderMarkerEditor';
import { generateMarkerFields, type MarkerFields } from '@dev/testing/videos/testMarkers';

const RACE: MarkerFields[] = [
  ['start', 1000],
  ['finish', 3000, 'Maya'],
];

const getElapsedTime = () => screen.getByTestId('elapsed-time');
const getFrameDetails = () => screen.getByTestId('frame-details');

describe('moving through the clip', () => {
  it('steps one frame per press', async () => {
    const { user } = await renderMarkerEditor([], { clipName: 'numbered/constant-60fps.mp4' });

    await user.press(getButton('Next frame'));

    expect(getElapsedTime()).toHaveTextContent('0:00.017');
    expect(getFrameDetails()).toHaveTextContent('±0.017 s Frame 1');
  });

  it('shows a negative time before the start', async () => {
    const { user } = await renderMarkerEditor(RACE);

    await user.press(getButton('Previous frame'));

    expect(getElapsedTime()).toHaveTextContent('-0:00.020');
  });

  it('renders no result row during a step', async () => {
    const createResultRow = jest.spyOn(resultRows, 'createResultRow');
    const { user } = await renderMarkerEditor(generateMarkerFields(500));
    await advanceTime(1000);
    expect(createResultRow).toHaveBeenCalled();
    createResultRow.mockClear();

    await user.press(screen.getByTestId('frame-forward'));

    expect(createResultRow).not.toHaveBeenCalled();
  });

  it('does not render an unchanged result row when a finish is added', async () => {
    const createResultRow = jest.spyOn(resultRows, 'createResultRow');
    const { user } = await renderMarkerEditor(RACE);
    await user.press(getButton('Finish 1, Maya'));
    await user.press(getButton('Next frame'));
    createResultRow.mockClear();

    await user.press(getButton('Add Finish'));
    await screen.findByRole('button', { name: 'Finish 2, Add name' });

    expect(createResultRow.mock.calls).toMatchObject([[{ rank: 2 }]]);
  });

  it('repeats steps from a long press until the button is released', async () => {
    await renderMarkerEditor();

    await fireEvent(getButton('Next frame'), 'longPress');
    await advanceTime(1000);
    await fireEvent(getButton('Next frame'), 'pressOut');
    await advanceTime(1000);

    expect(getFrameDetails()).toHaveTextContent(/Frame 15$/);
  });

  it('plays a haptic tick for each frame of the jog wheel', async () => {
    const { services } = await renderMarkerEditor();
    const gesture = createGestureController('jog-wheel-pan');

    await act(() => {
      gesture.begin({ x: 100 });
      gesture.activate({ x: 105 });
      for (const x of [111, 116, 122]) gesture.update({ x });
      gesture.end();
    });

    expect(getFrameDetails()).toHaveTextContent(/Frame 2$/);
    expect(services.haptics.playFeedback.mock.calls).toEqual([['tick'], ['tick']]);
  });

  it('plays at the chosen speed', async () => {
    const { user, services } = await renderMarkerEditor();

    await user.press(getButton('Playback speed, 1×'));
    await user.press(screen.getByRole('menuitem', { name: '1.5×' }));
    await user.press(getButton('Play'));

    expect(services.videoPlayback.players[0].rate).toBe(1.5);
  });

  it('pauses when the app goes to the background', async () => {
    const { user, services } = await renderMarkerEditor();
    await user.press(getButton('Play'));

    await act(() => services.appLifecycle.setInForeground(false));

    expect(getButton('Play')).toBeOnTheScreen();
  });

  it('replaces the player on the same frame after the app was in the background', async () => {
    const { services } = await renderMarkerEditor(RACE);

    await act(() => services.appLifecycle.setInForeground(false));
    await act(() => services.appLifecycle.setInForeground(true));

    expect(services.videoPlayback.players).toMatchObject([{ isReleased: true }, { timeMs: 1010 }]);
  });

  it('releases the player under another screen', async () => {
    const { services } = await renderMarkerEditor(RACE);

    await act(() => router.navigate('/premium'));

    expect(services.videoPlayback.players).toMatchObject([{ isReleased: true }]);
  });

  it('returns from another screen to the same frame', async () => {
    const { user, services } = await renderMarkerEditor(RACE);
    await user.press(getButton('Next frame'));

    await act(() => router.navigate('/premium'));
    await act(() => router.back());

    expect(services.videoPlayback.players[1]).toMatchObject({ timeMs: 1030, isReleased: false });
  });

  it('jumps to the frame of a pressed result', async () => {
    const { user } = await renderMarkerEditor(RACE);

    await user.press(getButton('Finish 1, Maya'));

    expect(getElapsedTime()).toHaveTextContent('0:02.000');
  });

  it('opens on the marker in the link', async () => {
    await renderMarkerEditor(RACE, { createQuery: (markerIds) => `?markerId=${markerIds[1]}` });

    expect(getElapsedTime()).toHaveTextContent('0:02.000');
  });

  it('takes the precision from the local frame interval', async () => {
    await renderMarkerEditor([['start', 21_005]], { clipName: 'numbered/variable-rate.mp4' });

    expect(getFrameDetails()).toHaveTextContent(/^±0.033 s/);
  });

  it('releases the player on unmount', async () => {
    const { services, unmount } = await renderMarkerEditor();

    await unmount();

    expect(services.videoPlayback.players).toMatchObject([{ isReleased: true }]);
  });
});

describe('the video', () => {
  it('shows the factor and real times of a slow-motion clip', async () => {
    await renderMarkerEditor(RACE, { clipName: 'numbered/slow-motion-8x.mp4' });

    expect(screen.getByText(/^8× slow motion · 240 fps/)).toBeOnTheScreen();
    expect(screen.getByText('0:00.250')).toBeOnTheScreen();
  });

  it('recalculates the results for the chosen capture rate', async () => {
    const { user } = await renderMarkerEditor(RACE, { clipName: 'numbered/constant-30fps.mp4' });

    await user.press(getButton('Video options'));
    await user.press(screen.getByRole('menuitem', { name: 'Filmed at' }));
    await user.press(screen.getByRole('menuitem', { name: '120 fps' }));

    expect(await screen.findByText('0:00.500')).toBeOnTheScreen();
  });

  it('collapses the results of a portrait clip until they are opened', async () => {
    const { user } = await renderMarkerEditor(RACE, { clipName: 'numbered/rotated.mp4' });
    expect(screen.queryByText('Maya')).toBeNull();

    await user.press(getButton('Results · 1 finish'));

    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });

  it('restores a removed guide line with Undo', async () => {
    const guideLine = { start: { x: 0.7, y: 0.1 }, end: { x: 0.8, y: 0.9 } };
    const { user, database, video } = await renderMarkerEditor([], { overrides: { guideLine } });

    await user.press(await screen.findByRole('button', { name: 'Remove guide line' }));
    await screen.findByRole('button', { name: 'Add guide line' });
    await user.press(getButton('Undo'));

    await screen.findByRole('button', { name: 'Remove guide line' });
    expect(await database.read((session) => getVideo(session, video.id))).toMatchObject({
      guideLine,
    });
  });

  it('keeps the results readable when the clip file is missing', async () => {
    await renderMarkerEditor(RACE, { overrides: { localUri: 'missing.mp4' } });

    expect(await screen.findByText('The video file is missing')).toBeOnTheScreen();
    expect(screen.getByText('0:02.000')).toBeOnTheScreen();
  });

  it('reloads an unplayable clip on the same frame', async () => {
    const { user, services } = await renderMarkerEditor(RACE);
    await act(() => services.videoPlayback.players[0].options.onError());

    await user.press(getButton('Try again'));

    expect(services.videoPlayback.players).toMatchObject([{ isReleased: true }, { timeMs: 1010 }]);
  });

  it('explains an unknown video', async () => {
    await renderApp('/video/unknown');

    expect(await screen.findByText('Video not found')).toBeOnTheScreen();
  });

  it('leaves the editor after deleting the video', async () => {
    const { user, getPathname } = await renderMarkerEditor(RACE);

    await user.press(getButton('Video options'));
    await user.press(screen.getByRole('menuitem', { name: 'Delete video' }));
    await user.press(await screen.findByText('Delete'));

    await waitFor(() => expect(getPathname()).toBe('/'));
  });
});

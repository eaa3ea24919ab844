import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MS_PER_DAY } from '@/domain/timeUnits';
import { videosApi } from '@/store/videos/videosApi';
import { addSampleSoloSession } from '@dev/sampleData/addSampleSoloSession';
import { duplicateVideo } from '@dev/sampleData/duplicateVideo';
import { TEST_START_TIME_MS } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { findButton } from '@dev/testing/screenHelpers';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';
import { addRaceMarkers, listStoredPaths } from '@dev/testing/videos/videoLibrary';

const CLIP_NAME = 'race/sprint-100m-50fps.mp4';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

const renderVideos = () => renderApp('/', app.services);

describe('without videos', () => {
  it.each([
    ['Record', '/record'],
    ['Record a video', '/record'],
    ['Solo', '/solo'],
  ])('navigates from %s to %s', async (name, expected) => {
    const { user, getPathname } = await renderVideos();
    await screen.findByText('No videos yet');

    await user.press(await findButton(name));

    expect(getPathname()).toBe(expected);
  });

  it('retries a failed query', async () => {
    app.services.nodeSqlite.onStatement = () => {
      throw new Error('SQLITE_IOERR');
    };
    const { user } = await renderVideos();
    await screen.findByText('Could not load videos');
    app.services.nodeSqlite.onStatement = undefined;

    await user.press(await findButton('Try again'));

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it('deletes quarantined recordings after confirmation', async () => {
    app.services.files.writeFile('media/damaged/a.mp4', new Uint8Array(20_000));
    const { user } = await renderVideos();
    await screen.findByText('1 interrupted recording (20 KB) cannot be played.');

    await user.press(await findButton('Free up'));
    await user.press(await findButton('Delete'));

    expect(listStoredPaths(app)).toEqual([]);
  });
});

describe('import', () => {
  async function pickClip(clipName: string) {
    app.services.videoPicker.selectClip(clipName);
    const view = await renderVideos();
    await view.user.press(await screen.findByTestId('import-video'));
    return view;
  }

  it('opens the imported video', async () => {
    const { getPathname } = await pickClip(CLIP_NAME);

    expect(getPathname()).toMatch(/^\/video\//);
  });

  it('names the cause of a failure', async () => {
    await pickClip('invalid/empty.mp4');

    expect(await screen.findByText('This file is empty. It holds no video.')).toBeOnTheScreen();
  });

  it('clears the picker cache after a failure', async () => {
    await pickClip('invalid/empty.mp4');
    await screen.findByText('Could not import this video');

    expect(app.services.videoPicker.hasCachedCopy).toBe(false);
  });

  it('shows progress while the picker is busy', async () => {
    jest.spyOn(app.services.videoPicker, 'pickVideo').mockReturnValue(new Promise(() => {}));

    await pickClip(CLIP_NAME);

    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
  });

  it('ignores a second tap while the picker is busy', async () => {
    jest.spyOn(app.services.videoPicker, 'pickVideo').mockReturnValue(new Promise(() => {}));
    const { user } = await pickClip(CLIP_NAME);

    await user.press(screen.getByTestId('import-video'));

    expect(app.services.videoPicker.pickVideo).toHaveBeenCalledTimes(1);
  });

  it('does not navigate if the user has left the screen', async () => {
    const { files } = app.services;
    jest.spyOn(files, 'moveFromUri').mockImplementationOnce(async (uri, path) => {
      await new Promise<void>((resolve) => setTimeout(resolve, 2000));
      await files.copyFromUri(uri, path);
    });
    const { getPathname } = await pickClip(CLIP_NAME);
    await act(() => router.navigate('/sheets'));

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(screen.getByText('Imported “sprint-100m-50fps”')).toBeOnTheScreen();
    expect(getPathname()).toBe('/sheets');
  });

  it('offers the settings instead of importing a clip that may be retimed', async () => {
    app.services.faults.setActive('photosDenied');
    const { user } = await pickClip(CLIP_NAME);

    await user.press(await findButton('Open settings'));

    expect(app.services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    expect(listStoredPaths(app)).toEqual([]);
  });

  it('imports a clip that the user confirms as normal speed', async () => {
    app.services.faults.setActive('photosDenied');
    const { user, getPathname } = await pickClip(CLIP_NAME);

    await user.press(await findButton('It’s normal speed'));

    expect(getPathname()).toMatch(/^\/video\//);
  });
});

describe('with videos', () => {
  let videoId: string;
  let soloSessionId: string;

  beforeEach(async () => {
    videoId = (await addTestVideo(app, CLIP_NAME, { title: 'Heat 2' })).id;
    await addRaceMarkers(app, videoId);
    soloSessionId = await app.store.dispatch(addSampleSoloSession(TEST_START_TIME_MS));
    await addTestVideo(app, 'numbered/slow-motion-8x.mp4', {
      title: 'Starts',
      createdAt: TEST_START_TIME_MS - 2 * MS_PER_DAY,
      soloSessionId,
    });
  });

  async function chooseMenuItem(title: string, name: string) {
    const view = await renderVideos();
    await view.user.press(await findButton(`Options for ${title}`));
    await view.user.press(screen.getByRole('menuitem', { name }));
    return view;
  }

  async function enterQuery(query: string) {
    const view = await renderVideos();
    await view.user.press(await findButton('Search'));
    await view.user.paste(screen.getByLabelText('Search videos'), query);
    return view;
  }

  it('lists each video with its result under its day', async () => {
    await renderVideos();

    expect(await findButton('Heat 2, 16:42 · 50 fps, 0:12.340, 3 marks')).toBeOnTheScreen();
    expect(
      await findButton('Starts, 16:42 · 240 fps · Solo, Set the start, No marks'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Thursday 7 January' })).toBeOnTheScreen();
  });

  it('updates the day headings on returning to the foreground', async () => {
    await renderVideos();
    await screen.findByText('Today');

    app.services.clock.shiftWallTime(MS_PER_DAY);
    await act(() => app.services.appLifecycle.setInForeground(true));

    expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  });

  it('opens a video in the editor', async () => {
    const { user, getPathname } = await renderVideos();

    await user.press(await findButton(/^Heat 2/));

    expect(getPathname()).toBe(`/video/${videoId}`);
  });

  it('offers import', async () => {
    await renderVideos();

    expect(await screen.findByTestId('import-video')).toHaveAccessibleName('Import');
  });

  it('opens the purchase screen from Compare for a free user', async () => {
    const { user, getPathname } = await renderVideos();

    await user.press(await findButton('Compare'));

    expect(getPathname()).toBe('/premium');
  });

  it('finds a video by a marker label', async () => {
    await enterQuery('jonas');

    expect(screen.getByTestId('video-card')).toHaveAccessibleName(/^Heat 2/);
  });

  it('shows every video after closing a search without matches', async () => {
    const { user } = await enterQuery('relay');
    await screen.findByText('No matches');

    await user.press(await findButton('Close search'));

    expect(await screen.findAllByTestId('video-card')).toHaveLength(2);
  });

  it('opens the menu on a long press', async () => {
    const { user } = await renderVideos();

    await user.longPress(await findButton(/^Heat 2/));

    expect(screen.getAllByRole('menuitem')).toHaveLength(2);
  });

  it('renames a video', async () => {
    const { user } = await chooseMenuItem('Heat 2', 'Rename');

    await user.paste(screen.getByLabelText('Name'), 'Final');
    await user.press(await findButton('Save'));

    expect(await findButton(/^Final/)).toBeOnTheScreen();
  });

  it('deletes a video after naming what is lost', async () => {
    const { user } = await chooseMenuItem('Heat 2', 'Delete');
    await screen.findByText(/“Heat 2” will be deleted for good, with its 3 marks\./);

    await user.press(await findButton('Delete'));

    expect(await screen.findByTestId('video-card')).toHaveAccessibleName(/^Starts/);
  });

  it('keeps a video if the deletion is cancelled', async () => {
    const { user } = await chooseMenuItem('Heat 2', 'Delete');

    await user.press(await findButton('Cancel'));

    expect(listStoredPaths(app)).toContain(`media/clips/${videoId}.mp4`);
  });

  it('opens the session of a solo clip', async () => {
    const { getPathname } = await chooseMenuItem('Starts', 'Open solo session');

    expect(getPathname()).toBe(`/solo/${soloSessionId}`);
  });

  it('defers reloading the list until the screen is focused', async () => {
    await renderVideos();
    await screen.findByText('Heat 2');
    await act(() => router.navigate('/sheets'));
    const update = { videoId, changes: { title: 'Final' } };
    await act(() => app.store.dispatch(videosApi.endpoints.updateVideo.initiate(update)));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('Heat 2', { includeHiddenElements: true })).toBeOnTheScreen();

    await act(() => router.navigate('/'));

    expect(await screen.findByText('Final')).toBeOnTheScreen();
  });

  it('mounts only a window of 1,000 videos', async () => {
    await app.store.dispatch(
      duplicateVideo((await addTestVideo(app, 'numbered/constant-30fps.mp4')).id, 997),
    );

    await renderVideos();

    expect((await screen.findAllByTestId('video-card')).length).toBeLessThan(30);
  });
});

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listVideoSummaries } from '@/database/videoRepository';
import { selectIsTimingActive } from '@/store/activitySlice';
import { updateSettings } from '@/store/settings/settingsThunks';
import type { FaultName } from '@dev/Faults';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { advanceTime, getButton, renderPushedScreen } from '@dev/testing/screenHelpers';
import { startTestApp } from '@dev/testing/startTestApp';

function openRecorder(services = createTestServices()) {
  return renderPushedScreen('/record', services);
}

function openRecorderWithFault(faultName: FaultName) {
  const services = createTestServices();
  services.faults.setActive(faultName);
  return openRecorder(services);
}

async function startRecording() {
  const app = await openRecorder();
  await app.user.press(getButton('Start recording'));
  await advanceTime(3000);
  return app;
}

async function expectClipInEditor({
  database,
  getPathname,
}: Awaited<ReturnType<typeof renderApp>>) {
  await advanceTime(500);
  const videos = await database.read(listVideoSummaries);
  expect(videos.map((video) => `/video/${video.id}`)).toEqual([getPathname()]);
}

describe('permission', () => {
  it.each([
    ['cameraDenied', 'Camera access is off'],
    ['microphoneDenied', 'Microphone access is off'],
  ] as const)('explains %s', async (faultName, expectedTitle) => {
    await openRecorderWithFault(faultName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { services, user } = await openRecorderWithFault('cameraDenied');

    await user.press(getButton('Open settings'));

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the camera on a return to the app with the permission granted', async () => {
    const { services } = await openRecorderWithFault('cameraDenied');

    services.faults.setActive('cameraDenied', false);
    await act(() => services.appLifecycle.setInForeground(true));

    expect(getButton('Start recording')).toBeEnabled();
  });

  it('offers an import on a device without a camera', async () => {
    const services = createTestServices();
    services.camera.devices = [];

    await openRecorder(services);

    expect(getButton('Import a video instead')).toBeOnTheScreen();
  });
});

describe('camera controls', () => {
  it('shows the precision at 60 fps and the remaining time', async () => {
    await openRecorder();

    expect(screen.getByText('±0.017 s · about 1 h 6 min of space left')).toBeOnTheScreen();
  });

  it('starts at the default frame rate of the settings', async () => {
    const { services, store } = await startTestApp();
    await store.dispatch(updateSettings({ defaultFrameRate: 120 }));

    await openRecorder(services);

    expect(services.camera.previewProps?.frameRate).toBe(120);
  });

  it('falls back to a rate that the front camera supports', async () => {
    const { services, user } = await openRecorder();
    await user.press(screen.getByRole('radio', { name: '240 fps' }));

    await user.press(getButton('Switch to front camera'));

    expect(services.camera.previewProps).toMatchObject({ position: 'front', frameRate: 60 });
    expect(screen.queryByRole('radio', { name: '240 fps' })).toBeNull();
  });

  it('shows the negotiated rate if it is below the requested one', async () => {
    const { services, user } = await openRecorder();
    services.camera.maxSelectedFps = 30;

    await user.press(screen.getByRole('radio', { name: '120 fps' }));

    expect(screen.getByRole('radio', { name: '30 fps' })).toBeChecked();
    expect(screen.getByText('This camera can only record at 30 fps.')).toBeOnTheScreen();
  });

  it('zooms with the button', async () => {
    const { services, user } = await openRecorder();

    await user.press(getButton('Zoom, 1×'));

    expect(services.camera.previewProps?.zoom).toBe(2);
  });

  it('restarts a camera that failed', async () => {
    const { services, user } = await openRecorderWithFault('cameraFailure');
    expect(getButton('Start recording')).toBeDisabled();
    await act(() => services.faults.setActive('cameraFailure', false));

    await user.press(getButton('Try again'));

    expect(getButton('Start recording')).toBeEnabled();
  });

  it('keeps the screen awake', async () => {
    const { services } = await openRecorder();

    expect(services.keepAwake.lockCount).toBe(1);
  });

  it('pauses uploads', async () => {
    const { store } = await openRecorder();

    expect(selectIsTimingActive(store.getState())).toBe(true);
  });

  it('releases the camera while another screen is on top', async () => {
    const { services } = await openRecorder();

    await act(() => router.navigate('/premium'));
    await advanceTime(1000);

    expect(services.camera.previewProps).toBeNull();
  });

  it('releases the keep-awake lock while another screen is on top', async () => {
    const { services } = await openRecorder();

    await act(() => router.navigate('/premium'));
    await advanceTime(1000);

    expect(services.keepAwake.lockCount).toBe(0);
  });
});

describe('storage', () => {
  it('warns below 500 MB', async () => {
    await openRecorderWithFault('lowStorage');

    expect(screen.getByText(/Only 320 MB of storage is free/)).toBeOnTheScreen();
  });

  it('refuses to record if the storage has filled since the screen opened', async () => {
    const { services, user } = await openRecorder();
    services.files.freeBytes = 50_000_000;

    await user.press(getButton('Start recording'));

    expect(await screen.findByText(/not enough storage to record/)).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('shows the running duration', async () => {
    await startRecording();

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it('saves the clip and opens the Marker Editor on stop', async () => {
    const app = await startRecording();

    await app.user.press(getButton('Stop recording'));

    await expectClipInEditor(app);
  });

  it('keeps recording after a double tap on the record button', async () => {
    const { user } = await openRecorder();

    await user.press(screen.getByTestId('record-button'));
    await user.press(screen.getByTestId('record-button'));
    await advanceTime(1000);

    expect(getButton('Stop recording')).toBeEnabled();
  });

  it('saves the clip on back navigation', async () => {
    const app = await startRecording();

    await act(() => router.back());

    await expectClipInEditor(app);
  });

  it('saves the clip in the background', async () => {
    const { database, services } = await startRecording();

    await act(() => services.appLifecycle.setInForeground(false));
    await advanceTime(100);

    expect(await database.read(listVideoSummaries)).toHaveLength(1);
  });

  it('explains a stop in the background on the return to the app', async () => {
    const { services } = await startRecording();
    await act(() => services.appLifecycle.setInForeground(false));
    await advanceTime(10_000);

    await act(() => services.appLifecycle.setInForeground(true));

    expect(await screen.findByText(/Recording was interrupted/)).toBeOnTheScreen();
  });

  it.each([
    ['storageFull', /Storage is full, so recording stopped/],
    ['interrupted', /Recording was interrupted/],
  ] as const)('saves and explains a clip that ends as %s', async (reason, expectedMessage) => {
    const app = await startRecording();

    await act(() => app.services.camera.endRecording(reason));

    await expectClipInEditor(app);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('saves the clip on a retry after a failed database write', async () => {
    const app = await startRecording();
    await act(() => app.services.faults.setActive('databaseFailure'));
    await app.user.press(getButton('Stop recording'));
    await screen.findByText('Not added to Videos yet');
    await act(() => app.services.faults.setActive('databaseFailure', false));

    await app.user.press(getButton(/^try again$/i));

    await expectClipInEditor(app);
  });

  it('explains a recording that does not parse', async () => {
    const { services, user } = await openRecorder();
    services.camera.clipName = 'invalid/truncated-no-index.mp4';
    await user.press(getButton('Start recording'));

    await act(() => services.camera.endRecording('interrupted'));

    expect(await screen.findByText('Recording cannot be timed')).toBeOnTheScreen();
  });
});

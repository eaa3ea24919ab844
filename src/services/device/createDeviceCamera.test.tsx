import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  type CameraProps,
  type PermissionStatus,
  useCamera,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../Camera';
import { createDeviceCamera } from './createDeviceCamera';

const mockController = { maxZoom: 3, setZoom: jest.fn(async (_zoom: number) => {}) };
const mockVideoOutput = {
  createRecorder: jest.fn(async () => ({ startRecording: async () => {} })),
};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn(), requestMicrophonePermission: jest.fn() },
  getDefaultCameraDevice: async (position: string) =>
    position === 'back' ? { maxZoom: 10, supportsFPS: (fps: number) => fps <= 120 } : undefined,
  NativePreviewView: () => null,
  useCamera: jest.fn(() => mockController),
  usePreviewOutput: () => null,
  useVideoOutput: () => mockVideoOutput,
}));
jest.mock('./createDeviceFileStorage', () => ({
  createDeviceFileStorage: () => ({
    getUri: (path: string) => `file:///Application%20Support/${path}`,
  }),
}));

function setPermissions(
  cameraPermissionStatus: PermissionStatus,
  microphonePermissionStatus: PermissionStatus,
) {
  Object.assign(VisionCamera, { cameraPermissionStatus, microphonePermissionStatus });
}

async function renderPreview(propChanges: Partial<CameraPreviewProps> = {}) {
  const camera = createDeviceCamera();
  const callbacks = { onStatusChange: jest.fn(), onFpsSelected: jest.fn() };
  const view = await render(
    <camera.Preview
      position="back"
      frameRate={120}
      zoom={1}
      isActive
      resizeMode="cover"
      {...callbacks}
      {...propChanges}
    />,
  );
  return { camera, ...callbacks, unmount: view.unmount };
}

function getCameraProps(): Required<CameraProps> {
  return jest.mocked(useCamera).mock.lastCall![0] as Required<CameraProps>;
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    ['authorized', 'authorized', 'granted'],
    ['restricted', 'authorized', 'cameraDenied'],
    ['authorized', 'denied', 'microphoneDenied'],
  ] as const)(
    'maps camera %s and microphone %s to %s',
    (cameraStatus, microphoneStatus, expected) => {
      setPermissions(cameraStatus, microphoneStatus);

      expect(createDeviceCamera().getPermission()).toBe(expected);
    },
  );

  it.each([
    ['authorized', 1],
    ['denied', 0],
  ] as const)(
    'after a camera prompt that ends %s, prompts %i times for the microphone',
    async (status, expected) => {
      setPermissions('not-determined', 'not-determined');
      jest.mocked(VisionCamera.requestCameraPermission).mockImplementationOnce(async () => {
        setPermissions(status, 'not-determined');
        return status === 'authorized';
      });

      await createDeviceCamera().requestPermission();

      expect(VisionCamera.requestMicrophonePermission).toHaveBeenCalledTimes(expected);
    },
  );
});

describe('recording', () => {
  it('lists only the positions and frame rates that the phone supports', async () => {
    expect(await createDeviceCamera().listDevices()).toEqual([
      { position: 'back', frameRates: [30, 60, 120], maxZoom: 10 },
    ]);
  });

  it('uses the extension of the container that the platform writes', () => {
    expect(createDeviceCamera().fileExtension).toBe(
      Platform.select({ ios: 'mov', android: 'mp4' }),
    );
  });

  it('passes a decoded file system path to the recorder', async () => {
    const { camera } = await renderPreview();

    await camera.startRecording({ path: 'clips/a.mov', maxSizeBytes: 1000 });

    expect(mockVideoOutput.createRecorder).toHaveBeenCalledWith({
      filePath: '/Application Support/clips/a.mov',
      maxFileSize: 1000,
    });
  });

  it('rejects after the preview has unmounted', async () => {
    const { camera, unmount } = await renderPreview();
    await unmount();

    await expect(camera.startRecording({ path: 'a.mov', maxSizeBytes: 1000 })).rejects.toThrow(
      'requires a mounted Preview',
    );
  });
});

describe('preview', () => {
  it('requests the frame rate as a constraint', async () => {
    await renderPreview();

    expect(getCameraProps().constraints).toEqual([{ fps: 120 }]);
  });

  it('does not report running between the first configuration and the start', async () => {
    const { onStatusChange } = await renderPreview();

    await act(() => getCameraProps().onConfigured());

    expect(onStatusChange).not.toHaveBeenCalled();
  });

  it('reports running again after a started session is reconfigured', async () => {
    const { onStatusChange } = await renderPreview();
    await act(() => getCameraProps().onStarted());

    await act(() => getCameraProps().onConfigured());

    expect(onStatusChange.mock.calls).toEqual([['running'], ['running']]);
  });

  it('applies the zoom at the start, within the limit of the active format', async () => {
    await renderPreview({ zoom: 4 });

    await act(() => getCameraProps().onStarted());

    expect(mockController.setZoom.mock.calls).toEqual([[3]]);
  });

  it('does not report a rejected zoom request as a failure', async () => {
    mockController.setZoom.mockRejectedValueOnce(new Error('OperationCanceledException'));
    const { onStatusChange } = await renderPreview();

    await act(() => getCameraProps().onStarted());

    expect(onStatusChange.mock.calls).toEqual([['running']]);
  });
});

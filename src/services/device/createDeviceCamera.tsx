import { createRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  type CameraVideoOutput,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import { FRAME_RATES } from '@/domain/recording/frameRates';
import { CAMERA_POSITIONS } from '@/domain/recording/types';

import type { Camera, CameraDevice, CameraPermission, CameraPreviewProps } from '../Camera';
import { createDeviceFileStorage } from './createDeviceFileStorage';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { startNativeRecorder } from './startNativeRecorder';

function getPermission(): CameraPermission {
  if (VisionCamera.cameraPermissionStatus !== 'authorized') return 'cameraDenied';
  return VisionCamera.microphonePermissionStatus === 'authorized' ? 'granted' : 'microphoneDenied';
}

async function requestPermission(): Promise<CameraPermission> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  const hasCamera = VisionCamera.cameraPermissionStatus === 'authorized';
  if (hasCamera && VisionCamera.microphonePermissionStatus === 'not-determined') {
    await VisionCamera.requestMicrophonePermission();
  }
  return getPermission();
}

async function listDevices(): Promise<CameraDevice[]> {
  const devices: CameraDevice[] = [];
  for (const position of CAMERA_POSITIONS) {
    const device = await getDefaultCameraDevice(position);
    if (!device) continue;
    const frameRates = FRAME_RATES.filter((rate) => device.supportsFPS(rate));
    devices.push({ position, frameRates, maxZoom: device.maxZoom });
  }
  return devices;
}

function convertUriToFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function createDeviceCamera(): Camera {
  const files = createDeviceFileStorage();
  const videoOutputRef = createRef<CameraVideoOutput>();

  function Preview(props: CameraPreviewProps): ReactNode {
    return <DeviceCameraPreview {...props} videoOutputRef={videoOutputRef} />;
  }

  return {
    // AVCaptureMovieFileOutput always writes QuickTime, and CameraX always writes MP4.
    fileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    Preview,
    getPermission,
    requestPermission,
    listDevices,
    async startRecording({ path, maxSizeBytes }) {
      if (!videoOutputRef.current) throw new Error('startRecording requires a mounted Preview');
      const recorder = await videoOutputRef.current.createRecorder({
        filePath: convertUriToFilePath(files.getUri(path)),
        maxFileSize: maxSizeBytes,
      });
      return startNativeRecorder(recorder);
    },
  };
}

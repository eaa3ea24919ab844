import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { type FrameRate, selectFrameRate } from '@/domain/recording/frameRates';
import type { CameraPosition } from '@/domain/recording/types';
import { clampCameraZoom, getNextZoomPreset, MIN_ZOOM } from '@/domain/recording/zoom';
import type { CameraDevice, CameraStatus } from '@/services/Camera';

export type CameraPreference = { cameraPosition: CameraPosition; frameRate: FrameRate };

export type CameraControls = {
  device: CameraDevice;
  status: CameraStatus | 'starting';
  /** The supported rate that is requested from the camera. */
  frameRate: FrameRate;
  /** The rate that the camera delivers. */
  selectedFps: number;
  zoom: number;
  canSwitchDevice: boolean;
  switchDevice(): void;
  setFrameRate(frameRate: FrameRate): void;
  scaleZoom(factor: number): void;
  cycleZoom(): void;
  setStatus(status: CameraStatus | 'starting'): void;
  setSelectedFps(fps: number): void;
};

/** Resolves `preference` against the non-empty `devices`, and holds the running camera's state. */
export function useCameraControls(
  devices: CameraDevice[],
  preference: CameraPreference,
  onPreferenceChange: (changes: Partial<CameraPreference>) => void,
): CameraControls {
  const [status, setStatus] = useState<CameraControls['status']>('starting');
  const [selectedFps, setSelectedFps] = useState<number | null>(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);

  // CameraView releases the camera while another screen is on top.
  useFocusEffect(useCallback(() => () => setStatus('starting'), []));

  const device =
    devices.find(({ position }) => position === preference.cameraPosition) ?? devices[0];
  const otherDevice = devices.find((candidate) => candidate !== device);
  const frameRate = selectFrameRate(device.frameRates, preference.frameRate);

  /** A recording must wait for the new configuration, which would otherwise interrupt it. */
  function beginReconfiguration(): void {
    setSelectedFps(null);
    setStatus('starting');
  }

  return {
    device,
    status,
    frameRate,
    selectedFps: selectedFps ?? frameRate,
    zoom,
    canSwitchDevice: otherDevice !== undefined,
    switchDevice() {
      if (!otherDevice) return;
      beginReconfiguration();
      setZoom(MIN_ZOOM);
      onPreferenceChange({ cameraPosition: otherDevice.position });
    },
    setFrameRate(nextFrameRate) {
      if (nextFrameRate !== frameRate) beginReconfiguration();
      onPreferenceChange({ frameRate: nextFrameRate });
    },
    scaleZoom: (factor) => setZoom((current) => clampCameraZoom(current * factor, device.maxZoom)),
    cycleZoom: () => setZoom(getNextZoomPreset(zoom, device.maxZoom)),
    setStatus,
    setSelectedFps,
  };
}

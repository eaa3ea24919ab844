import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Camera, CameraDevice, CameraPermission } from '@/services/Camera';

export type CameraAccessFailure = Exclude<CameraPermission, 'granted'> | 'unavailable';

type CameraAccess =
  | { status: 'pending' }
  | { status: CameraAccessFailure }
  | { status: 'granted'; devices: CameraDevice[] };

async function readCameraAccess(camera: Camera, shouldPrompt: boolean): Promise<CameraAccess> {
  try {
    const permission = shouldPrompt ? await camera.requestPermission() : camera.getPermission();
    if (permission !== 'granted') return { status: permission };
    const devices = await camera.listDevices();
    return devices.length > 0 ? { status: 'granted', devices } : { status: 'unavailable' };
  } catch (error) {
    console.warn(error);
    return { status: 'unavailable' };
  }
}

/** Prompts for the permissions once. After a refusal, checks again on each return to the app. */
export function useCameraAccess(): CameraAccess {
  const { appLifecycle, camera } = useServices();
  const [access, setAccess] = useState<CameraAccess>({ status: 'pending' });
  const hasFailed = access.status !== 'pending' && access.status !== 'granted';

  useEffect(() => {
    void readCameraAccess(camera, true).then(setAccess);
  }, [camera]);

  useEffect(() => {
    if (!hasFailed) return;
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void readCameraAccess(camera, false).then(setAccess);
    });
  }, [appLifecycle, camera, hasFailed]);

  return access;
}

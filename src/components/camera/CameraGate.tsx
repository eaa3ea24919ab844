import type { ReactNode } from 'react';

import type { CameraDevice } from '@/services/Camera';

import { CameraAccessMessage } from './CameraAccessMessage';
import { useCameraAccess } from './useCameraAccess';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';

type CameraGateProps = {
  /** Shown until access is granted, so that the user can leave. */
  header: ReactNode;
  children(devices: CameraDevice[]): ReactNode;
};

/** Renders `children` once the camera and the microphone can be used. */
export function CameraGate({ header, children }: CameraGateProps): ReactNode {
  const access = useCameraAccess();
  if (access.status === 'granted') return children(access.devices);
  return (
    <Screen hasGlow={access.status !== 'pending'}>
      {header}
      {access.status === 'pending' ? (
        <LoadingState />
      ) : (
        <CameraAccessMessage failure={access.status} />
      )}
    </Screen>
  );
}

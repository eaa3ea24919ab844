import type { ReactNode } from 'react';

import type { CameraControls } from './useCameraControls';
import { IconButton } from '../ui/IconButton';

export function SwitchCameraButton({ controls }: { controls: CameraControls }): ReactNode {
  if (!controls.canSwitchDevice) return null;
  return (
    <IconButton
      icon="camera-reverse-outline"
      label={`Switch to ${controls.device.position === 'back' ? 'front' : 'back'} camera`}
      variant="overlay"
      testID="switch-camera"
      onPress={controls.switchDevice}
    />
  );
}

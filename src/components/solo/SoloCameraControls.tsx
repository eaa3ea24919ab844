import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraZoomButton } from '@/components/camera/CameraZoomButton';
import type { CameraControls } from '@/components/camera/useCameraControls';
import { useDialogs } from '@/hooks/useDialogs';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/theme';

import { createFrameRateItems } from '../camera/createFrameRateItems';
import { OverlayPill } from '../camera/OverlayPill';
import { SwitchCameraButton } from '../camera/SwitchCameraButton';

export function SoloCameraControls({ controls }: { controls: CameraControls }): ReactNode {
  const dialogs = useDialogs();
  const { device, selectedFps } = controls;
  // In landscape the preview is too narrow for the camera's name.
  const isLandscape = useIsLandscape();
  const cameraName = device.position === 'back' ? 'Back camera' : 'Front camera';

  function showFrameRateMenu(): void {
    dialogs.showMenu({
      title: 'Frame rate',
      items: createFrameRateItems(device.frameRates, selectedFps, controls.setFrameRate),
    });
  }

  return (
    <View style={styles.row}>
      <OverlayPill
        label={isLandscape ? `${selectedFps} fps` : `${cameraName} · ${selectedFps} fps`}
        aria-label={`Frame rate, ${selectedFps} fps`}
        hasMenu
        testID="solo-frame-rate"
        style={styles.frameRate}
        onPress={showFrameRateMenu}
      />
      <CameraZoomButton controls={controls} />
      <SwitchCameraButton controls={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  frameRate: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraControls } from '@/hooks/useCameraControls';
import { useDialogs } from '@/hooks/useDialogs';
import { spacing } from '@/theme';

import { formatPrecision } from '../camera/formatPrecision';
import { OverlayPill } from '../camera/OverlayPill';
import { SwitchCameraButton } from '../camera/SwitchCameraButton';
import { ZoomButton } from '../camera/ZoomButton';

export function SoloCameraControls({ controls }: { controls: CameraControls }): ReactNode {
  const dialogs = useDialogs();
  const { device, selectedFps } = controls;

  function showFrameRateMenu(): void {
    dialogs.showMenu({
      title: 'Frame rate',
      items: device.frameRates.map((frameRate) => ({
        label: `${frameRate} fps`,
        description: `Times to ${formatPrecision(frameRate)}`,
        isSelected: frameRate === selectedFps,
        onPress: () => controls.setFrameRate(frameRate),
      })),
    });
  }

  return (
    <View style={styles.row}>
      <OverlayPill
        label={`${device.position === 'back' ? 'Back' : 'Front'} camera · ${selectedFps} fps`}
        aria-label={`Frame rate, ${selectedFps} fps`}
        hasMenu
        testID="solo-frame-rate"
        style={styles.frameRate}
        onPress={showFrameRateMenu}
      />
      <ZoomButton controls={controls} />
      <SwitchCameraButton controls={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, pointerEvents: 'box-none' },
  frameRate: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: spacing.md },
});

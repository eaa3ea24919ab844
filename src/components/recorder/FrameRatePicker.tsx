import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraControls } from '@/components/camera/useCameraControls';
import { spacing } from '@/theme';

import { OverlayPill } from '../camera/OverlayPill';

export function FrameRatePicker({ controls }: { controls: CameraControls }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Frame rate" style={styles.row}>
      {controls.device.frameRates.map((frameRate) => {
        const isSelected = frameRate === controls.selectedFps;
        return (
          <OverlayPill
            key={frameRate}
            role="radio"
            aria-label={`${frameRate} fps`}
            aria-checked={isSelected}
            label={isSelected ? `${frameRate} fps` : String(frameRate)}
            isSelected={isSelected}
            testID={`frame-rate-${frameRate}`}
            onPress={() => controls.setFrameRate(frameRate)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center', gap: spacing.sm },
});

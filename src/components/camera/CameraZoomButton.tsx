import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { OverlayPill } from './OverlayPill';
import type { CameraControls } from './useCameraControls';

export function CameraZoomButton({ controls }: { controls: CameraControls }): ReactNode {
  const label = `${Number(controls.zoom.toFixed(1))}×`;
  return (
    <OverlayPill
      label={label}
      aria-label={`Zoom, ${label}`}
      testID="camera-zoom"
      style={styles.button}
      onPress={controls.cycleZoom}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraControls } from '@/hooks/useCameraControls';
import { spacing } from '@/theme';

import { OverlayPill } from './OverlayPill';

export function ZoomButton({ controls }: { controls: CameraControls }): ReactNode {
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

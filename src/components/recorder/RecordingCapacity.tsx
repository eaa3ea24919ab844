import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraControls } from '@/components/camera/useCameraControls';
import { formatApproximateDuration } from '@/domain/format/formatApproximateDuration';
import { estimateRecordableSec } from '@/domain/recording/storage';
import { colors, radii, spacing } from '@/theme';

import { formatPrecision } from '../camera/formatPrecision';
import { AppText } from '../ui/AppText';

type RecordingCapacityProps = { controls: CameraControls; freeBytes: number | null };

export function RecordingCapacity({ controls, freeBytes }: RecordingCapacityProps): ReactNode {
  const parts = [formatPrecision(controls.selectedFps)];
  if (freeBytes !== null) {
    const recordableSec = estimateRecordableSec(freeBytes, controls.frameRate);
    parts.push(`about ${formatApproximateDuration(recordableSec)} of space left`);
  }
  return (
    <View style={styles.background}>
      <AppText variant="caption" testID="recording-capacity" style={styles.text}>
        {parts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  text: { textAlign: 'center' },
});

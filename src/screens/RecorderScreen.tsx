import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CameraGate } from '@/components/camera/CameraGate';
import { CloseRecorderButton } from '@/components/recorder/CloseRecorderButton';
import { Recorder } from '@/components/recorder/Recorder';
import { sizes, spacing } from '@/theme';

export function RecorderScreen(): ReactNode {
  return (
    <CameraGate header={<CloseRecorderButton variant="filled" style={styles.closeButton} />}>
      {(devices) => <Recorder devices={devices} />}
    </CameraGate>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: sizes.screenMargin, marginTop: spacing.sm },
});

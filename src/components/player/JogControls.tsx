import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { FrameButton } from './FrameButton';
import { JogWheel } from './JogWheel';
import type { Transport } from './Transport';

/** The jog wheel between the two frame buttons. */
export function JogControls({ transport }: { transport: Transport }): ReactNode {
  return (
    <View style={styles.row}>
      <FrameButton transport={transport} direction="back" />
      <JogWheel transport={transport} style={styles.wheel} />
      <FrameButton transport={transport} direction="forward" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wheel: { flex: 1 },
});

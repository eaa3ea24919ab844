import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { PlayButton } from './PlayButton';
import { ScrubBar, type ScrubBarTick } from './ScrubBar';
import { SpeedButton } from './SpeedButton';
import type { Transport } from './Transport';

type PlaybackBarProps = { transport: Transport; ticks?: readonly ScrubBarTick[] };

/** The scrub bar between the play and speed buttons. */
export function PlaybackBar({ transport, ticks }: PlaybackBarProps): ReactNode {
  return (
    <View style={styles.row}>
      <PlayButton transport={transport} />
      <ScrubBar transport={transport} ticks={ticks} style={styles.scrubBar} />
      <SpeedButton transport={transport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scrubBar: { flex: 1 },
});

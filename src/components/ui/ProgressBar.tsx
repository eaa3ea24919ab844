import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

type ProgressBarProps = {
  /** In [0, 1]. */
  progress: number;
  /** The accessibility label. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});

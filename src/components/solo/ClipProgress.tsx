import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

const MAX_CLIP_COUNT_WITH_WIDE_GAPS = 15;

type ClipProgressProps = { clipCount: number; completedClips: number };

export function ClipProgress({ clipCount, completedClips }: ClipProgressProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.row, { gap: clipCount > MAX_CLIP_COUNT_WITH_WIDE_GAPS ? 2 : 8 }]}
    >
      {Array.from({ length: clipCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedClips && styles.completed]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  segment: {
    flex: 1,
    maxWidth: 40,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
    opacity: 0.3,
  },
  completed: { backgroundColor: colors.accent, opacity: 1 },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MARKER_KINDS, type MarkerKind } from '@/domain/timing/types';
import { spacing } from '@/theme';

import { MARKER_APPEARANCES } from './markerAppearances';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const INSTRUCTIONS: Record<MarkerKind, string> = {
  start: 'Go to the frame where the race begins, such as the flash of the gun, and set the start.',
  lap: 'Add a lap at each split you want.',
  finish: 'Add a finish as each athlete reaches the line.',
};

/** Replaces the results until the video has a start. */
export function MarkingInstructions(): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {MARKER_KINDS.map((kind) => (
        <View key={kind} style={styles.row}>
          <Icon
            name={MARKER_APPEARANCES[kind].icon}
            size={18}
            color={MARKER_APPEARANCES[kind].color}
          />
          <AppText
            variant="label"
            color={kind === 'start' ? 'onSurface' : 'onSurfaceMuted'}
            style={styles.text}
          >
            {INSTRUCTIONS[kind]}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateOffsetMs } from '@/domain/compare/compareClip';
import { formatSeconds } from '@/domain/format/formatTime';
import { useTransportState } from '@/hooks/useTransportState';
import { spacing } from '@/theme';

import type { Comparison } from './useComparison';
import { AppText } from '../ui/AppText';

function formatOffset(offsetMs: number): string {
  return `${offsetMs > 0 ? '+' : ''}${formatSeconds(offsetMs)} s`;
}

function UnlockedOffset({ comparison: { clips, players } }: { comparison: Comparison }): ReactNode {
  const firstIndex = useTransportState(players[0], (state) => state.frameIndex);
  const secondIndex = useTransportState(players[1], (state) => state.frameIndex);
  return formatOffset(calculateOffsetMs(clips, [firstIndex, secondIndex]));
}

type OffsetReadoutProps = { comparison: Comparison; direction: 'row' | 'column' };

export function OffsetReadout({ comparison, direction }: OffsetReadoutProps): ReactNode {
  const { lock } = comparison;
  return (
    <View accessible style={styles[direction]}>
      <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
        Offset, B − A
      </AppText>
      <AppText
        variant="timeLarge"
        testID="compare-offset"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {lock ? formatOffset(lock.offsetMs) : <UnlockedOffset comparison={comparison} />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: spacing.sm },
  column: { flex: 1 },
  value: { fontSize: 38, lineHeight: 46 },
});

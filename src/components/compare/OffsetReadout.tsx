import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { calculateOffsetMs } from '@/domain/compare/compareClip';
import { formatSeconds } from '@/domain/format/formatTime';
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

type OffsetReadoutProps = { comparison: Comparison; isCompact?: boolean };

export function OffsetReadout({ comparison, isCompact }: OffsetReadoutProps): ReactNode {
  const { lock } = comparison;
  return (
    <View accessible style={isCompact ? styles.compact : styles.regular}>
      <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
        Offset, B − A
      </AppText>
      <AppText
        variant="timeLarge"
        testID="compare-offset"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={!isCompact && styles.largeValue}
      >
        {lock ? formatOffset(lock.offsetMs) : <UnlockedOffset comparison={comparison} />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { alignItems: 'flex-end', marginRight: spacing.sm },
  regular: { flex: 1 },
  largeValue: { fontSize: 38, lineHeight: 46 },
});

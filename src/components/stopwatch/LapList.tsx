import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/domain/format/formatTime';
import { type Lap, listLaps } from '@/domain/stopwatch/laps';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsStopwatchRunning } from '@/store/stopwatch/stopwatchSlice';
import { colors, spacing } from '@/theme';

import { AppText } from '../ui/AppText';

const EXTREMES = {
  fastest: { label: 'Fastest', color: 'success' },
  slowest: { label: 'Slowest', color: 'error' },
} as const;

function renderLap({ item: lap }: { item: Lap }): ReactElement {
  const extreme = lap.extreme && EXTREMES[lap.extreme];
  return (
    <View
      accessible
      testID={lap.isLastLap ? 'last-lap' : `lap-${lap.lapNumber}`}
      style={[styles.row, lap.lapNumber > 1 && styles.divider]}
    >
      <View style={styles.labels}>
        <AppText variant="label" color="onSurfaceMuted" style={styles.lapNumber}>
          {lap.isLastLap ? 'Last lap' : `Lap ${lap.lapNumber}`}
        </AppText>
        <AppText variant="caption" color={extreme?.color}>
          {extreme?.label}
        </AppText>
      </View>
      <AppText variant="time" color={extreme?.color}>
        {formatTime(lap.durationMs)}
      </AppText>
      <AppText variant="timeSmall" color="onSurfaceMuted" style={styles.elapsed}>
        {formatTime(lap.elapsedMs)}
      </AppText>
    </View>
  );
}

/** The laps of the current run, newest first. `header` scrolls with them. */
export function LapList({ header }: { header: ReactElement }): ReactNode {
  const lapsMs = useAppSelector((state) => state.stopwatch.run?.lapsMs);
  const isRunning = useAppSelector(selectIsStopwatchRunning);
  const totalMs = useAppSelector((state) => (isRunning ? undefined : state.stopwatch.run?.totalMs));
  const laps = useMemo(() => listLaps(lapsMs ?? [], totalMs).reverse(), [lapsMs, totalMs]);
  const listRef = useRef<FlashListRef<Lap>>(null);

  // A new lap and the confirmation after Stop both appear at the top.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [lapsMs, isRunning]);

  return (
    <FlashList
      ref={listRef}
      data={laps}
      renderItem={renderLap}
      keyExtractor={(lap) => String(lap.lapNumber)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        lapsMs ? null : (
          <AppText variant="label" color="onSurfaceMuted" style={styles.hint}>
            The time is taken the moment you touch a button. Stop saves the run to your sheet.
          </AppText>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  lapNumber: { minWidth: 44 },
  hint: { padding: spacing.xl, textAlign: 'center' },
  elapsed: { minWidth: '27%', textAlign: 'right' },
});

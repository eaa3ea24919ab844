import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/domain/format/formatTime';
import { calculateLapProgress, sumDurations } from '@/domain/stopwatch/laps';
import { useAppSelector } from '@/hooks/useAppStore';

import { useElapsedTime } from './useElapsedTime';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

/** Below this size, as with the keyboard open on a small phone, only the time is drawn. */
const MIN_RING_SIZE = 150;
/** The font size, as a fraction of the ring's size, at which one character would fill the ring. */
const FONT_SIZE_RATIO = 2.05;
/** One step is under a point long. The SVG is redrawn per step, not per animation frame. */
const RING_STEP_COUNT = 1200;

const MemoizedRing = memo(ProgressRing);

export function StopwatchDial({ size }: { size: number }): ReactNode {
  const lapsMs = useAppSelector((state) => state.stopwatch.run?.lapsMs);
  const totalMs = useAppSelector((state) => state.stopwatch.run?.totalMs ?? 0);
  const checkpoint = useAppSelector((state) => state.stopwatch.checkpoint);
  const elapsedMs = useElapsedTime(checkpoint) ?? totalMs;
  const lapStartMs = useMemo(() => sumDurations(lapsMs ?? []), [lapsMs]);
  const timeText = formatTime(elapsedMs);

  if (size < MIN_RING_SIZE) {
    return (
      <AppText role="timer" variant="timeDisplay" testID="stopwatch-time" style={styles.dial}>
        {timeText}
      </AppText>
    );
  }

  const lapCount = lapsMs?.length ?? 0;
  const currentLapMs = elapsedMs - lapStartMs;
  const fontSize = Math.round((size * FONT_SIZE_RATIO) / timeText.length);
  const progress = calculateLapProgress(currentLapMs, lapsMs?.at(-1));
  const idleStatus = lapsMs ? 'Stopped' : 'Ready';
  return (
    <View testID="stopwatch-dial" style={styles.dial}>
      <MemoizedRing
        size={size}
        progress={Math.ceil(progress * RING_STEP_COUNT) / RING_STEP_COUNT}
      />
      <View style={styles.readout}>
        <AppText variant="overline" color="onSurfaceMuted">
          {checkpoint ? `Lap ${lapCount + 1}` : idleStatus}
        </AppText>
        <AppText
          role="timer"
          variant="timeDisplay"
          testID="stopwatch-time"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
        >
          {timeText}
        </AppText>
        <View style={styles.lapTime}>
          {lapCount > 0 && (
            <AppText variant="time" color="onSurfaceMuted" maxFontSizeMultiplier={1}>
              {formatTime(currentLapMs)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  readout: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  // The height is fixed so that the total time does not move at the first lap.
  lapTime: { height: 28, marginTop: -4 },
});

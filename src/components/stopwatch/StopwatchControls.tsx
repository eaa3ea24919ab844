import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ClockReading, getReadingAtTouch } from '@/domain/stopwatch/elapsedTime';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { readClocks } from '@/store/stopwatch/readClocks';
import {
  addLap,
  resetStopwatch,
  resumeRun,
  selectIsStopwatchRunning,
  selectIsStopwatchStopped,
  startRun,
  stopRun,
} from '@/store/stopwatch/stopwatchSlice';
import { radii, spacing } from '@/theme';

import { TouchDownButton } from './TouchDownButton';
import { Button } from '../ui/Button';

const DOUBLE_TAP_INTERVAL_MS = 300;

type Command = 'Start' | 'Stop' | 'Lap' | 'Resume';

/** The command that a button has after each command, which a double tap must not run. */
const NEXT_COMMANDS: Partial<Record<Command, Command>> = {
  Start: 'Stop',
  Stop: 'Start',
  Lap: 'Lap',
  Resume: 'Lap',
};

export function StopwatchControls({ height }: { height: number }): ReactNode {
  const dispatch = useAppDispatch();
  const { clock, crypto, haptics } = useServices();
  const isRunning = useAppSelector(selectIsStopwatchRunning);
  const isStopped = useAppSelector(selectIsStopwatchStopped);
  const previousPressRef = useRef<{ command: Command; monotonicMs: number }>(null);

  const actionCreators = {
    Start: (now: ClockReading) => startRun(now, crypto.createUuid()),
    Stop: stopRun,
    Lap: addLap,
    Resume: resumeRun,
  };

  function handleTouchDown(command: Command, touchTimestampMs?: number): void {
    const now = getReadingAtTouch(readClocks(clock), touchTimestampMs);
    const previousPress = previousPressRef.current;
    const isDoubleTap =
      previousPress !== null &&
      NEXT_COMMANDS[previousPress.command] === command &&
      now.monotonicMs - previousPress.monotonicMs < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap) return;

    previousPressRef.current = { command, monotonicMs: now.monotonicMs };
    haptics.playFeedback('impact');
    dispatch(actionCreators[command](now));
  }

  const secondaryCommand = isStopped ? 'Resume' : 'Lap';
  const primaryCommand = isRunning ? 'Stop' : 'Start';
  return (
    <View style={[styles.row, { height }]}>
      <Button
        label="Reset"
        variant="secondary"
        disabled={!isStopped}
        testID="stopwatch-reset"
        style={styles.reset}
        onPress={() => dispatch(resetStopwatch())}
      />
      <TouchDownButton
        label={secondaryCommand}
        variant="secondary"
        size="large"
        disabled={!isRunning && !isStopped}
        testID="stopwatch-secondary"
        style={styles.command}
        onTouchDown={(timestampMs) => handleTouchDown(secondaryCommand, timestampMs)}
      />
      <TouchDownButton
        label={primaryCommand}
        size="large"
        testID="stopwatch-primary"
        style={styles.command}
        onTouchDown={(timestampMs) => handleTouchDown(primaryCommand, timestampMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  reset: { minWidth: 76, paddingHorizontal: spacing.sm, borderRadius: radii.card },
  command: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.card },
});

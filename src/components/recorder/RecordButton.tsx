import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { colors, durationsMs, radii } from '@/theme';

import type { RecorderState } from './useRecorder';
import { Touchable } from '../ui/Touchable';

const RING_SIZE = 82;
const DISC_SIZE = 66;
const TIMING = { duration: durationsMs.fast };

type RecordButtonProps = {
  status: RecorderState['status'];
  isCameraRunning: boolean;
  onStart(): unknown;
  onStop(): void;
};

export function RecordButton({
  status,
  isCameraRunning,
  onStart,
  onStop,
}: RecordButtonProps): ReactNode {
  const runUnlessDoubleTap = useDoubleTapGuard();
  const isRecording = status === 'recording';
  const isSaving = status === 'saving' || status === 'saved';
  const canStart = status === 'idle' && isCameraRunning;

  const discStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? radii.control : DISC_SIZE / 2, TIMING),
    transform: [{ scale: withTiming(isRecording ? 0.5 : 1, TIMING) }],
  }));

  return (
    <Touchable
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      aria-busy={isSaving}
      disabled={!isRecording && !canStart}
      testID="record-button"
      style={styles.ring}
      onPress={() => runUnlessDoubleTap(isRecording ? onStop : onStart)}
    >
      {isSaving ? (
        <ActivityIndicator color={colors.onSurface} />
      ) : (
        <Animated.View style={[styles.disc, discStyle]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onSurface,
    backgroundColor: colors.scrim,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.accent },
});

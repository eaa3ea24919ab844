import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/format/formatTime';
import { useMonotonicTimeMs } from '@/hooks/useMonotonicTimeMs';
import { colors, radii, sizes, spacing } from '@/theme';

import type { RecorderState } from './useRecorder';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const REFRESH_INTERVAL_MS = 200;

function RunningDuration({ startMs }: { startMs: number }): ReactNode {
  const nowMs = useMonotonicTimeMs(REFRESH_INTERVAL_MS);
  return (
    <View style={[styles.pill, styles.recording]}>
      <Icon name="ellipse" size={12} color="onAccent" />
      <AppText role="timer" variant="timeLarge" color="onAccent" testID="recording-duration">
        {formatDuration(nowMs - startMs)}
      </AppText>
    </View>
  );
}

export function RecordingStatus({ state }: { state: RecorderState }): ReactNode {
  if (state.status === 'recording') return <RunningDuration startMs={state.startMs} />;
  const isSaving = state.status === 'saving' || state.status === 'saved';
  return (
    <View style={styles.pill}>
      <AppText variant="timeLarge">{isSaving ? 'Saving…' : formatDuration(0)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  recording: { backgroundColor: colors.accent },
});

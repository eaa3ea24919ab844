import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSeconds, formatTime } from '@/domain/format/formatTime';
import { calculatePrecisionMs, getMarkerTimeMs } from '@/domain/timing/frameTable';
import { calculateElapsedMs } from '@/domain/timing/results';
import { useTransportState } from '@/hooks/useTransportState';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { AppText } from '../ui/AppText';

/** The length of m:ss.SSS. A longer time is drawn smaller, in the same width. */
const FULL_SIZE_LENGTH = 8;
const FULL_FONT_SIZE = 54;

/** Shows the current frame's time from the start or, without a start, from the first frame. */
export function TimeReadout({ direction }: { direction: 'row' | 'column' }): ReactNode {
  const { video, start, player } = useEditorContext();
  const frameIndex = useTransportState(player, (state) => state.frameIndex);
  const { frameTable } = player;

  const startTimeMs = start?.timeMs ?? getMarkerTimeMs(frameTable, 0);
  const timeMs = getMarkerTimeMs(frameTable, frameIndex);
  const timeText = formatTime(calculateElapsedMs(timeMs, startTimeMs, video.slowMotionFactor));
  const precisionMs = calculatePrecisionMs(frameTable, frameIndex, video.slowMotionFactor);
  const separator = direction === 'row' ? '\n' : ' · ';

  return (
    <View style={styles[direction]}>
      <AppText
        testID="elapsed-time"
        variant="timeDisplay"
        color={start ? 'onSurface' : 'onSurfaceMuted'}
        style={{ fontSize: (FULL_FONT_SIZE * FULL_SIZE_LENGTH) / timeText.length }}
      >
        {timeText}
      </AppText>
      <AppText
        testID="frame-details"
        variant="caption"
        color="onSurfaceMuted"
        maxFontSizeMultiplier={1.15}
        style={styles.details}
      >
        {`±${formatSeconds(precisionMs)} s${separator}Frame ${frameIndex}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flexGrow: 1, justifyContent: 'center' },
  details: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { formatSeconds, formatTime } from '@/domain/format/formatTime';
import { calculatePrecisionMs, getMarkerTimeMs } from '@/domain/timing/frameTable';
import { calculateElapsedMs } from '@/domain/timing/results';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { AppText } from '../ui/AppText';

const MAX_FONT_SIZE = 54;
/** The column shares a landscape screen's height with five rows of controls. */
const LINE_HEIGHTS = { row: 67, column: 60 };
/** The mean character width of a time as a fraction of the font size, with a small margin. */
const CHARACTER_WIDTH_RATIO = 0.41;
/** The width of m:ss.SSS at MAX_FONT_SIZE. A longer time or a narrower screen reduces the size. */
const MAX_TIME_WIDTH = 178;

/** Shows the current frame's time from the start or, without a start, from the first frame. */
export function TimeReadout({ direction }: { direction: 'row' | 'column' }): ReactNode {
  const { video, start, player } = useEditorContext();
  const frameIndex = useTransportState(player, (state) => state.frameIndex);
  const [timeWidth, setTimeWidth] = useState(MAX_TIME_WIDTH);
  const { frameTable } = player;

  const startTimeMs = start?.timeMs ?? getMarkerTimeMs(frameTable, 0);
  const timeMs = getMarkerTimeMs(frameTable, frameIndex);
  const timeText = formatTime(calculateElapsedMs(timeMs, startTimeMs, video.slowMotionFactor));
  const fontSize = Math.min(MAX_FONT_SIZE, timeWidth / timeText.length / CHARACTER_WIDTH_RATIO);
  const precisionMs = calculatePrecisionMs(frameTable, frameIndex, video.slowMotionFactor);
  const separator = direction === 'row' ? '\n' : ' · ';

  return (
    <View style={styles[direction]}>
      <View
        style={styles.time}
        onLayout={({ nativeEvent }) => setTimeWidth(nativeEvent.layout.width || MAX_TIME_WIDTH)}
      >
        <AppText
          testID="elapsed-time"
          variant="timeDisplay"
          color={start ? 'onSurface' : 'onSurfaceMuted'}
          style={{ fontSize, lineHeight: LINE_HEIGHTS[direction] }}
        >
          {timeText}
        </AppText>
      </View>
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
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { flexGrow: 1, justifyContent: 'center' },
  time: { width: MAX_TIME_WIDTH, flexShrink: 1 },
  details: { minWidth: 62, flexShrink: 0, fontVariant: ['tabular-nums'] },
});

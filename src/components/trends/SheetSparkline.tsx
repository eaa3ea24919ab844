import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { createScale, getExtent } from '@/domain/trends/scale';
import { useGetSparklineQuery } from '@/store/trends/trendsApi';
import { colors } from '@/theme';

import { AppText } from '../ui/AppText';

const WIDTH = 68;
const HEIGHT = 26;
const STROKE_WIDTH = 2;

function formatPolylinePoints(timesMs: readonly number[]): string {
  const getX = createScale(
    { start: 0, end: timesMs.length - 1 },
    { start: STROKE_WIDTH, end: WIDTH - STROKE_WIDTH },
  );
  const getY = createScale(getExtent(timesMs), { start: HEIGHT - STROKE_WIDTH, end: STROKE_WIDTH });
  return timesMs.map((timeMs, index) => `${getX(index)},${getY(timeMs)}`).join(' ');
}

function SparklineContent({ sheetId }: { sheetId: string }): ReactNode {
  // The list stays mounted below the editor, where it must not be read again after every edit.
  const { data: sparkline } = useGetSparklineQuery(sheetId, { skip: !useIsFocused() });
  if (!sparkline) return null;

  const caption = sparkline.athlete || sparkline.event;
  return (
    <View aria-hidden style={styles.sparkline} testID="sparkline">
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={formatPolylinePoints(sparkline.timesMs)}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {caption ? (
        <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

/** The latest times of one athlete in one event, captioned with whose they are. */
export function SheetSparkline({ sheetId }: { sheetId: string }): ReactNode {
  // Without the key, a recycled list item would show its previous sheet's line while loading.
  return <SparklineContent key={sheetId} sheetId={sheetId} />;
}

const styles = StyleSheet.create({
  sparkline: { width: WIDTH, pointerEvents: 'none' },
  caption: { textAlign: 'center' },
});

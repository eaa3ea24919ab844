import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type ChartModel, createChartLayout } from '@/domain/trends/chartModel';
import type { TimeSource, TrendPoint } from '@/domain/trends/types';
import { colors, spacing } from '@/theme';

import { ChartMarkers, getMarkerShape } from './ChartMarkers';
import { ChartSeries } from './ChartSeries';
import { type ChartInteraction, ChartTouchArea } from './ChartTouchArea';
import { AppText } from '../ui/AppText';

const PLOT_HEIGHT = 172;
/** The space around the outermost ticks, which keeps their markers and labels inside the plot. */
const PLOT_INSET = 13;
const X_LABEL_WIDTH = 110;

/** Centers a label on its tick, except that the labels at the ends stay inside the plot. */
function getXLabelStyle(x: number, index: number, tickCount: number): TextStyle {
  if (tickCount > 1 && index === 0) return { left: 0 };
  if (tickCount > 1 && index === tickCount - 1) return { right: 0 };
  return { left: x - X_LABEL_WIDTH / 2, width: X_LABEL_WIDTH, textAlign: 'center' };
}

type TrendChartProps = ChartInteraction & {
  model: ChartModel;
  coloredAthletes: readonly string[];
  sources: readonly TimeSource[];
  bestPoint: TrendPoint;
};

export function TrendChart({
  model,
  coloredAthletes,
  sources,
  bestPoint,
  ...interaction
}: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () =>
      createChartLayout(
        model,
        { start: PLOT_INSET, end: width - PLOT_INSET },
        { start: PLOT_HEIGHT - PLOT_INSET, end: PLOT_INSET },
      ),
    [model, width],
  );

  function renderHighlight(point: TrendPoint, color: string): ReactNode {
    return (
      <ChartMarkers
        positions={layout.points.filter((plotted) => plotted.point === point)}
        shape={getMarkerShape(point.source, sources)}
        radius={6}
        color={color}
      />
    );
  }

  const { currentPoint } = interaction;
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.yAxis}>
        {model.yTicks.map(({ value, label }) => (
          <View key={value} style={styles.yTick}>
            <AppText variant="caption" color="onSurfaceMuted" style={styles.yLabel}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.main} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.plot}>
          {width > 0 && (
            <>
              <Svg width={width} height={PLOT_HEIGHT} style={styles.layer}>
                {layout.gridLineYs.map((y) => (
                  <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
                ))}
                <ChartSeries
                  points={layout.points}
                  coloredAthletes={coloredAthletes}
                  sources={sources}
                  baselineY={PLOT_HEIGHT - PLOT_INSET}
                />
              </Svg>
              {/* A layer of its own, so that moving the highlight does not redraw the series. */}
              <Svg width={width} height={PLOT_HEIGHT} style={styles.layer}>
                {renderHighlight(bestPoint, colors.success)}
                {currentPoint !== bestPoint && renderHighlight(currentPoint, colors.onSurface)}
              </Svg>
            </>
          )}
          <ChartTouchArea points={layout.points} {...interaction} />
        </View>
        <View aria-hidden style={styles.xAxis}>
          {width > 0 &&
            layout.xTicks.map(({ value, label, x }, index) => (
              <AppText
                key={value}
                variant="caption"
                color="onSurfaceMuted"
                style={[styles.layer, getXLabelStyle(x, index, layout.xTicks.length)]}
              >
                {label}
              </AppText>
            ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  yAxis: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  yTick: { height: 2 * PLOT_INSET, justifyContent: 'center' },
  yLabel: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  main: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  layer: { position: 'absolute' },
  xAxis: { height: 24 },
});

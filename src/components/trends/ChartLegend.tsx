import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { TimeSource } from '@/domain/trends/types';
import { colors, radii, seriesColors, spacing } from '@/theme';

import { ChartMarkers, getMarkerShape } from './ChartMarkers';
import { getAthleteLabel, SOURCE_LABELS } from './trendLabels';
import { AppText } from '../ui/AppText';

const SYMBOL_SIZE = 12;
const SYMBOL_POSITIONS = [{ x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2 }];

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="onSurfaceSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

type ChartLegendProps = {
  coloredAthletes: readonly string[];
  hasOtherAthletes: boolean;
  sources: readonly TimeSource[];
};

export function ChartLegend({
  coloredAthletes,
  hasOtherAthletes,
  sources,
}: ChartLegendProps): ReactNode {
  const hasAthleteItems = coloredAthletes.length > 1 || hasOtherAthletes;
  const hasSourceItems = sources.some((source) => getMarkerShape(source, sources) !== 'dot');
  if (!hasAthleteItems && !hasSourceItems) return null;

  return (
    <View style={styles.legend} testID="trend-legend">
      {hasAthleteItems &&
        coloredAthletes.map((athlete, index) => (
          <LegendItem key={athlete} label={getAthleteLabel(athlete)}>
            <View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />
          </LegendItem>
        ))}
      {hasOtherAthletes && (
        <LegendItem label="Others">
          <View style={styles.swatch} />
        </LegendItem>
      )}
      {hasSourceItems && (
        <View style={styles.legend}>
          {sources.map((source) => (
            <LegendItem key={source} label={SOURCE_LABELS[source]}>
              <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
                <ChartMarkers
                  positions={SYMBOL_POSITIONS}
                  shape={getMarkerShape(source, sources)}
                  radius={4}
                  color={colors.onSurfaceSecondary}
                />
              </Svg>
            </LegendItem>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { maxWidth: 110 },
  swatch: {
    width: SYMBOL_SIZE,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurfaceMuted,
  },
});

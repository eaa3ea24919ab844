import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format/formatQuantity';
import { formatSeconds, formatTime } from '@/domain/format/formatTime';
import { type ChartModel, createChartModel } from '@/domain/trends/chartModel';
import type { TrendSummary } from '@/domain/trends/statistics';
import type { TrendView } from '@/domain/trends/trendView';
import type { TrendPoint } from '@/domain/trends/types';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { seriesColors, spacing } from '@/theme';

import { ChartLegend } from './ChartLegend';
import { TrendChart } from './TrendChart';
import { getAthleteLabel, listPointDetails } from './trendLabels';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Says what the chart leaves out or shows instead of dates, or else how to use it. */
function describeChart(model: ChartModel, points: readonly TrendPoint[]): string {
  if (model.xTicks.length === 1) return 'Time another run to see a trend.';
  if (model.xAxis === 'run') {
    return points.every(({ date }) => date !== null)
      ? 'All on one day, so runs are shown in order.'
      : 'Dates are missing, so runs are shown in order.';
  }
  const undatedCount = points.length - model.entries.length;
  return undatedCount > 0
    ? `Not on the chart: ${formatCount(undatedCount, 'time')} without a date.`
    : 'Tap a point for its row. Hold to read it.';
}

function listColoredAthletes({ athletes, filter }: TrendView): string[] {
  if (filter.athlete !== null) return [filter.athlete];
  if (athletes.length === 1) return athletes;
  // Beside named athletes, the unnamed times can be anyone's, so no line joins them.
  return athletes.filter((athlete) => athlete !== '').slice(0, seriesColors.length);
}

function formatImprovement(improvementMs: number): string {
  return improvementMs < 60_000
    ? `${formatSeconds(improvementMs)} s faster`
    : `${formatTime(improvementMs)} faster`;
}

type TrendCardProps = { view: TrendView; summary: TrendSummary; onOpen(point: TrendPoint): void };

/** The best time, or the point being inspected, above the chart. */
export function TrendCard({ view, summary, onOpen }: TrendCardProps): ReactNode {
  const { points, athletes, sources, filter } = view;
  const nowMs = useTodayStartMs();
  const [inspectedRow, setInspectedRow] = useState<number | null>(null);
  const model = useMemo(() => createChartModel(points), [points]);
  const coloredAthletes = useMemo(() => listColoredAthletes(view), [view]);

  const isOverlaid = filter.athlete === null && athletes.length > 1;
  const inspectedPoint = points.find(({ row }) => row === inspectedRow);
  const currentPoint = inspectedPoint ?? summary.best;
  const isPersonalBest = !isOverlaid && filter.periodDays === null && currentPoint.athlete !== '';
  const caption = [
    ...(inspectedPoint ? [] : [isPersonalBest ? 'Personal best' : 'Best']),
    ...listPointDetails(currentPoint, view, nowMs),
    ...(isOverlaid || inspectedPoint ? [getAthleteLabel(currentPoint.athlete)] : []),
  ].join(' · ');
  const timeText = formatTime(currentPoint.timeMs);

  return (
    <Card style={styles.card}>
      <View accessible testID="trend-headline">
        <AppText variant="label" color="onSurfaceMuted" numberOfLines={1}>
          {caption}
        </AppText>
        <View style={styles.headline}>
          <AppText variant="timeDisplay">{timeText}</AppText>
          {!isOverlaid && !inspectedPoint && summary.improvementMs !== null && (
            <AppText variant="labelStrong" color="success" style={styles.improvement}>
              {formatImprovement(summary.improvementMs)}
            </AppText>
          )}
        </View>
      </View>
      <TrendChart
        model={model}
        coloredAthletes={coloredAthletes}
        sources={sources}
        bestPoint={summary.best}
        currentPoint={currentPoint}
        currentDescription={`${timeText} · ${caption}`}
        onInspect={(point) => setInspectedRow(point?.row ?? null)}
        onOpen={onOpen}
      />
      <ChartLegend
        coloredAthletes={coloredAthletes}
        hasOtherAthletes={isOverlaid && athletes.length > coloredAthletes.length}
        sources={sources}
      />
      <AppText variant="caption" color="onSurfaceMuted">
        {describeChart(model, points)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  headline: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  improvement: { flex: 1, marginBottom: spacing.sm },
});

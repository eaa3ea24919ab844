import { memo, type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { getLinePoints, type PlottedPoint } from '@/domain/trends/chartModel';
import type { TimeSource } from '@/domain/trends/types';
import { colors, seriesColors } from '@/theme';

import { ChartMarkers, getMarkerShape } from './ChartMarkers';

type Density = { markerRadius: number; markerOpacity: number; lineBucketWidth: number };

/** With more points, markers are smaller and fainter, and lines use wider buckets. */
function getDensity(pointCount: number): Density {
  if (pointCount <= 60) return { markerRadius: 4, markerOpacity: 1, lineBucketWidth: 1 };
  if (pointCount <= 150) return { markerRadius: 3, markerOpacity: 0.8, lineBucketWidth: 8 };
  if (pointCount <= 1000) return { markerRadius: 2, markerOpacity: 0.45, lineBucketWidth: 20 };
  return { markerRadius: 1.5, markerOpacity: 0.22, lineBucketWidth: 20 };
}

function createLinePath(vertices: readonly PlottedPoint[]): string {
  return `M${vertices.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

type AreaFillProps = { vertices: readonly PlottedPoint[]; baselineY: number };

function AreaFill({ vertices, baselineY }: AreaFillProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${createLinePath(vertices)}V${baselineY}H${Math.round(vertices[0].x)}z`}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

type ChartSeriesProps = {
  points: readonly PlottedPoint[];
  /** The athletes that get a color and a line, in the order of seriesColors. */
  coloredAthletes: readonly string[];
  sources: readonly TimeSource[];
  baselineY: number;
};

/** The lines and markers of a chart. Athletes without a color are gray markers behind the rest. */
export const ChartSeries = memo(function ChartSeries({
  points,
  coloredAthletes,
  sources,
  baselineY,
}: ChartSeriesProps): ReactNode {
  const { markerRadius, markerOpacity, lineBucketWidth } = getDensity(points.length);
  const otherPoints = points.filter(({ point }) => !coloredAthletes.includes(point.athlete));
  const isSingleSeries = coloredAthletes.length === 1 && otherPoints.length === 0;

  function renderMarkers(seriesPoints: readonly PlottedPoint[], color: string): ReactNode {
    return sources.map((source) => (
      <ChartMarkers
        key={source}
        positions={seriesPoints.filter(({ point }) => point.source === source)}
        shape={getMarkerShape(source, sources)}
        radius={markerRadius}
        color={color}
        opacity={markerOpacity}
      />
    ));
  }

  function renderAthlete(athlete: string, index: number): ReactNode {
    const athletePoints = points.filter(({ point }) => point.athlete === athlete);
    const vertices = getLinePoints(athletePoints, lineBucketWidth);
    const hasLine = vertices.length > 1;
    return (
      <G key={athlete}>
        {hasLine && isSingleSeries && <AreaFill vertices={vertices} baselineY={baselineY} />}
        {hasLine && (
          <Path
            d={createLinePath(vertices)}
            fill="none"
            stroke={seriesColors[index]}
            strokeWidth={2.25}
            strokeLinejoin="round"
          />
        )}
        {renderMarkers(athletePoints, seriesColors[index])}
      </G>
    );
  }

  return (
    <>
      {renderMarkers(otherPoints, colors.onSurfaceMuted)}
      {coloredAthletes.map(renderAthlete).reverse()}
    </>
  );
});

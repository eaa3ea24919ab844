import { memo, type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { getLinePoints, type PlottedPoint } from '@/domain/trends/chartModel';
import type { TimeSource } from '@/domain/trends/types';
import { colors } from '@/theme';
import { seriesColors } from '@/theme/seriesColors';

import { ChartMarkers, getMarkerShape } from './ChartMarkers';

function getMarkerRadius(pointCount: number): number {
  if (pointCount <= 60) return 4;
  return pointCount <= 300 ? 3 : 2;
}

function createLinePath(vertices: readonly PlottedPoint[]): string {
  return `M${vertices.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

function AreaFill({
  points,
  baselineY,
}: Pick<ChartSeriesProps, 'points' | 'baselineY'>): ReactNode {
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
        d={`${createLinePath(getLinePoints(points))}V${baselineY}H${points[0].x}z`}
        fill={`url(#${gradientId})`}
      />
    </>
  );
}

type ChartSeriesProps = {
  points: readonly PlottedPoint[];
  /** The athletes that get a colour and a line, in the order of seriesColors. */
  coloredAthletes: readonly string[];
  sources: readonly TimeSource[];
  baselineY: number;
};

/** The lines and markers of a chart. Athletes without a colour are grey markers behind the rest. */
export const ChartSeries = memo(function ChartSeries({
  points,
  coloredAthletes,
  sources,
  baselineY,
}: ChartSeriesProps): ReactNode {
  const radius = getMarkerRadius(points.length);

  function renderMarkers(seriesPoints: readonly PlottedPoint[], color: string): ReactNode {
    return sources.map((source) => (
      <ChartMarkers
        key={source}
        positions={seriesPoints.filter(({ point }) => point.source === source)}
        shape={getMarkerShape(source, sources)}
        radius={radius}
        color={color}
      />
    ));
  }

  function renderAthlete(athlete: string, index: number): ReactNode {
    const athletePoints = points.filter(({ point }) => point.athlete === athlete);
    if (athletePoints.length === 0) return null;
    return (
      <G key={athlete}>
        <Path
          d={createLinePath(getLinePoints(athletePoints))}
          fill="none"
          stroke={seriesColors[index]}
          strokeWidth={radius * 0.6}
          strokeLinejoin="round"
        />
        {renderMarkers(athletePoints, seriesColors[index])}
      </G>
    );
  }

  const greyPoints = points.filter(({ point }) => !coloredAthletes.includes(point.athlete));
  return (
    <>
      {coloredAthletes.length === 1 && <AreaFill points={points} baselineY={baselineY} />}
      <G opacity={0.45}>{renderMarkers(greyPoints, colors.onSurfaceMuted)}</G>
      {coloredAthletes.map(renderAthlete).reverse()}
    </>
  );
});

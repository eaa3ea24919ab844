import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Position } from '@/domain/trends/chartModel';
import type { TimeSource } from '@/domain/trends/types';
import { colors } from '@/theme';

export type MarkerShape = 'dot' | 'ring' | 'diamond';

/** `sources` are those of the whole event. Typed-in times need a shape only beside others. */
export function getMarkerShape(source: TimeSource, sources: readonly TimeSource[]): MarkerShape {
  if (source === 'manual') return 'ring';
  return source === 'other' && sources.length > 1 ? 'diamond' : 'dot';
}

/** Returns path commands that draw `shape` around the current point. */
function createOutline(shape: MarkerShape, radius: number): string {
  if (shape === 'diamond') {
    const size = radius + 1;
    return `m0 ${-size}l${size} ${size} ${-size} ${size} ${-size} ${-size}z`;
  }
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `m${-radius} 0${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
}

type ChartMarkersProps = {
  positions: readonly Position[];
  shape: MarkerShape;
  radius: number;
  color: string;
  opacity?: number;
};

/** Draws any number of markers as one path, with one marker per distinct whole position. */
export function ChartMarkers({
  positions,
  shape,
  radius,
  color,
  opacity,
}: ChartMarkersProps): ReactNode {
  if (positions.length === 0) return null;
  const outline = createOutline(shape, radius);
  const moves = new Set(positions.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}`));
  return (
    <Path
      d={[...moves].join(outline) + outline}
      fill={shape === 'ring' ? colors.surfaceRaised : color}
      stroke={shape === 'ring' ? color : 'none'}
      strokeWidth={radius / 2}
      opacity={opacity}
    />
  );
}

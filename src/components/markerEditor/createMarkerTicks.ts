import type { ScrubBarTick } from '@/components/player/ScrubBar';
import type { Marker } from '@/domain/timing/types';

import { MARKER_APPEARANCES } from './markerAppearances';

export function createMarkerTicks(markers: readonly Marker[]): ScrubBarTick[] {
  return markers.map(({ timeMs, kind }) => ({ timeMs, color: MARKER_APPEARANCES[kind].color }));
}

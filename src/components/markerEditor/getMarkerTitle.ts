import type { FinishResult, LapResult } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';

import { MARKER_APPEARANCES } from './markerAppearances';

/** Returns the marker's kind with its rank or lap number, such as "Start", "Lap 2" or "Finish 1". */
export function getMarkerTitle(
  { id, kind }: Marker,
  finishResults: readonly FinishResult[],
  lapResults: readonly LapResult[],
): string {
  const ordinal =
    finishResults.find(({ marker }) => marker.id === id)?.rank ??
    lapResults.find(({ marker }) => marker.id === id)?.lapNumber;
  const { name } = MARKER_APPEARANCES[kind];
  return ordinal === undefined ? name : `${name} ${ordinal}`;
}

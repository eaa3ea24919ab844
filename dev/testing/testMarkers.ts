import { randomUUID } from 'node:crypto';

import type { Marker, MarkerKind } from '@/domain/timing/types';

export type MarkerFields = [kind: MarkerKind, timeMs: number, label?: string];

/** Creates markers whose `order` is their index in `markerFields`. */
export function createTestMarkers(markerFields: MarkerFields[], videoId = 'video'): Marker[] {
  return markerFields.map(([kind, timeMs, label = null], order) => ({
    id: randomUUID(),
    videoId,
    kind,
    timeMs,
    label,
    order,
  }));
}

/** Returns a start at 0 and `markerCount - 1` finishes on the frames of the 50 fps race clip. */
export function generateMarkerFields(markerCount: number): MarkerFields[] {
  return Array.from({ length: markerCount }, (_, index) => [
    index === 0 ? 'start' : 'finish',
    (index % 700) * 20,
  ]);
}

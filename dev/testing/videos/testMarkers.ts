import { randomUUID } from 'node:crypto';

import { insertMarkers } from '@/database/markerRepository';
import type { Marker, MarkerKind } from '@/domain/timing/types';

import { type TestApp } from '../startTestApp';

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

export async function addTestMarkers(
  { database }: TestApp,
  videoId: string,
  markerFields: MarkerFields[],
) {
  const markers = createTestMarkers(markerFields, videoId);
  await database.write((session) => insertMarkers(session, markers));
  return markers;
}

/** Returns a start at 0, then finishes that cycle over 500 consecutive frames of a 50 fps clip. */
export function generateMarkerFields(markerCount: number, firstFrameIndex = 1): MarkerFields[] {
  const finishes = Array.from({ length: markerCount - 1 }, (_, index): MarkerFields => [
    'finish',
    (firstFrameIndex + (index % 500)) * 20,
  ]);
  return [['start', 0], ...finishes];
}

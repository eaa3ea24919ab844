import type { Marker, MarkerChange, MarkerKind } from './types';
import { UserFacingError } from '../errors';
import { formatInteger } from '../format/formatQuantity';

const MAX_MARKER_COUNT = 2000;
export const START_REQUIRED_MESSAGE = 'Set the start first';

export function findStartMarker(markers: readonly Marker[]): Marker | null {
  return markers.find((marker) => marker.kind === 'start') ?? null;
}

/** Orders by timeMs, then by creation. */
export function compareMarkers(first: Marker, second: Marker): number {
  return first.timeMs - second.timeMs || first.order - second.order;
}

export function getSortedMarkers(markers: readonly Marker[], kind: MarkerKind): Marker[] {
  return markers.filter((marker) => marker.kind === kind).sort(compareMarkers);
}

/** Returns the change that adds `fields` to `markers`. A second start moves the existing one. */
export function createMarkerAddition(
  markers: readonly Marker[],
  fields: Omit<Marker, 'label' | 'order'>,
): MarkerChange {
  const start = findStartMarker(markers);
  if (fields.kind === 'start' && start) {
    return { before: start, after: { ...start, timeMs: fields.timeMs } };
  }
  const order = markers.reduce((nextOrder, marker) => Math.max(nextOrder, marker.order + 1), 0);
  return { before: null, after: { ...fields, label: null, order } };
}

/** Throws a UserFacingError if applying the change to a video's `markers` would break a rule. */
export function assertValidChange(
  markers: readonly Marker[],
  { before, after }: MarkerChange,
): void {
  if (!before && markers.length >= MAX_MARKER_COUNT) {
    throw new UserFacingError(
      `marker count ${markers.length + 1} exceeds ${MAX_MARKER_COUNT}`,
      `A video can have up to ${formatInteger(MAX_MARKER_COUNT)} marks. Delete one to add another.`,
    );
  }

  const nextMarkers = markers.filter((marker) => marker.id !== before?.id).concat(after ?? []);
  if (nextMarkers.length === 0) return;

  const start = findStartMarker(nextMarkers);
  if (!start) {
    throw new UserFacingError(
      'lap and finish markers require a start marker',
      after ? START_REQUIRED_MESSAGE : 'Laps and finishes need a start. Move it instead.',
    );
  }
  const earlierMarker = nextMarkers.find((marker) => marker.timeMs < start.timeMs);
  if (earlierMarker) {
    throw new UserFacingError(
      `${earlierMarker.kind} timeMs ${earlierMarker.timeMs} is less than start timeMs ${start.timeMs}`,
      'Mark is before start',
    );
  }
}

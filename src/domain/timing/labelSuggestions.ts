import type { Marker } from './types';
import { getNameKey } from '../names';

const MAX_SUGGESTION_COUNT = 12;

/**
 * Returns the labels to offer for `marker` that contain `query`: those among its video's `markers`
 * first, then `recentLabels`. A competitor finishes once, so a finish is offered no finisher's label.
 */
export function listLabelSuggestions(
  marker: Marker,
  markers: readonly Marker[],
  recentLabels: readonly string[],
  query: string,
): string[] {
  const labeledMarkers =
    marker.kind === 'finish' ? markers.filter(({ kind }) => kind === 'finish') : [marker];
  const excludedKeys = new Set(labeledMarkers.map(({ label }) => getNameKey(label ?? '')));
  const queryKey = getNameKey(query);

  const suggestions: string[] = [];
  for (const label of [...markers.flatMap((other) => other.label ?? []), ...recentLabels]) {
    const nameKey = getNameKey(label);
    if (!excludedKeys.has(nameKey) && nameKey.includes(queryKey)) suggestions.push(label);
    excludedKeys.add(nameKey);
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

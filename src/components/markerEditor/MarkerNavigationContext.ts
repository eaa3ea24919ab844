import { createContext, use } from 'react';

import type { Marker } from '@/domain/timing/types';

import type { Transport } from '../player/Transport';

/** Separate from EditorContext and constant, so that an edit re-renders only the changed rows. */
export type MarkerNavigation = {
  transport: Transport;
  seekToMarker(marker: Marker): void;
  openMarkerPanel(marker: Marker): void;
};

export const MarkerNavigationContext = createContext<MarkerNavigation | null>(null);

export function useMarkerNavigation(): MarkerNavigation {
  const navigation = use(MarkerNavigationContext);
  if (!navigation)
    throw new Error('useMarkerNavigation requires a MarkerNavigationContext provider');
  return navigation;
}

import { createContext, use } from 'react';

import type { MarkerEdits } from './useMarkerEdits';

/** Separate from EditorContext, because it changes before the markers have been reloaded. */
export type MarkerEditsContextValue = {
  edits: MarkerEdits;
  /** The marker that the results scroll to: the one added last, or the one in the link. */
  focusedMarkerId: string | undefined;
};

export const MarkerEditsContext = createContext<MarkerEditsContextValue | null>(null);

export function useMarkerEditsContext(): MarkerEditsContextValue {
  const value = use(MarkerEditsContext);
  if (!value) throw new Error('useMarkerEditsContext requires a MarkerEditsContext provider');
  return value;
}

import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that goes back, or to `fallbackHref` if the screen has no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [fallbackHref]);
}

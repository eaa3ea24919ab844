import { router } from 'expo-router';
import { useCallback } from 'react';

import type { AccessRequest } from '@/domain/entitlement/access';
import { useAppStore } from '@/hooks/useAppStore';
import { selectHasAccess, setPendingAction } from '@/store/entitlement/entitlementSlice';

/**
 * Returns a function that runs `action` at once if `request` is allowed. Otherwise it opens the
 * purchase screen, and runs `action` when that screen closes after a purchase.
 */
export function usePremiumGate(): (request: AccessRequest, action: () => unknown) => void {
  const store = useAppStore();
  return useCallback(
    (request, action) => {
      if (selectHasAccess(store.getState(), request)) {
        action();
      } else {
        store.dispatch(setPendingAction({ request, run: action }));
        router.navigate('/premium');
      }
    },
    [store],
  );
}

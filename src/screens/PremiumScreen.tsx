import { type ReactNode, useEffect } from 'react';

import { Paywall } from '@/components/premium/Paywall';
import { PremiumActive } from '@/components/premium/PremiumActive';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectPendingAction, selectPremiumStatus } from '@/store/entitlement/entitlementSlice';
import { resolvePendingAction } from '@/store/entitlement/purchaseThunks';

export function PremiumScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isActive = useAppSelector(selectPremiumStatus) === 'active';
  const requestedFeature = useAppSelector(selectPendingAction)?.request.feature;

  useEffect(() => {
    if (isActive && requestedFeature) goBack();
  }, [goBack, isActive, requestedFeature]);

  // Unmounting covers every way to leave: a purchase, the close button, a swipe and Android's back.
  useEffect(() => () => dispatch(resolvePendingAction()), [dispatch]);

  return isActive ? <PremiumActive /> : <Paywall requestedFeature={requestedFeature} />;
}

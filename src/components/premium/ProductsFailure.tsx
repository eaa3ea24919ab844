import type { ReactNode } from 'react';

import { MAX_OFFLINE_DAYS } from '@/domain/entitlement/entitlement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectPremiumStatus } from '@/store/entitlement/entitlementSlice';
import { refreshEntitlement } from '@/store/entitlement/entitlementThunks';
import type { BillingFailure } from '@/store/entitlement/purchaseThunks';

import { BILLING_MESSAGES } from './billingMessages';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const STALE_MESSAGE = `Your subscription has not been checked for ${MAX_OFFLINE_DAYS} days. Connect to the internet to unlock Premium again.`;

type ProductsFailureProps = { failure: BillingFailure; onRetry(): void };

/** Explains why there is nothing to buy, and offers to retry or to go back. */
export function ProductsFailure({ failure, onRetry }: ProductsFailureProps): ReactNode {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isStale = useAppSelector(selectPremiumStatus) === 'stale';

  function retryRequests(): void {
    void dispatch(refreshEntitlement());
    onRetry();
  }

  if (failure === 'unavailable') {
    return (
      <>
        <Notice {...BILLING_MESSAGES.unavailable} />
        <Button label="Go back" variant="secondary" testID="leave-premium" onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {isStale ? (
        <Notice kind="warning" message={STALE_MESSAGE} />
      ) : (
        <Notice {...BILLING_MESSAGES[failure]} />
      )}
      <Button label="Try again" testID="retry" onPress={retryRequests} />
    </>
  );
}

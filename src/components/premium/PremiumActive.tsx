import type { ReactNode } from 'react';

import { describeEntitlement } from '@/domain/entitlement/describeEntitlement';
import { useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectEntitlement } from '@/store/entitlement/entitlementSlice';

import { PremiumFeatureList } from './PremiumFeatureList';
import { PremiumLayout } from './PremiumLayout';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The purchase screen of a subscriber. */
export function PremiumActive(): ReactNode {
  const goBack = useGoBack();
  const description = describeEntitlement(useAppSelector(selectEntitlement));
  return (
    <PremiumLayout
      title="Everything is unlocked"
      footer={<Button label="Done" testID="premium-done" onPress={goBack} />}
      testID="premium-active"
    >
      <PremiumFeatureList isUnlocked />
      <Notice
        kind="success"
        message={`${description}. Change or cancel your plan in your store account.`}
      />
    </PremiumLayout>
  );
}

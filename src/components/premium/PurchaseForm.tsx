import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import type { Product } from '@/services/Billing';
import {
  type BillingFailure,
  purchaseProduct,
  restorePurchase,
} from '@/store/entitlement/purchaseThunks';
import { sizes } from '@/theme';

import { BILLING_MESSAGES } from './billingMessages';
import { ProductPicker } from './ProductPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type RequestKind = 'purchase' | 'restore';

type PurchaseFormProps = { products: Product[]; onSuccess(): void };

export function PurchaseForm({ products, onSuccess }: PurchaseFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [selectedId, setSelectedId] = useState(
    products.find(({ period }) => period === 'year')?.id,
  );
  const [requestKind, setRequestKind] = useState<RequestKind>('purchase');
  const [failure, setFailure] = useState<BillingFailure | null>(null);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  const [sendRequest, isPending] = useExclusiveAction(async (kind: RequestKind) => {
    setRequestKind(kind);
    setFailure(null);
    const outcome = await dispatch(
      kind === 'purchase' ? purchaseProduct(product.id) : restorePurchase(),
    );
    if (outcome === 'success') {
      haptics.playFeedback('success');
      onSuccess();
    } else {
      AccessibilityInfo.announceForAccessibility(BILLING_MESSAGES[outcome].message);
      setFailure(outcome);
    }
  });

  return (
    <>
      {failure && <Notice {...BILLING_MESSAGES[failure]} />}
      <ProductPicker
        products={products}
        selectedId={product.id}
        isDisabled={isPending}
        onSelect={setSelectedId}
      />
      <AppText variant="caption" color="onSurfaceMuted" style={styles.terms}>
        Renews every {product.period} until you cancel.
      </AppText>
      <Button
        label="Subscribe"
        isLoading={isPending && requestKind === 'purchase'}
        disabled={isPending}
        testID="subscribe"
        onPress={() => sendRequest('purchase')}
      />
      <Button
        label="Restore"
        variant="text"
        color="onSurface"
        isLoading={isPending && requestKind === 'restore'}
        disabled={isPending}
        style={styles.restore}
        testID="restore-purchase"
        onPress={() => sendRequest('restore')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  restore: { minHeight: sizes.touchTarget },
});

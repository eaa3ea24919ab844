import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PremiumFeature } from '@/domain/entitlement/access';
import { useAppDispatch } from '@/hooks/useAppStore';
import { showToast } from '@/store/toastSlice';

import { BILLING_MESSAGES } from './billingMessages';
import { PremiumFeatureList } from './PremiumFeatureList';
import { PremiumLayout } from './PremiumLayout';
import { ProductsFailure } from './ProductsFailure';
import { PurchaseForm } from './PurchaseForm';
import { useProducts } from './useProducts';
import { AppText } from '../ui/AppText';
import { LoadingState } from '../ui/LoadingState';

type PaywallProps = {
  /** The feature that the user tried to use, and continues with after a purchase. */
  requestedFeature?: PremiumFeature;
};

/** The purchase screen of a user without premium. */
export function Paywall({ requestedFeature }: PaywallProps): ReactNode {
  const dispatch = useAppDispatch();
  const { result, reloadProducts } = useProducts();

  function confirmSuccess(): void {
    // The requested feature replaces this screen at once, so a toast confirms the purchase.
    if (requestedFeature) dispatch(showToast(BILLING_MESSAGES.success));
  }

  function renderFooter(): ReactNode {
    if (result === null) {
      return (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      );
    }
    if ('failure' in result) {
      return <ProductsFailure failure={result.failure} onRetry={reloadProducts} />;
    }
    return <PurchaseForm products={result.products} onSuccess={confirmSuccess} />;
  }

  return (
    <PremiumLayout title="See where the time goes" footer={renderFooter()} testID="paywall">
      <PremiumFeatureList firstFeature={requestedFeature} />
      <AppText variant="caption" color="onSurfaceMuted" style={styles.footnote}>
        Recording, marking, sheets and the stopwatch stay free.
      </AppText>
    </PremiumLayout>
  );
}

const styles = StyleSheet.create({
  loading: { height: 200 },
  footnote: { textAlign: 'center' },
});

import type { Entitlement } from '@/domain/entitlement/entitlement';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Product,
} from '@/services/Billing';

import type { AppThunk } from '../types';
import { selectHasAccess, selectPendingAction, setPendingAction } from './entitlementSlice';
import { storeEntitlement } from './entitlementThunks';

export type BillingFailure = BillingErrorCode | 'pending' | 'nothingToRestore' | 'unexpected';
export type BillingOutcome = 'success' | BillingFailure;
export type ProductsResult = { products: Product[] } | { failure: BillingFailure };

function getBillingFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.code : 'unexpected';
}

export function loadProducts(): AppThunk<Promise<ProductsResult>> {
  return async (_dispatch, _getState, { services }) => {
    try {
      const products = await services.billing.getProducts();
      return products.length > 0 ? { products } : { failure: 'unavailable' };
    } catch (error) {
      return { failure: getBillingFailure(error) };
    }
  };
}

function requestPremium(
  sendRequest: (billing: Billing) => Promise<Entitlement>,
  outcomeWithoutPremium: BillingFailure,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entitlement = await sendRequest(services.billing);
      await dispatch(storeEntitlement(entitlement));
      return entitlement.premium ? 'success' : outcomeWithoutPremium;
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}

/** The outcome is `pending` if the store accepts the purchase but has not granted premium yet. */
export function purchaseProduct(productId: string): AppThunk<Promise<BillingOutcome>> {
  return requestPremium((billing) => billing.purchase(productId), 'pending');
}

export function restorePurchase(): AppThunk<Promise<BillingOutcome>> {
  return requestPremium((billing) => billing.restore(), 'nothingToRestore');
}

/** Clears the action that waited for a purchase, and runs it if the user now has access. */
export function resolvePendingAction(): AppThunk<void> {
  return (dispatch, getState) => {
    const pendingAction = selectPendingAction(getState());
    if (!pendingAction) return;
    dispatch(setPendingAction(null));
    if (selectHasAccess(getState(), pendingAction.request)) pendingAction.run();
  };
}

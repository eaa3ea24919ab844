import type { BillingOutcome } from '@/store/entitlement/purchaseThunks';
import type { Toast } from '@/store/toastSlice';

/** Each entry serves as a toast and as the props of a Notice. */
export const BILLING_MESSAGES: Record<BillingOutcome, Pick<Toast, 'kind' | 'message'>> = {
  success: { kind: 'success', message: 'Premium is active.' },
  cancelled: { kind: 'info', message: 'Purchase cancelled. You have not been charged.' },
  refused: {
    kind: 'error',
    message: 'The payment was refused. Check your payment method and try again.',
  },
  pending: {
    kind: 'info',
    message: 'Your purchase is waiting for approval. Premium starts once it goes through.',
  },
  offline: { kind: 'error', message: 'You are offline. Connect to subscribe or restore.' },
  nothingToRestore: {
    kind: 'info',
    message: 'Nothing to restore. This store account has no active subscription.',
  },
  unavailable: {
    kind: 'info',
    message: 'Purchases are not available in this version of Splitframe.',
  },
  unexpected: { kind: 'error', message: 'The store did not answer. Try again in a moment.' },
};

import type { Entitlement } from '@/domain/entitlement/entitlement';

export type Product = {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the app store, in the account's currency. */
  displayPrice: string;
};

export type BillingErrorCode = 'offline' | 'cancelled' | 'refused' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Every method rejects with a BillingError for an expected failure. */
export type Billing = {
  getProducts(): Promise<Product[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves with `premium: false` if the account has no active subscription. */
  restore(): Promise<Entitlement>;
};

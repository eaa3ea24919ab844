import dayjs from 'dayjs';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Product,
} from '@/services/Billing';
import type { Clock } from '@/services/Clock';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { FaultName, Faults } from '../Faults';

export const MONTHLY_PRODUCT_ID = 'premium.monthly';
export const YEARLY_PRODUCT_ID = 'premium.yearly';

const PRODUCTS: Product[] = [
  { id: MONTHLY_PRODUCT_ID, period: 'month', displayPrice: '$2.99' },
  { id: YEARLY_PRODUCT_ID, period: 'year', displayPrice: '$19.99' },
];

const EXPIRY_STORAGE_KEY = 'fakeBilling.expiresAt';

type Dependencies = { faults: Faults; clock: Clock; storage: KeyValueStorage; latencyMs?: number };

/** A sandbox store account. Its subscription is kept in `storage` and does not renew. */
export class FakeBilling implements Billing {
  constructor(private readonly dependencies: Dependencies) {}

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return PRODUCTS;
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateRequest();
    const { clock, storage } = this.dependencies;
    const storedExpiry = await storage.getItem(EXPIRY_STORAGE_KEY);
    const expiresAt = storedExpiry === null ? null : Number(storedExpiry);
    return { premium: expiresAt !== null && clock.getWallTimeMs() < expiresAt, expiresAt };
  }

  async purchase(productId: string): Promise<Entitlement> {
    await this.simulateRequest();
    this.throwOnFault('purchaseCancelled', 'cancelled');
    this.throwOnFault('purchaseRefused', 'refused');
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) throw new BillingError('unavailable', `productId ${productId} is unknown`);

    const { clock, storage } = this.dependencies;
    const expiresAt = dayjs(clock.getWallTimeMs()).add(1, product.period).valueOf();
    await storage.setItem(EXPIRY_STORAGE_KEY, String(expiresAt));
    return { premium: true, expiresAt };
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  private async simulateRequest(): Promise<void> {
    const { latencyMs } = this.dependencies;
    if (latencyMs) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    this.throwOnFault('billingUnavailable', 'unavailable');
    this.throwOnFault('offline', 'offline');
  }

  private throwOnFault(faultName: FaultName, code: BillingErrorCode): void {
    if (this.dependencies.faults.isActive(faultName)) {
      throw new BillingError(code, `injected by the ${faultName} fault`);
    }
  }
}

import { purchaseProduct } from '@/store/entitlement/purchaseThunks';

import { startTestApp, type TestApp } from './startTestApp';
import { YEARLY_PRODUCT_ID } from '../fakes/FakeBilling';

/** Makes a sandbox purchase of one year. Call it before setting the `offline` fault. */
export async function activatePremium({ store }: Pick<TestApp, 'store'>): Promise<void> {
  const outcome = await store.dispatch(purchaseProduct(YEARLY_PRODUCT_ID));
  if (outcome !== 'success') throw new Error(`purchase outcome is ${outcome}, expected success`);
}

export async function startPremiumApp() {
  const app = await startTestApp();
  await activatePremium(app);
  return app;
}

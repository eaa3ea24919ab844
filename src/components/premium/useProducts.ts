import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { loadProducts, type ProductsResult } from '@/store/entitlement/purchaseThunks';

/** Loads the app store's products, again when the network returns. `result` is null meanwhile. */
export function useProducts(): { result: ProductsResult | null; reloadProducts(): void } {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const [result, setResult] = useState<ProductsResult | null>(null);

  useEffect(() => {
    if (result === null) {
      void dispatch(loadProducts()).then(setResult);
    } else if ('failure' in result && result.failure === 'offline') {
      return network.subscribe((status) => {
        if (status !== 'offline') setResult(null);
      });
    }
  }, [dispatch, network, result]);

  return { result, reloadProducts: () => setResult(null) };
}

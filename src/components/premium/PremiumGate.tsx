import type { ReactNode } from 'react';

import type { AccessRequest } from '@/domain/entitlement/access';

import { Paywall } from './Paywall';
import { useHasAccess } from './useHasAccess';

/** Shows the purchase screen instead of `children` until the user has access. */
export function PremiumGate({
  children,
  ...request
}: AccessRequest & { children: ReactNode }): ReactNode {
  return useHasAccess(request) ? children : <Paywall requestedFeature={request.feature} />;
}

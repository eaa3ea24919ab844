import type { ReactNode } from 'react';

import type { AccessRequest } from '@/domain/entitlement/access';
import { useHasAccess } from '@/hooks/useHasAccess';

import { Paywall } from './Paywall';

/** Shows the purchase screen instead of `children` until the user has access. */
export function PremiumGate({
  children,
  ...request
}: AccessRequest & { children: ReactNode }): ReactNode {
  return useHasAccess(request) ? children : <Paywall requestedFeature={request.feature} />;
}

import type { AccessRequest } from '@/domain/entitlement/access';
import { selectHasAccess } from '@/store/entitlement/entitlementSlice';

import { useAppSelector } from './useAppStore';

export function useHasAccess(request: AccessRequest): boolean {
  return useAppSelector((state) => selectHasAccess(state, request));
}

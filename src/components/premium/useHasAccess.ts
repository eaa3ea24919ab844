import type { AccessRequest } from '@/domain/entitlement/access';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasAccess } from '@/store/entitlement/entitlementSlice';

export function useHasAccess(request: AccessRequest): boolean {
  return useAppSelector((state) => selectHasAccess(state, request));
}

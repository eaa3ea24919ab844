import type { PremiumStatus } from './entitlement';

export const MAX_FREE_SOLO_CLIP_COUNT = 3;

export type AccessRequest =
  { feature: 'compare' | 'csvExport' | 'backup' } | { feature: 'solo'; clipCount: number };

export type PremiumFeature = AccessRequest['feature'];

/** Decides access to every premium feature. */
export function hasAccess(status: PremiumStatus, request: AccessRequest): boolean {
  const isFree = request.feature === 'solo' && request.clipCount <= MAX_FREE_SOLO_CLIP_COUNT;
  return isFree || status === 'active';
}

import type { Sharing } from '@/services/Sharing';

export function createBrowserSharing(): Sharing {
  return {};
}

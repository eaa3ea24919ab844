import type { Camera } from '@/services/Camera';

export function createBrowserCamera(_dependencies: object): Camera {
  return {};
}

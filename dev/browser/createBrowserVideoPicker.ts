import type { VideoPicker } from '@/services/VideoPicker';

export function createBrowserVideoPicker(_dependencies: object): VideoPicker {
  return {};
}

import type { VideoPicker } from '../VideoPicker';

export function createDeviceVideoPicker(): VideoPicker {
  return {};
}

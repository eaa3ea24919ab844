import type { VideoPlayback } from '../VideoPlayback';

export function createDeviceVideoPlayback(): VideoPlayback {
  return {};
}

import type { BackgroundTask } from '../BackgroundTask';

export function createDeviceBackgroundTask(): BackgroundTask {
  return {};
}

import type { Notifications } from '../Notifications';

export function createDeviceNotifications(): Notifications {
  return {};
}

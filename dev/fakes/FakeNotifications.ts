import type { LocalNotification, Notifications } from '@/services/Notifications';

import type { Faults } from '../Faults';

export class FakeNotifications implements Notifications {
  readonly shownNotifications: LocalNotification[] = [];

  constructor(private readonly faults: Faults) {}

  async hasPermission(): Promise<boolean> {
    return !this.faults.isActive('notificationsDenied');
  }

  async requestPermission(): Promise<void> {}

  async showNotification(notification: LocalNotification): Promise<void> {
    if (await this.hasPermission()) this.shownNotifications.push(notification);
  }
}

import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';

import type { Notifications } from '../Notifications';

/** Generated from `monochromeImage` in app.json. The status bar uses only an icon's alpha channel. */
const ANDROID_ICON = 'ic_launcher_monochrome';

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createDeviceNotifications(): Notifications {
  // notifee requires a handler for events in the background. A press only opens the app.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    hasPermission,
    async requestPermission() {
      if (await hasPermission()) return;
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    async showNotification({ title, body }) {
      if (!(await hasPermission())) return;
      const channelId = await notifee.createChannel({
        id: 'solo-training',
        name: 'Solo training',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        title,
        body,
        android: { channelId, smallIcon: ANDROID_ICON, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      });
    },
  };
}

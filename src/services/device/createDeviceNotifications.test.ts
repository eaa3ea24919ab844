import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';

import { createDeviceNotifications } from './createDeviceNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = { title: 'Title', body: 'Body' };

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus } as NotificationSettings);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('maps the status %s to a permission of %p', async (statusName, expected) => {
  setAuthorizationStatus(AuthorizationStatus[statusName]);

  expect(await createDeviceNotifications().hasPermission()).toBe(expected);
});

it('displays a notification that opens the app when pressed', async () => {
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

  await createDeviceNotifications().showNotification(NOTIFICATION);

  expect(notifee.displayNotification).toHaveBeenCalledWith({
    title: 'Title',
    body: 'Body',
    android: {
      channelId: 'solo-training',
      smallIcon: 'ic_launcher_monochrome',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
});

it('displays nothing without permission', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await createDeviceNotifications().showNotification(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

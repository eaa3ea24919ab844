import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './createDeviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each([
  { kind: 'tick', nativeFunction: selectionAsync, expectedArgs: [] },
  { kind: 'impact', nativeFunction: impactAsync, expectedArgs: ['medium'] },
  { kind: 'success', nativeFunction: notificationAsync, expectedArgs: ['success'] },
  { kind: 'error', nativeFunction: notificationAsync, expectedArgs: ['error'] },
] as const)('plays the native feedback for $kind', ({ kind, nativeFunction, expectedArgs }) => {
  createDeviceHaptics().playFeedback(kind);

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArgs);
});

import { setItemAsync } from 'expo-secure-store';

import { createDeviceSecureStorage } from './createDeviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));

it('stores a value so that it stays readable while the phone is locked', async () => {
  await createDeviceSecureStorage().setItem('identity', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('identity', '{}', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

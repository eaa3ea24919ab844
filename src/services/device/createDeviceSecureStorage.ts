import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '../KeyValueStorage';

// The background backup task reads the credentials while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createDeviceSecureStorage(): KeyValueStorage {
  return {
    getItem: (key) => getItemAsync(key, OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  let nextLockId = 0;
  return {
    acquireLock() {
      const tag = `splitframe-${nextLockId++}`;
      const activation = activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        // Android rejects this call if the activity has been destroyed.
        activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
      };
    },
  };
}

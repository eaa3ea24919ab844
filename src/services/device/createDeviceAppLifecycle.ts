import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState !== 'background',
    subscribe(listener) {
      let wasInForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        const isInForeground = state !== 'background';
        if (isInForeground === wasInForeground) return;
        wasInForeground = isInForeground;
        listener(isInForeground);
      });
      return () => subscription.remove();
    },
  };
}

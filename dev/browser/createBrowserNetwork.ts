import type { Network, NetworkStatus } from '@/services/Network';

function readStatus(): NetworkStatus {
  return navigator.onLine ? 'wifi' : 'offline';
}

/** A browser does not report its connection type, so online counts as Wi-Fi. */
export function createBrowserNetwork(): Network {
  return {
    getStatus: async () => readStatus(),
    subscribe(listener) {
      const controller = new AbortController();
      for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => listener(readStatus()), {
          signal: controller.signal,
        });
      }
      return () => controller.abort();
    },
  };
}

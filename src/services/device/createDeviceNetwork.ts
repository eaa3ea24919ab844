import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Network, NetworkStatus } from '../Network';

function getNetworkStatus({ isConnected, type }: NetworkState): NetworkStatus {
  if (!isConnected) return 'offline';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export function createDeviceNetwork(): Network {
  return {
    getStatus: async () => getNetworkStatus(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(getNetworkStatus(state)));
      return () => subscription.remove();
    },
  };
}

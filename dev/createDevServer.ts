import { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServer } from '@/services/device/createDeviceServer';
import type { Server } from '@/services/Server';

import type { Faults } from './Faults';

const SERVER_PORT = 8000;

/** The development server runs on the machine that serves the bundle. */
function getBundleHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

/** Connects to the server that `npm run dev` starts, over HTTP. */
export function createDevServer(faults: Faults): Server {
  const server = createDeviceServer();
  return {
    baseUrl: `http://${getBundleHostname()}:${SERVER_PORT}`,
    openSocket: server.openSocket,
    async sendRequest(config) {
      if (faults.isActive('offline')) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      if (!faults.isActive('serverFailure')) return server.sendRequest(config);
      return { status: 500, statusText: 'Internal Server Error', data: '', headers: {}, config };
    },
  };
}

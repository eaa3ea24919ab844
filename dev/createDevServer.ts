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

/** Opened with `?server=none`, the preview behaves like a build without a server address. */
function isServerDisabled(): boolean {
  return (
    Platform.OS === 'web' && new URLSearchParams(window.location.search).get('server') === 'none'
  );
}

/** Connects to the server that `npm run dev` starts, over HTTP. */
export function createDevServer(faults: Faults): Server {
  const server = createDeviceServer();
  return {
    baseUrl: isServerDisabled() ? null : `http://${getBundleHostname()}:${SERVER_PORT}`,
    openSocket: server.openSocket,
    async sendRequest(config) {
      if (faults.isActive('offline')) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      if (!faults.isActive('serverFailure')) return server.sendRequest(config);
      return { status: 500, statusText: 'Internal Server Error', data: '', headers: {}, config };
    },
  };
}

import { getAdapter } from 'axios';

import { parseServerUrl } from '@/domain/backup/parseServerUrl';

import type { Server } from '../Server';

export function createDeviceServer(): Server {
  return {
    baseUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    // The global fetch is expo/fetch, which passes bytes to native code and back. React Native's
    // XMLHttpRequest converts them to and from base64 on the JS thread.
    sendRequest: (config) => getAdapter('fetch')(config),
    openSocket({ url, firstMessage, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = () => onClose();
      return () => socket.close();
    },
  };
}

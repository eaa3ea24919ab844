import { getAdapter } from 'axios';

import { parseServerUrl } from '@/domain/backup/parseServerUrl';

import type { Server } from '../Server';

export function createDeviceServer(): Server {
  return {
    baseUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    sendRequest: (config) => getAdapter('xhr')(config),
    openSocket({ url, firstMessage, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = () => onClose();
      return () => socket.close();
    },
  };
}

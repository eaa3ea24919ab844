import type { Server } from '../Server';

export function createDeviceServer(): Server {
  return {};
}

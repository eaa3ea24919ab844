import type { Server } from '@/services/Server';

import type { Faults } from './Faults';

export function createDevServer(_faults: Faults): Server {
  return {};
}

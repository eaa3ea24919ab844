import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { createDevServer } from './createDevServer';
import { FakeBilling } from './fakes/FakeBilling';
import type { Faults } from './Faults';
import { injectNetworkFaults, injectSqliteFaults, injectStorageFaults } from './injectFaults';

// Each module is loaded on demand, because it throws on import on the other platform.
async function createPlatformServices(
  faults: Faults,
): Promise<Omit<Services, 'billing' | 'server'>> {
  if (Platform.OS === 'web') {
    return (await import('./browser/createBrowserServices')).createBrowserServices(faults);
  } else {
    return (await import('@/services/device/createDeviceServices')).createDeviceServices();
  }
}

export async function createDevServices(faults: Faults): Promise<Services> {
  const services = await createPlatformServices(faults);
  return {
    ...services,
    billing: new FakeBilling({
      faults,
      clock: services.clock,
      storage: services.keyValueStorage,
      latencyMs: 400,
    }),
    server: createDevServer(faults),
    files: injectStorageFaults(services.files, faults),
    network: injectNetworkFaults(services.network, faults),
    sqlite: injectSqliteFaults(services.sqlite, faults),
  };
}

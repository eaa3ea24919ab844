import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { DeviceDialogView } from '@/services/device/DeviceDialogView';
import type { Services } from '@/services/Services';

import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBackgroundTask } from '../fakes/FakeBackgroundTask';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';
import { FakeLocale } from '../fakes/FakeLocale';
import { FakeNotifications } from '../fakes/FakeNotifications';
import { FakeServer } from '../fakes/FakeServer';
import { FakeSharing } from '../fakes/FakeSharing';
import { FakeSound } from '../fakes/FakeSound';
import { FakeThumbnails } from '../fakes/FakeThumbnails';
import { FakeVideoPicker } from '../fakes/FakeVideoPicker';
import { FakeVideoPlayback } from '../fakes/FakeVideoPlayback';
import { Faults } from '../Faults';
import { injectNetworkFaults, injectSqliteFaults } from '../injectFaults';
import { MemoryFileStorage } from './MemoryFileStorage';
import { NodeSqlite } from './NodeSqlite';

/** 9 January 2027, 16:42 local time. */
export const TEST_START_TIME_MS = new Date(2027, 0, 9, 16, 42).getTime();

/** The services whose listeners and locks end with the app's process. */
function createProcessServices(faults: Faults) {
  const wifiNetwork = { getStatus: async () => 'wifi' as const, subscribe: () => () => {} };
  const network = injectNetworkFaults(wifiNetwork, faults);
  const subscriptions: (() => void)[] = [];
  return {
    appLifecycle: new FakeAppLifecycle(),
    keepAwake: new FakeKeepAwake(),
    network: {
      getStatus: network.getStatus,
      subscribe(listener) {
        subscriptions.push(network.subscribe(listener));
        return subscriptions[subscriptions.length - 1];
      },
      removeAllListeners: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
    },
  };
}

/** Creates the services of a fresh install, over real SQLite. */
export function createTestServices({ databasePath = ':memory:' } = {}) {
  const faults = new Faults();
  const clock = new FakeClock(TEST_START_TIME_MS);
  const files = new MemoryFileStorage({ clock, faults });
  const nodeSqlite = new NodeSqlite(databasePath);
  const services = {
    ...createProcessServices(faults),
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling({ faults, clock, storage: new FakeKeyValueStorage() }),
    camera: new FakeCamera({ faults, files }),
    clipboard: { copyText: jest.fn(async () => {}) },
    clock,
    crypto: {
      createUuid: () => randomUUID(),
      createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      calculateSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
    },
    DatePicker: FakeDatePicker,
    DialogView: DeviceDialogView,
    files,
    haptics: { playFeedback: jest.fn() },
    keyValueStorage: new FakeKeyValueStorage(),
    locale: new FakeLocale(),
    notifications: new FakeNotifications(faults),
    secureStorage: new FakeKeyValueStorage(),
    server: new FakeServer(faults),
    sharing: new FakeSharing(),
    sound: new FakeSound(),
    sqlite: injectSqliteFaults(nodeSqlite, faults),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    thumbnails: new FakeThumbnails(),
    videoPicker: new FakeVideoPicker(faults),
    videoPlayback: new FakeVideoPlayback(),
  } satisfies Services;
  return { ...services, faults, nodeSqlite };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Simulates killing the app: pending timers and listeners are dropped, and stored data stays. */
export function relaunchServices(services: TestServices): TestServices {
  // clearAllTimers also resets the fake system time.
  const systemTimeMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(systemTimeMs);
  services.network.removeAllListeners();
  return { ...services, ...createProcessServices(services.faults) };
}

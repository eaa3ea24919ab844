import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceAppLifecycle } from '@/services/device/createDeviceAppLifecycle';
import { createDeviceClipboard } from '@/services/device/createDeviceClipboard';
import { createDeviceClock } from '@/services/device/createDeviceClock';
import { createDeviceCrypto } from '@/services/device/createDeviceCrypto';
import { createDeviceLocale } from '@/services/device/createDeviceLocale';
import { createDeviceSound } from '@/services/device/createDeviceSound';
import { createDeviceSqlite } from '@/services/device/createDeviceSqlite';
import { createDeviceVideoPlayback } from '@/services/device/createDeviceVideoPlayback';
import type { Services } from '@/services/Services';

import { FakeBackgroundTask } from '../fakes/FakeBackgroundTask';
import { FakeKeepAwake } from '../fakes/FakeKeepAwake';
import { FakeNotifications } from '../fakes/FakeNotifications';
import type { Faults } from '../Faults';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserDialogView } from './BrowserDialogView';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserFileStorage } from './createBrowserFileStorage';
import { createBrowserNetwork } from './createBrowserNetwork';
import { createBrowserSharing } from './createBrowserSharing';
import { createBrowserThumbnails } from './createBrowserThumbnails';
import { createBrowserVideoPicker } from './createBrowserVideoPicker';

/** The device services that run in a browser, and stand-ins for the others. */
export async function createBrowserServices(
  faults: Faults,
): Promise<Omit<Services, 'billing' | 'server'>> {
  const files = await createBrowserFileStorage();
  return {
    appLifecycle: createDeviceAppLifecycle(),
    backgroundTask: new FakeBackgroundTask(),
    camera: createBrowserCamera({ faults, files }),
    clipboard: createDeviceClipboard(),
    clock: createDeviceClock(),
    crypto: createDeviceCrypto(),
    DatePicker: BrowserDatePicker,
    DialogView: BrowserDialogView,
    files,
    haptics: { playFeedback: () => undefined },
    keepAwake: new FakeKeepAwake(),
    keyValueStorage: AsyncStorage,
    locale: createDeviceLocale(),
    network: createBrowserNetwork(),
    notifications: new FakeNotifications(faults),
    secureStorage: {
      getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
      removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
    },
    sharing: createBrowserSharing(),
    sound: createDeviceSound(),
    sqlite: createDeviceSqlite(),
    systemSettings: {
      openAppSettings: async () => window.alert('In the preview, the dev menu sets permissions.'),
    },
    thumbnails: createBrowserThumbnails(),
    videoPicker: createBrowserVideoPicker(faults),
    videoPlayback: createDeviceVideoPlayback(),
  };
}

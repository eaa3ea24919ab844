import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '../Services';
import { createDeviceAppLifecycle } from './createDeviceAppLifecycle';
import { createDeviceBackgroundTask } from './createDeviceBackgroundTask';
import { createDeviceBilling } from './createDeviceBilling';
import { createDeviceCamera } from './createDeviceCamera';
import { createDeviceClipboard } from './createDeviceClipboard';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceCrypto } from './createDeviceCrypto';
import { createDeviceFileStorage } from './createDeviceFileStorage';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceLocale } from './createDeviceLocale';
import { createDeviceNetwork } from './createDeviceNetwork';
import { createDeviceNotifications } from './createDeviceNotifications';
import { createDeviceSecureStorage } from './createDeviceSecureStorage';
import { createDeviceServer } from './createDeviceServer';
import { createDeviceSharing } from './createDeviceSharing';
import { createDeviceSound } from './createDeviceSound';
import { createDeviceSqlite } from './createDeviceSqlite';
import { createDeviceThumbnails } from './createDeviceThumbnails';
import { createDeviceVideoPicker } from './createDeviceVideoPicker';
import { createDeviceVideoPlayback } from './createDeviceVideoPlayback';
import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceDialogView } from './DeviceDialogView';

export function createDeviceServices(): Services {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    backgroundTask: createDeviceBackgroundTask(),
    billing: createDeviceBilling(),
    camera: createDeviceCamera(),
    clipboard: createDeviceClipboard(),
    clock: createDeviceClock(),
    crypto: createDeviceCrypto(),
    DatePicker: DeviceDatePicker,
    DialogView: DeviceDialogView,
    files: createDeviceFileStorage(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    keyValueStorage: AsyncStorage,
    locale: createDeviceLocale(),
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    secureStorage: createDeviceSecureStorage(),
    server: createDeviceServer(),
    sharing: createDeviceSharing(),
    sound: createDeviceSound(),
    sqlite: createDeviceSqlite(),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    thumbnails: createDeviceThumbnails(),
    videoPicker: createDeviceVideoPicker(),
    videoPlayback: createDeviceVideoPlayback(),
  };
}

import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { VideoPicker } from '../VideoPicker';
import { deleteCacheDirectory } from './deleteCacheDirectory';

export function createDeviceVideoPicker(): VideoPicker {
  return {
    async pickVideo() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'videos',
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      if (!assets) return { status: 'cancelled' };
      const [{ uri, fileName = null, duration = null }] = assets;
      return {
        status: 'picked',
        video: { uri, fileName, playerDurationMs: duration, filmedAt: null },
      };
    },
    clearCache: () => deleteCacheDirectory('ImagePicker'),
  };
}

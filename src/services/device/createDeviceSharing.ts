import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../Sharing';

export function createDeviceSharing(): Sharing {
  return {
    shareFile: ({ uri, fileName, mimeType }) =>
      shareAsync(uri, { mimeType, dialogTitle: fileName }),
  };
}

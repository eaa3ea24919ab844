import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Thumbnails } from '../Thumbnails';
import { deleteCacheDirectory } from './deleteCacheDirectory';

/** The image has the clip's full resolution and is displayed at a fraction of it. */
const JPEG_QUALITY = 0.4;

export function createDeviceThumbnails(): Thumbnails {
  return {
    async createThumbnail(videoUri, timeMs) {
      const options = { time: Math.round(timeMs), quality: JPEG_QUALITY };
      return (await getThumbnailAsync(videoUri, options)).uri;
    },
    clearCache: () => deleteCacheDirectory('VideoThumbnails'),
  };
}

import type { Thumbnails } from '@/services/Thumbnails';

import { waitForVideoEvent, withVideoElement } from './withVideoElement';

const THUMBNAIL_WIDTH = 480;

export function createBrowserThumbnails(): Thumbnails {
  return {
    createThumbnail: (videoUri, timeMs) =>
      withVideoElement(videoUri, async (video) => {
        video.currentTime = timeMs / 1000;
        await waitForVideoEvent(video, 'seeked');
        const canvas = document.createElement('canvas');
        canvas.width = THUMBNAIL_WIDTH;
        canvas.height = (THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth;
        canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
        return canvas.toDataURL('image/jpeg');
      }),
    clearCache: async () => undefined,
  };
}

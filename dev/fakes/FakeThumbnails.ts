import path from 'node:path';

import type { Thumbnails } from '@/services/Thumbnails';

const IMAGE_PATH = path.join(__dirname, '../../assets/images/splash-icon.png');

export class FakeThumbnails implements Thumbnails {
  isFailing = false;

  async createThumbnail(videoUri: string): Promise<string> {
    if (this.isFailing) throw new Error(`decoding videoUri ${videoUri} failed`);
    return IMAGE_PATH;
  }

  async clearCache(): Promise<void> {}
}

import path from 'node:path';

import type { PickedVideo, VideoPicker } from '@/services/VideoPicker';

import type { Faults } from '../Faults';
import { getClipPath } from '../testing/videos/getClipPath';

/** Reports a cancellation until a test calls selectClip. */
export class FakeVideoPicker implements VideoPicker {
  hasCachedCopy = false;
  private selectedVideo: Omit<PickedVideo, 'mayBeRetimed'> | null = null;

  constructor(private readonly faults: Faults) {}

  /** Sets the clip that the user picks, such as "race/sprint-100m-50fps.mp4". */
  selectClip(clipName: string, overrides: Partial<PickedVideo> = {}): void {
    this.selectedVideo = {
      uri: getClipPath(clipName),
      fileName: path.basename(clipName),
      playerDurationMs: null,
      filmedAt: null,
      ...overrides,
    };
  }

  async pickVideo(): Promise<PickedVideo | null> {
    if (!this.selectedVideo) return null;
    this.hasCachedCopy = true;
    return { ...this.selectedVideo, mayBeRetimed: this.faults.isActive('photosDenied') };
  }

  async clearCache(): Promise<void> {
    this.hasCachedCopy = false;
  }
}

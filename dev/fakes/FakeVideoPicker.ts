import path from 'node:path';

import type { PickedVideo, PickVideoResult, VideoPicker } from '@/services/VideoPicker';

import type { Faults } from '../Faults';
import { getClipPath } from '../testing/getClipPath';

/** Reports a cancellation until a test calls selectClip. */
export class FakeVideoPicker implements VideoPicker {
  hasCachedCopy = false;
  private selectedVideo: PickedVideo | null = null;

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

  async pickVideo(): Promise<PickVideoResult> {
    if (!this.selectedVideo) return { status: 'cancelled' };
    this.hasCachedCopy = true;
    if (this.faults.isActive('photosDenied')) return { status: 'originalDenied' };
    return { status: 'picked', video: this.selectedVideo };
  }

  async clearCache(): Promise<void> {
    this.hasCachedCopy = false;
  }
}

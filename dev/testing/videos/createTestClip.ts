import type { CompareClip } from '@/domain/compare/compareClip';

import { createTestMarkers } from './testMarkers';

/** Creates a CompareClip without a file. Its start marker is on the first frame. */
export function createTestClip({
  fps = 60,
  frameCount = 600,
  slowMotionFactor = 1,
  frameTable = Array.from({ length: frameCount }, (_value, index) => (index * 1000) / fps),
  markerFields = [],
} = {}) {
  return {
    video: { fps, slowMotionFactor },
    frameTable,
    markers: createTestMarkers([['start', 0], ...markerFields]),
    startFrameIndex: 0,
  } as CompareClip;
}

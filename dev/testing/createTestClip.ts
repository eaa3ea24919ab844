import type { CompareClip } from '@/domain/compare/compareClip';

/** Creates a constant-rate clip in memory. Each of `marks` is [kind, timeMs, label?]. */
export function createTestClip({
  fps = 60,
  frameCount = 600,
  slowMotionFactor = 1,
  frameTable = Array.from({ length: frameCount }, (_value, index) => (index * 1000) / fps),
  marks = [],
} = {}) {
  const markers = [['start', 0], ...marks].map(([kind, timeMs, label = null], order) => ({
    id: `marker-${order}`,
    kind,
    timeMs,
    label,
    order,
  }));
  return {
    video: { fps, slowMotionFactor },
    frameTable,
    markers,
    startFrameIndex: 0,
  } as CompareClip;
}

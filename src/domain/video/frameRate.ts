import type { FrameTable, Video } from './types';

const STANDARD_FRAME_RATES = [24, 25, 30, 48, 50, 60, 90, 100, 120, 200, 240, 480, 960];
const MAX_STANDARD_RATE_DEVIATION = 0.1;
/** Admits the 3:2 alternation of a coarse timescale, and excludes the 2:1 of a dropped frame. */
const MAX_REGULAR_INTERVAL_RATIO = 1.6;
/** Ordinary clips carry the capture-rate tag too, so a lower ratio is not slow motion. */
const MIN_SLOW_MOTION_FACTOR = 1.5;

/** Returns the prevailing frame rate to two decimals. Requires two or more timestamps. */
export function measureFps(timestampsMs: FrameTable): number {
  const intervalsMs = new Float64Array(timestampsMs.length - 1)
    .map((_value, index) => timestampsMs[index + 1] - timestampsMs[index])
    .sort();
  const medianMs = intervalsMs[Math.floor(intervalsMs.length / 2)];
  const regularIntervalsMs = intervalsMs.filter(
    (intervalMs) =>
      intervalMs < medianMs * MAX_REGULAR_INTERVAL_RATIO &&
      intervalMs > medianMs / MAX_REGULAR_INTERVAL_RATIO,
  );
  const totalMs = regularIntervalsMs.reduce((sumMs, intervalMs) => sumMs + intervalMs, 0);
  return Number(((1000 * regularIntervalsMs.length) / totalMs).toFixed(2));
}

/** Snaps a measured rate to a standard one, or to an integer if none is within 10%. */
export function getNominalFps(fps: number): number {
  const nearestRate = STANDARD_FRAME_RATES.reduce((nearest, rate) =>
    Math.abs(rate - fps) < Math.abs(nearest - fps) ? rate : nearest,
  );
  const isStandard = Math.abs(nearestRate - fps) <= nearestRate * MAX_STANDARD_RATE_DEVIATION;
  return isStandard ? nearestRate : Math.max(1, Math.round(fps));
}

/** Returns file time divided by real time for a clip filmed at `captureFps` and stored at `fps`. */
export function calculateSlowMotionFactor(captureFps: number | null, fps: number): number {
  if (captureFps === null) return 1;
  const factor = captureFps / getNominalFps(fps);
  return factor < MIN_SLOW_MOTION_FACTOR ? 1 : factor;
}

/** Returns the nominal number of frames per second of real time, for display. */
export function getFilmedFps(video: Pick<Video, 'fps' | 'slowMotionFactor'>): number {
  return Math.round(getNominalFps(video.fps) * video.slowMotionFactor);
}

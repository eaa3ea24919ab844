import type { SoloSettings } from './soloSettings';
import type { SoloPlan } from './types';
import type { FrameRate } from '../recording/frameRates';
import { estimateRecordingBytes } from '../recording/storage';

export type SoloEstimate = { durationSec: number; sizeBytes: number };

export function createSoloPlan(settings: SoloSettings): SoloPlan {
  const { clipCount, clipLengthSec, isManualStop, restSec, firstCountdownSec } = settings;
  return {
    clipCount,
    clipLengthSec: isManualStop ? null : clipLengthSec,
    restSec,
    firstCountdownSec,
  };
}

/** Returns null for manual stop, where the clip lengths are unknown. */
export function estimateSoloPlan(plan: SoloPlan, frameRate: FrameRate): SoloEstimate | null {
  if (plan.clipLengthSec === null) return null;
  const recordingSec = plan.clipCount * plan.clipLengthSec;
  return {
    durationSec: plan.firstCountdownSec + recordingSec + (plan.clipCount - 1) * plan.restSec,
    sizeBytes: estimateRecordingBytes(recordingSec, frameRate),
  };
}

import type { SoloCancelReason, SoloPlan } from './types';

/** The length of each countdown after the first, and the number of countdown beeps. */
export const COUNTDOWN_SEC = 3;
export const COUNTDOWN_MS = COUNTDOWN_SEC * 1000;

type SoloProgress = {
  plan: SoloPlan;
  completedClips: number;
  /** During a recording, the cancellation takes effect once the clip has been saved. */
  cancelReason: SoloCancelReason | null;
};

/** Each time is in milliseconds on the monotonic clock. */
export type SoloStage =
  | { phase: 'configured' | 'done' | 'cancelled' }
  | WaitStage
  | { phase: 'recording'; step: 'starting'; scheduledStartMs: number }
  | CaptureStage
  | { phase: 'recording'; step: 'saving'; restStartMs: number };

export type WaitStage = {
  phase: 'countdown' | 'resting';
  startMs: number;
  /** When the next clip starts. A rest and the countdown that ends it share one deadline. */
  deadlineMs: number;
  /** Rounded up. */
  remainingSec: number;
};

export type CaptureStage = {
  phase: 'recording';
  step: 'capturing';
  scheduledStartMs: number;
  /** When the camera confirmed the start. */
  startMs: number;
  /** Infinity for manual stop. */
  deadlineMs: number;
};

export type SoloState = SoloProgress & { stage: SoloStage };

export function createSoloState(plan: SoloPlan): SoloState {
  return { plan, completedClips: 0, cancelReason: null, stage: { phase: 'configured' } };
}

export function isWaiting(stage: SoloStage): stage is WaitStage {
  return stage.phase === 'countdown' || stage.phase === 'resting';
}

export function isRecordingStep<Step extends 'starting' | 'capturing' | 'saving'>(
  stage: SoloStage,
  step: Step,
): stage is Extract<SoloStage, { step: Step }> {
  return stage.phase === 'recording' && stage.step === step;
}

export function hasEnded(stage: SoloStage): boolean {
  return stage.phase === 'done' || stage.phase === 'cancelled';
}

/** Returns when a `tick` event next changes the state, or null if time alone changes nothing. */
export function findNextTickMs(stage: SoloStage): number | null {
  if (isWaiting(stage)) {
    const nextSecondMs = stage.deadlineMs - (stage.remainingSec - 1) * 1000;
    const phaseEndMs = stage.deadlineMs - (stage.phase === 'resting' ? COUNTDOWN_MS : 0);
    return Math.min(nextSecondMs, phaseEndMs);
  }
  const hasDeadline = isRecordingStep(stage, 'capturing') && Number.isFinite(stage.deadlineMs);
  return hasDeadline ? stage.deadlineMs : null;
}

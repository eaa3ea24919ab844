import {
  type CaptureStage,
  COUNTDOWN_MS,
  hasEnded,
  isRecordingStep,
  isWaiting,
  type SoloStage,
  type SoloState,
  type WaitStage,
} from './soloState';
import type { SoloCancelReason, SoloPlan } from './types';

export const REST_EXTENSION_SEC = 15;
/** A slow save that leaves less time than this moves the schedule, to give a full countdown. */
const MIN_COUNTDOWN_MS = 1000;
/** A camera that starts later than this moves the schedule, so that the rest is not shortened. */
const MAX_START_LATENCY_MS = 1000;

export type SoloCommand =
  { type: 'stopClip' | 'extendRest' | 'skipRest' } | { type: 'cancel'; reason: SoloCancelReason };

export type SoloEvent =
  | SoloCommand
  | { type: 'start' | 'tick' | 'recordingStarted' | 'clipSaved' }
  | { type: 'clipFailed'; reason: SoloCancelReason };

function createWait(
  phase: WaitStage['phase'],
  { startMs, deadlineMs }: Pick<WaitStage, 'startMs' | 'deadlineMs'>,
  nowMs: number,
): WaitStage {
  const remainingSec = Math.max(1, Math.ceil((deadlineMs - nowMs) / 1000));
  return { phase, startMs, deadlineMs, remainingSec };
}

function startCountdown(durationMs: number, nowMs: number): WaitStage {
  return createWait('countdown', { startMs: nowMs, deadlineMs: nowMs + durationMs }, nowMs);
}

function advanceWait(stage: WaitStage, nowMs: number): SoloStage {
  const remainingMs = stage.deadlineMs - nowMs;
  if (stage.phase === 'countdown') {
    if (remainingMs > 0) return createWait('countdown', stage, nowMs);
    return { phase: 'recording', step: 'starting', scheduledStartMs: stage.deadlineMs };
  }
  if (remainingMs < MIN_COUNTDOWN_MS) return startCountdown(COUNTDOWN_MS, nowMs);
  return createWait(remainingMs > COUNTDOWN_MS ? 'resting' : 'countdown', stage, nowMs);
}

function startCapture(plan: SoloPlan, scheduledStartMs: number, nowMs: number): CaptureStage {
  return {
    phase: 'recording',
    step: 'capturing',
    scheduledStartMs: nowMs - scheduledStartMs > MAX_START_LATENCY_MS ? nowMs : scheduledStartMs,
    startMs: nowMs,
    deadlineMs: nowMs + (plan.clipLengthSec ?? Infinity) * 1000,
  };
}

/** The rest counts from the scheduled end, so camera and timer latency do not accumulate. */
function stopCapture(stage: CaptureStage, nowMs: number): SoloStage {
  const scheduledEndMs = stage.scheduledStartMs + (stage.deadlineMs - stage.startMs);
  return { phase: 'recording', step: 'saving', restStartMs: Math.min(scheduledEndMs, nowMs) };
}

function cancelSession(state: SoloState, reason: SoloCancelReason, nowMs: number): SoloState {
  // iOS can report the camera's interruption before the move to the background that caused it.
  const isCauseOfInterruption = state.cancelReason === 'interrupted' && reason === 'background';
  return {
    ...state,
    cancelReason: isCauseOfInterruption ? reason : (state.cancelReason ?? reason),
    stage:
      state.stage.phase === 'recording'
        ? { phase: 'recording', step: 'saving', restStartMs: nowMs }
        : { phase: 'cancelled' },
  };
}

function completeClip(state: SoloState, restStartMs: number, nowMs: number): SoloState {
  const completedClips = state.completedClips + 1;
  if (state.cancelReason) return { ...state, completedClips, stage: { phase: 'cancelled' } };
  if (completedClips === state.plan.clipCount) {
    return { ...state, completedClips, stage: { phase: 'done' } };
  }
  const rest = { startMs: restStartMs, deadlineMs: restStartMs + state.plan.restSec * 1000 };
  return { ...state, completedClips, stage: createWait('resting', rest, nowMs) };
}

/** Applies `event` at monotonic time `nowMs`. Returns `state` itself if the event does not apply. */
export function reduceSoloState(state: SoloState, event: SoloEvent, nowMs: number): SoloState {
  const { plan, stage } = state;
  if (hasEnded(stage)) return state;

  switch (event.type) {
    case 'start':
      if (stage.phase !== 'configured') return state;
      return { ...state, stage: startCountdown(plan.firstCountdownSec * 1000, nowMs) };
    case 'tick':
      if (isWaiting(stage)) return { ...state, stage: advanceWait(stage, nowMs) };
      if (!isRecordingStep(stage, 'capturing') || nowMs < stage.deadlineMs) return state;
      return { ...state, stage: stopCapture(stage, nowMs) };
    case 'recordingStarted':
      if (!isRecordingStep(stage, 'starting')) return state;
      return { ...state, stage: startCapture(plan, stage.scheduledStartMs, nowMs) };
    case 'stopClip':
      if (!isRecordingStep(stage, 'capturing')) return state;
      return { ...state, stage: stopCapture(stage, nowMs) };
    case 'clipSaved':
      if (!isRecordingStep(stage, 'saving')) return state;
      return completeClip(state, stage.restStartMs, nowMs);
    case 'clipFailed':
      if (stage.phase !== 'recording') return state;
      return { ...cancelSession(state, event.reason, nowMs), stage: { phase: 'cancelled' } };
    case 'extendRest': {
      if (stage.phase !== 'resting') return state;
      const deadlineMs = stage.deadlineMs + REST_EXTENSION_SEC * 1000;
      return { ...state, stage: createWait('resting', { ...stage, deadlineMs }, nowMs) };
    }
    case 'skipRest':
      if (stage.phase !== 'resting') return state;
      return { ...state, stage: startCountdown(COUNTDOWN_MS, nowMs) };
    case 'cancel':
      return cancelSession(state, event.reason, nowMs);
  }
}

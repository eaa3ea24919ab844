import { reduceSoloState, type SoloCommand, type SoloEvent } from '@/domain/solo/reduceSoloState';
import {
  createSoloState,
  findNextTickMs,
  hasEnded,
  isRecordingStep,
  type SoloState,
} from '@/domain/solo/soloState';
import type { SoloPlan } from '@/domain/solo/types';

import type { AppThunk } from '../types';
import { playSoloCue } from './playSoloCue';
import { recordSoloClip } from './recordSoloClip';
import { enqueueSoloSessionUpdate } from './soloApi';

const BACKGROUND_NOTIFICATION = {
  title: 'Solo session stopped',
  body: 'Splitframe cannot record in the background. Your clips so far are kept.',
};

export type SoloRunner = { sendCommand(command: SoloCommand): void };

/** Starts a session. It feeds time and camera events to the reducer, and performs the effects. */
export function runSoloSession(
  sessionId: string,
  plan: SoloPlan,
  onStateChange: (state: SoloState) => void,
): AppThunk<SoloRunner> {
  return (dispatch, _getState, { services }) => {
    const { appLifecycle, clock, notifications, sound } = services;
    let state = createSoloState(plan);
    let tickTimer: ReturnType<typeof setTimeout> | undefined;
    let requestClipStop: (() => void) | undefined;

    const unsubscribe = appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) sendEvent({ type: 'cancel', reason: 'background' });
    });

    function sendEvent(event: SoloEvent): void {
      // Whole milliseconds keep the reducer's deadline arithmetic exact.
      const nowMs = Math.round(clock.getMonotonicTimeMs());
      const previousState = state;
      state = reduceSoloState(state, event, nowMs);
      scheduleTick(nowMs);
      if (state === previousState) return;
      performEffects(previousState);
      onStateChange(state);
    }

    function scheduleTick(nowMs: number): void {
      clearTimeout(tickTimer);
      const tickMs = findNextTickMs(state.stage);
      if (tickMs === null) return;
      tickTimer = setTimeout(() => sendEvent({ type: 'tick' }), Math.max(0, tickMs - nowMs));
    }

    function startClip(): void {
      const stopRequest = new Promise<void>((resolve) => {
        requestClipStop = resolve;
      });
      const clipNumber = state.completedClips + 1;
      void dispatch(recordSoloClip({ sessionId, clipNumber, stopRequest, sendEvent }));
    }

    function performEffects(previousState: SoloState): void {
      const { stage, cancelReason } = state;
      const hasNewCancelReason = cancelReason !== previousState.cancelReason;

      playSoloCue(services, previousState.stage, stage);
      if (isRecordingStep(stage, 'starting')) startClip();
      if (isRecordingStep(stage, 'saving')) requestClipStop?.();
      if (hasNewCancelReason && cancelReason === 'background') {
        notifications.showNotification(BACKGROUND_NOTIFICATION).catch(console.warn);
      }
      if (hasNewCancelReason || stage.phase !== previousState.stage.phase) {
        dispatch(enqueueSoloSessionUpdate(sessionId, { state: stage.phase, cancelReason }));
      }
      if (hasEnded(stage)) unsubscribe();
    }

    sound.loadBeeps();
    sendEvent({ type: 'start' });
    return { sendCommand: sendEvent };
  };
}

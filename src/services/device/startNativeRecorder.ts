import type { Recorder, RecordingFinishedReason } from 'react-native-vision-camera';

import type { RecordingEndReason } from '@/domain/recording/types';

import type { CameraRecording } from '../Camera';

/** CameraX keeps a start pending for as long as the camera delivers no frames. */
const START_TIMEOUT_SEC = 10;
const STOP_TIMEOUT_SEC = 20;

/**
 * Counts one-second intervals, so that time during which the system suspends the app does not
 * count. Returns a function that cancels the timeout.
 */
function startTimeout(durationSec: number, onTimeout: () => void): () => void {
  let remainingSec = durationSec;
  const timer = setInterval(() => {
    remainingSec -= 1;
    if (remainingSec > 0) return;
    clearInterval(timer);
    onTimeout();
  }, 1000);
  return () => clearInterval(timer);
}

/** Starts `recorder`, and reduces its callbacks to one start result and one end reason. */
export function startNativeRecorder(
  recorder: Pick<Recorder, 'startRecording' | 'stopRecording'>,
): Promise<CameraRecording> {
  return new Promise((resolveStart, rejectStart) => {
    let isStopRequested = false;
    let hasEnded = false;
    let resolveCompletion: (reason: RecordingEndReason) => void;
    const completion = new Promise<RecordingEndReason>((resolve) => {
      resolveCompletion = resolve;
    });

    let cancelStopTimeout: (() => void) | undefined;
    const cancelStartTimeout = startTimeout(START_TIMEOUT_SEC, () => {
      rejectStart(new Error(`the recording did not start within ${START_TIMEOUT_SEC} s`));
      stopRecording();
    });

    function stopRecording(): void {
      if (isStopRequested || hasEnded) return;
      isStopRequested = true;
      cancelStopTimeout = startTimeout(STOP_TIMEOUT_SEC, () => endRecording('interrupted'));
      // Android rejects the call if the recording has just ended; its callback still arrives.
      recorder.stopRecording().catch(() => undefined);
    }

    function endRecording(reason: RecordingEndReason, cause?: unknown): void {
      hasEnded = true;
      cancelStartTimeout();
      cancelStopTimeout?.();
      // Android can finalize a recording without settling the promise of startRecording.
      rejectStart(new Error(`the recording ended before its start: ${reason}`, { cause }));
      resolveCompletion(reason);
    }

    function handleFinish(_filePath: string, reason: RecordingFinishedReason): void {
      if (reason === 'max-file-size-reached') endRecording('storageFull');
      // Android also reports "stopped" when it loses the camera.
      else endRecording(isStopRequested ? 'stopped' : 'interrupted');
    }

    function handleError(error: unknown): void {
      endRecording('interrupted', error);
    }

    recorder.startRecording(handleFinish, handleError).then(() => {
      cancelStartTimeout();
      resolveStart({ stopRecording, completion });
    }, handleError);
  });
}

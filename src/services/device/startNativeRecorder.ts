import type { Recorder, RecordingFinishedReason } from 'react-native-vision-camera';

import type { RecordingEndReason } from '@/domain/recording/types';

import type { CameraRecording } from '../Camera';

/** CameraX keeps a start pending for as long as the camera delivers no frames. */
const START_TIMEOUT_MS = 10_000;
const STOP_TIMEOUT_MS = 20_000;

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

    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    const startTimer = setTimeout(() => {
      rejectStart(new Error(`the recording did not start within ${START_TIMEOUT_MS} ms`));
      stopRecording();
    }, START_TIMEOUT_MS);

    function stopRecording(): void {
      if (isStopRequested || hasEnded) return;
      isStopRequested = true;
      stopTimer = setTimeout(() => endRecording('interrupted'), STOP_TIMEOUT_MS);
      // Android rejects the call if the recording has just ended; its callback still arrives.
      recorder.stopRecording().catch(() => undefined);
    }

    function endRecording(reason: RecordingEndReason, cause?: unknown): void {
      hasEnded = true;
      clearTimeout(startTimer);
      clearTimeout(stopTimer);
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
      clearTimeout(startTimer);
      resolveStart({ stopRecording, completion });
    }, handleError);
  });
}

import { useState } from 'react';

import type { RecordingEndReason } from '@/domain/recording/types';
import { InvalidClipError } from '@/domain/video/InvalidClipError';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { saveRecordedClip } from '@/store/recording/saveRecordedClip';
import { type RecordedClip, startClipRecording } from '@/store/recording/startClipRecording';
import { showErrorToast } from '@/store/toastSlice';

export type RecorderState =
  | { status: 'idle' | 'starting' | 'saving' }
  | { status: 'recording'; startMs: number; stopRecording(): void }
  | { status: 'saved'; videoId: string; endReason: RecordingEndReason };

type Recorder = { state: RecorderState; startRecording(): Promise<void>; stopRecording(): void };

/** Records one clip and adds it to the library. The save continues if the caller unmounts. */
export function useRecorder(): Recorder {
  const { clock, crypto, haptics } = useServices();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const [state, setState] = useState<RecorderState>({ status: 'idle' });

  async function captureClip(): Promise<RecordedClip | null> {
    try {
      const { stopRecording, completion } = await dispatch(startClipRecording(crypto.createUuid()));
      haptics.playFeedback('tick');
      setState({ status: 'recording', startMs: clock.getMonotonicTimeMs(), stopRecording });
      return await completion;
    } catch (error) {
      dispatch(showErrorToast(error, 'The camera could not start recording. Try again.'));
      return null;
    }
  }

  /** Resolves to false if the clip is not in the library. */
  async function saveWithRetry(clip: RecordedClip): Promise<boolean> {
    setState({ status: 'saving' });
    try {
      await dispatch(saveRecordedClip(clip));
      return true;
    } catch (error) {
      if (error instanceof InvalidClipError) {
        void dialogs.showAlert({ title: 'Recording cannot be timed', message: error.userMessage });
        return false;
      }
      const shouldRetry = await dialogs.showConfirmation({
        title: 'Not added to Videos yet',
        message:
          'Your recording is safe on this phone. Try again now, or it will be added the next time Splitframe starts.',
        confirmLabel: 'Try again',
        cancelLabel: 'Later',
      });
      return shouldRetry && saveWithRetry(clip);
    }
  }

  const [startRecording] = useExclusiveAction(async () => {
    setState({ status: 'starting' });
    const clip = await captureClip();
    if (clip && (await saveWithRetry(clip))) {
      setState({ status: 'saved', videoId: clip.videoId, endReason: clip.endReason });
    } else {
      setState({ status: 'idle' });
    }
  });

  function stopRecording(): void {
    if (state.status !== 'recording') return;
    state.stopRecording();
    setState({ status: 'saving' });
  }

  return { state, startRecording, stopRecording };
}

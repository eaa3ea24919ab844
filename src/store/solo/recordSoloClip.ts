import { addSoloClip } from '@/database/soloSessionRepository';
import { StorageFullError } from '@/domain/recording/storage';
import type { SoloEvent } from '@/domain/solo/reduceSoloState';
import { InvalidClipError } from '@/domain/video/InvalidClipError';

import { saveRecordedClip } from '../recording/saveRecordedClip';
import { type ClipRecording, startClipRecording } from '../recording/startClipRecording';
import type { AppThunk } from '../types';
import { enqueueSoloSessionUpdate } from './soloApi';

type SoloClipOptions = {
  sessionId: string;
  clipNumber: number;
  /** Resolves when the clip is to stop, which can be before the camera has started. */
  stopRequest: Promise<void>;
  sendEvent(event: SoloEvent): void;
};

/** Records and saves one clip. Its last event is always `clipSaved` or `clipFailed`. */
export function recordSoloClip({
  sessionId,
  clipNumber,
  stopRequest,
  sendEvent,
}: SoloClipOptions): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const videoId = services.crypto.createUuid();
    dispatch(enqueueSoloSessionUpdate(sessionId, { pendingVideoId: videoId }));

    let recording: ClipRecording;
    try {
      recording = await dispatch(startClipRecording(videoId));
    } catch (error) {
      const reason = error instanceof StorageFullError ? 'storageFull' : 'interrupted';
      sendEvent({ type: 'clipFailed', reason });
      return;
    }
    sendEvent({ type: 'recordingStarted' });
    void stopRequest.then(recording.stopRecording);

    const clip = await recording.completion;
    if (clip.endReason !== 'stopped') sendEvent({ type: 'cancel', reason: clip.endReason });

    try {
      await dispatch(
        saveRecordedClip(clip, {
          title: `Solo clip ${clipNumber}`,
          writeRelatedRows: (session) => addSoloClip(session, sessionId, videoId),
        }),
      );
    } catch (error) {
      const reason = error instanceof InvalidClipError ? 'interrupted' : 'saveFailed';
      sendEvent({ type: 'clipFailed', reason });
      return;
    }
    sendEvent({ type: 'clipSaved' });
  };
}

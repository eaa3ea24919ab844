import {
  calculateRecordableBytes,
  getStorageLevel,
  StorageFullError,
} from '@/domain/recording/storage';
import type { RecordingEndReason } from '@/domain/recording/types';
import { getClipFilePath } from '@/domain/video/clipPaths';

import type { AppThunk } from '../types';

/** A closed file that has no database row yet. */
export type RecordedClip = {
  videoId: string;
  path: string;
  createdAt: number;
  endReason: RecordingEndReason;
};

export type ClipRecording = {
  stopRecording(): void;
  /** Resolves when the file is closed, for any reason. Never rejects. */
  completion: Promise<RecordedClip>;
};

/**
 * Records into the clip directory, where the next launch adopts the file after a crash. The
 * recording ends by itself in the background and before the disk is full. Rejects with a
 * StorageFullError if there is no space to start.
 */
export function startClipRecording(videoId: string): AppThunk<Promise<ClipRecording>> {
  return async (_dispatch, _getState, { services: { appLifecycle, camera, clock, files } }) => {
    const freeBytes = await files.getFreeBytes();
    if (getStorageLevel(freeBytes) === 'full') throw new StorageFullError(freeBytes);

    const path = getClipFilePath(videoId, camera.fileExtension);
    const maxSizeBytes = calculateRecordableBytes(freeBytes);
    const recording = await camera.startRecording({ path, maxSizeBytes });
    const createdAt = clock.getWallTimeMs();

    let wasInBackground = false;
    function stopInBackground(isInForeground: boolean): void {
      if (isInForeground) return;
      wasInBackground = true;
      recording.stopRecording();
    }
    const unsubscribe = appLifecycle.subscribe(stopInBackground);
    stopInBackground(appLifecycle.isInForeground());

    async function waitForEndReason(): Promise<RecordingEndReason> {
      const cameraReason = await recording.completion;
      unsubscribe();
      if (wasInBackground) return 'interrupted';
      if (cameraReason !== 'interrupted') return cameraReason;
      // If another app fills the disk, the camera reports an error without a code.
      const remainingBytes = await files.getFreeBytes().catch(() => freeBytes);
      return getStorageLevel(remainingBytes) === 'full' ? 'storageFull' : 'interrupted';
    }

    return {
      stopRecording: recording.stopRecording,
      completion: waitForEndReason().then((endReason) => ({ videoId, path, createdAt, endReason })),
    };
  };
}

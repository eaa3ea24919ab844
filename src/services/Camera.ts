import type { ComponentType } from 'react';

import type { FrameRate } from '@/domain/recording/frameRates';
import type { CameraPosition, RecordingEndReason } from '@/domain/recording/types';
import type { ClipExtension } from '@/domain/video/clipPaths';

export type CameraPermission = 'granted' | 'cameraDenied' | 'microphoneDenied';

export type CameraDevice = {
  position: CameraPosition;
  /** Ascending. */
  frameRates: FrameRate[];
  maxZoom: number;
};

/** `interrupted` ends by itself, as after a call. After `failed`, mount the preview again. */
export type CameraStatus = 'running' | 'interrupted' | 'failed';

export type CameraPreviewProps = {
  position: CameraPosition;
  frameRate: FrameRate;
  zoom: number;
  isActive: boolean;
  resizeMode: 'cover' | 'contain';
  /** Reports `running` again after each change of `position` or `frameRate`. */
  onStatusChange(status: CameraStatus): void;
  /** Receives the rate that the camera negotiated, which can differ from `frameRate`. */
  onFpsSelected(fps: number): void;
};

export type RecordingOptions = {
  /** A FileStorage path that ends in `fileExtension`. */
  path: string;
  maxSizeBytes: number;
};

export type CameraRecording = {
  /** Does nothing after the first call, or after the recording has ended. */
  stopRecording(): void;
  /** Resolves when the file is closed, for any reason. Never rejects. */
  completion: Promise<RecordingEndReason>;
};

export type Camera = {
  fileExtension: ClipExtension;
  /** Fills its parent and holds the camera while mounted. Mount at most one. */
  Preview: ComponentType<CameraPreviewProps>;
  getPermission(): CameraPermission;
  /** Prompts for the camera and the microphone, where the system still allows a prompt. */
  requestPermission(): Promise<CameraPermission>;
  /** Lists the default camera of each position that the phone has. */
  listDevices(): Promise<CameraDevice[]>;
  /** Records the mounted Preview. Resolves once the camera confirms that it is recording. */
  startRecording(options: RecordingOptions): Promise<CameraRecording>;
};

import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';

import type { RecordingEndReason } from '@/domain/recording/types';
import type {
  Camera,
  CameraDevice,
  CameraPermission,
  CameraPreviewProps,
  CameraRecording,
  RecordingOptions,
} from '@/services/Camera';
import type { FileStorage } from '@/services/FileStorage';

import type { Faults } from '../Faults';

const DISK_FULL_DELAY_MS = 2000;

export type SampleClipCameraDependencies = {
  faults: Faults;
  files: FileStorage;
  /** Returns the clip that a recording yields. `previewProps` is null if no Preview is mounted. */
  getSampleUri(previewProps: CameraPreviewProps | null): string;
  Picture?: ComponentType<CameraPreviewProps>;
};

/** Uses no timer for 0, so that a test with fake timers does not have to advance them. */
async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A camera that copies a sample clip for each recording, and honors the camera faults. */
export class SampleClipCamera implements Camera {
  readonly fileExtension = 'mp4';
  devices: CameraDevice[] = [
    { position: 'back', frameRates: [30, 60, 120, 240], maxZoom: 16 },
    { position: 'front', frameRates: [30, 60], maxZoom: 2 },
  ];
  /** The highest rate that format negotiation yields. */
  maxSelectedFps = Infinity;
  startDelayMs = 0;
  finalizeDelayMs = 0;
  previewProps: CameraPreviewProps | null = null;
  /** The options of the recording whose file is open. */
  recordingOptions: RecordingOptions | null = null;
  private resolveEndReason?: (reason: RecordingEndReason) => void;

  constructor(readonly dependencies: SampleClipCameraDependencies) {}

  readonly Preview = (props: CameraPreviewProps): ReactNode => (
    <SamplePreview camera={this} previewProps={props} />
  );

  setPreviewProps(previewProps: CameraPreviewProps | null): void {
    this.previewProps = previewProps;
  }

  getPermission(): CameraPermission {
    const { faults } = this.dependencies;
    if (faults.isActive('cameraDenied')) return 'cameraDenied';
    return faults.isActive('microphoneDenied') ? 'microphoneDenied' : 'granted';
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.getPermission();
  }

  async listDevices(): Promise<CameraDevice[]> {
    return this.devices;
  }

  async startRecording(options: RecordingOptions): Promise<CameraRecording> {
    if (this.dependencies.faults.isActive('cameraFailure')) {
      throw new Error('startRecording failed: injected by the cameraFailure fault');
    }
    if (this.recordingOptions) throw new Error(`${this.recordingOptions.path} is still open`);
    const sampleUri = this.dependencies.getSampleUri(this.previewProps);
    this.recordingOptions = options;
    await waitForDelay(this.startDelayMs);
    return {
      stopRecording: () => this.endRecording('stopped'),
      completion: this.recordSample(sampleUri, options.path),
    };
  }

  /** Ends the current recording, as the system does on a call or a full disk. */
  endRecording(reason: RecordingEndReason): void {
    this.resolveEndReason?.(reason);
  }

  private async recordSample(sampleUri: string, path: string): Promise<RecordingEndReason> {
    const { faults, files } = this.dependencies;
    const endReason = await new Promise<RecordingEndReason>((resolve) => {
      this.resolveEndReason = resolve;
      if (faults.isActive('diskFull')) setTimeout(() => resolve('storageFull'), DISK_FULL_DELAY_MS);
    });
    await waitForDelay(this.finalizeDelayMs);
    await files.copyFromUri(sampleUri, path);
    this.recordingOptions = null;
    return endReason;
  }
}

type SamplePreviewProps = { camera: SampleClipCamera; previewProps: CameraPreviewProps };

function SamplePreview({ camera, previewProps }: SamplePreviewProps): ReactNode {
  const { faults, Picture } = camera.dependencies;
  const { position, frameRate } = previewProps;
  const hasFailed = useSyncExternalStore(faults.subscribe, () => faults.isActive('cameraFailure'));

  useEffect(() => {
    camera.setPreviewProps(previewProps);
    return () => camera.setPreviewProps(null);
  }, [camera, previewProps]);

  const reportConfiguration = useEffectEvent(() => {
    if (hasFailed) camera.endRecording('interrupted');
    previewProps.onFpsSelected(Math.min(frameRate, camera.maxSelectedFps));
    previewProps.onStatusChange(hasFailed ? 'failed' : 'running');
  });
  useEffect(() => reportConfiguration(), [position, frameRate, hasFailed]);

  return Picture ? <Picture {...previewProps} /> : null;
}

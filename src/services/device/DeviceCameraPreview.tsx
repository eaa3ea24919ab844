import { type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraVideoOutput,
  NativePreviewView,
  useCamera,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../Camera';

export function DeviceCameraPreview({
  position,
  frameRate,
  zoom,
  isActive,
  resizeMode,
  onStatusChange,
  onFpsSelected,
  videoOutputRef,
}: CameraPreviewProps & { videoOutputRef: Ref<CameraVideoOutput> }): ReactNode {
  const previewOutput = usePreviewOutput();
  const videoOutput = useVideoOutput({ enableAudio: true });
  useImperativeHandle(videoOutputRef, () => videoOutput, [videoOutput]);
  // The order is the priority in format negotiation: 1080p video before the screen's resolution.
  const outputs = useMemo(() => [videoOutput, previewOutput], [videoOutput, previewOutput]);
  const [startCount, setStartCount] = useState(0);

  const controller = useCamera({
    device: position,
    isActive,
    outputs,
    constraints: [{ fps: frameRate }],
    // By default, iOS mutes haptics and stops other apps' music while the microphone is in use.
    allowHapticsAndSystemSoundsPlayback: true,
    allowBackgroundAudioPlayback: true,
    onSessionConfigSelected: ({ selectedFPS }) => onFpsSelected(selectedFPS ?? frameRate),
    onConfigured() {
      // iOS reconfigures a running session without another start event.
      if (startCount > 0) onStatusChange('running');
    },
    onStarted() {
      setStartCount((count) => count + 1);
      onStatusChange('running');
    },
    onInterruptionStarted: () => onStatusChange('interrupted'),
    onInterruptionEnded: () => onStatusChange('running'),
    onError(error) {
      console.warn(error);
      onStatusChange('failed');
    },
  });

  // CameraX resets the zoom when the camera closes, and rejects a request that is superseded or
  // precedes the start. The `zoom` option would report those rejections as session errors.
  useEffect(() => {
    if (!controller || startCount === 0) return;
    controller.setZoom(Math.min(zoom, controller.maxZoom)).catch(() => undefined);
  }, [controller, startCount, zoom]);

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      resizeMode={resizeMode}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

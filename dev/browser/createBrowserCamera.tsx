import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';

import type { Camera, CameraPreviewProps } from '@/services/Camera';

import { SampleClipCamera, type SampleClipCameraDependencies } from '../fakes/SampleClipCamera';

function selectSampleModule({ position, frameRate }: CameraPreviewProps): number {
  if (frameRate >= 120) return require('../clips/race/solo-30m-120fps.mp4');
  if (position === 'front') return require('../clips/race/solo-30m-60fps.mp4');
  return require('../clips/race/sprint-100m-50fps.mp4');
}

function getSampleUri(previewProps: CameraPreviewProps | null): string {
  if (!previewProps) throw new Error('a recording requires a mounted Preview');
  return Asset.fromModule(selectSampleModule(previewProps)).uri;
}

function SamplePicture(props: CameraPreviewProps): ReactNode {
  return (
    <video
      src={getSampleUri(props)}
      data-testid="camera-sample"
      autoPlay
      loop
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: props.resizeMode,
        transform: `scale(${props.zoom})`,
      }}
    />
  );
}

/** Previews a sample race on a loop. A recording of any length yields that whole clip. */
export function createBrowserCamera(
  dependencies: Pick<SampleClipCameraDependencies, 'faults' | 'files'>,
): Camera {
  return new SampleClipCamera({ ...dependencies, getSampleUri, Picture: SamplePicture });
}

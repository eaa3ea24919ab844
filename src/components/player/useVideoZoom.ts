import { useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import {
  clampZoom,
  createVideoLayout,
  INITIAL_ZOOM,
  type Size,
  type VideoLayout,
  type Zoom,
} from './zoomGeometry';

/** Shared by a ZoomableVideo, its ZoomButton and anything that is drawn over the frame. */
export type VideoZoom = {
  zoom: SharedValue<Zoom>;
  layout: VideoLayout;
  setViewSize(viewSize: Size): void;
};

export function useVideoZoom(aspectRatio: number): VideoZoom {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  return useMemo(
    () => ({
      zoom,
      layout: createVideoLayout(viewSize, aspectRatio),
      setViewSize(nextViewSize) {
        setViewSize(nextViewSize);
        zoom.set(clampZoom(zoom.get(), createVideoLayout(nextViewSize, aspectRatio)));
      },
    }),
    [aspectRatio, viewSize, zoom],
  );
}

import { memo, type ReactNode, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { VideoZoom } from './useVideoZoom';
import { VideoToolButton } from './VideoToolButton';
import { clampZoom } from './zoomGeometry';

const SCALE_STEPS = [2, 4];

/** Shows the scale, and cycles it through 1×, 2× and 4×. */
export const ZoomButton = memo(function ZoomButton({
  videoZoom,
}: {
  videoZoom: VideoZoom;
}): ReactNode {
  const { zoom, layout } = videoZoom;
  const [scale, setScale] = useState(1);
  useAnimatedReaction(
    () => Math.round(zoom.get().scale * 10) / 10,
    (roundedScale, previousScale) => {
      if (roundedScale !== (previousScale ?? 1)) scheduleOnRN(setScale, roundedScale);
    },
  );
  const nextScale = SCALE_STEPS.find((step) => step > scale) ?? 1;

  return (
    <VideoToolButton
      icon="search"
      label={nextScale === 1 ? 'Reset zoom' : 'Zoom in'}
      text={scale > 1 ? `${scale}×` : undefined}
      testID="zoom"
      onPress={() => zoom.set(clampZoom({ ...zoom.get(), scale: nextScale }, layout))}
    />
  );
});

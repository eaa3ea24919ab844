import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { stepFrames, type Transport } from './Transport';
import { useTransportState } from './useTransportState';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ADJUSTMENT_COUNT = 20;

/** Presents its content to a screen reader as a slider over the transport's frames. */
export function FrameSlider({
  transport,
  ...viewProps
}: ViewProps & { transport: Transport }): ReactNode {
  const frameIndex = useTransportState(transport, (state) => state.frameIndex);
  const frameCount = transport.frameTable.length;
  return (
    <View
      accessible
      role="slider"
      aria-label="Position in video"
      aria-valuemin={0}
      aria-valuemax={frameCount - 1}
      aria-valuenow={frameIndex}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
        stepFrames(transport, sign * Math.ceil(frameCount / ADJUSTMENT_COUNT));
      }}
      {...viewProps}
    />
  );
}

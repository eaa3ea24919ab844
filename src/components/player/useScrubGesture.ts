import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

import type { Transport } from './Transport';

type ScrubGestureOptions = {
  testID: string;
  onBegin(pointer: { x: number }): void;
  onUpdate(pointer: { x: number }): void;
};

/** A drag during which `transport` is scrubbing. The callbacks run on the JS thread. */
export function useScrubGesture(
  transport: Transport,
  { testID, onBegin, onUpdate }: ScrubGestureOptions,
): ReturnType<typeof usePanGesture> {
  // A rotation can unmount the control in the middle of a drag.
  useEffect(() => () => transport.setScrubbing(false), [transport]);

  return usePanGesture({
    testID,
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: (event) => {
      transport.setScrubbing(true);
      onBegin(event);
    },
    onActivate: onUpdate,
    onUpdate,
    onFinalize: () => transport.setScrubbing(false),
  });
}

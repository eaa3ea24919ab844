import type { GestureResponderEvent, HostInstance, PressableProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useDoubleTapGuard';

type PressHandlers = Pick<PressableProps, 'onTouchStart' | 'onPressIn' | 'onPress'>;

type Tap = {
  control: HostInstance;
  bounds: Record<'left' | 'right' | 'top' | 'bottom', number>;
  timestampMs: number;
  isRetargeted: boolean;
};

// This state is shared by all controls, because the two taps of a double tap can reach any two.
let currentTap: Tap | null = null;
let previousTap: Tap | null = null;

/**
 * Returns true for the second tap of a double tap if it reaches another control than the first,
 * which happens when the first tap closes, covers or replaces its own control.
 */
export function isRetargetedTap(event: GestureResponderEvent | undefined): boolean {
  // A press by a screen reader or a keyboard has no touch.
  const touch = event?.nativeEvent?.changedTouches?.[0];
  if (!previousTap || !touch) return false;
  const { control, bounds, timestampMs } = previousTap;
  return (
    event.currentTarget !== control &&
    event.timeStamp - timestampMs < DOUBLE_TAP_INTERVAL_MS &&
    touch.pageX > bounds.left &&
    touch.pageX < bounds.right &&
    touch.pageY > bounds.top &&
    touch.pageY < bounds.bottom
  );
}

function recordTouchStart(event: GestureResponderEvent): void {
  const control = event.currentTarget as HostInstance;
  currentTap = {
    control,
    bounds: control.getBoundingClientRect(),
    timestampMs: event.timeStamp,
    isRetargeted: isRetargetedTap(event),
  };
}

/** Returns the handlers of a Pressable that does nothing on a retargeted tap. */
export function ignoreRetargetedTaps({ onPressIn, onPress }: PressHandlers): PressHandlers {
  return {
    onTouchStart: recordTouchStart,
    onPressIn(event) {
      // React Native calls onPressIn before onTouchStart, so currentTap is not set yet.
      if (!isRetargetedTap(event)) onPressIn?.(event);
    },
    onPress(event) {
      const tap = currentTap;
      currentTap = null;
      if (tap?.isRetargeted) return;
      previousTap = tap;
      onPress?.(event);
    },
  };
}

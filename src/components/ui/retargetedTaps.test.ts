import type { GestureResponderEvent } from 'react-native';

import { ignoreRetargetedTaps } from './retargetedTaps';

let nowMs = 0;

/** Creates a control that covers [left, left + 44] by [0, 44]. */
function createControl(left = 0) {
  const callbacks = { onPressIn: jest.fn(), onPress: jest.fn() };
  const handlers = ignoreRetargetedTaps(callbacks);
  const currentTarget = {
    getBoundingClientRect: () => ({ left, right: left + 44, top: 0, bottom: 44 }),
  };

  function tapAfter(delayMs: number, pageX = left + 22) {
    nowMs += delayMs;
    const nativeEvent = { changedTouches: [{ pageX, pageY: 22 }] };
    const event = {
      currentTarget,
      nativeEvent,
      timeStamp: nowMs,
    } as unknown as GestureResponderEvent;
    handlers.onPressIn?.(event);
    handlers.onTouchStart?.(event);
    handlers.onPress?.(event);
  }

  return { ...callbacks, handlers, tapAfter };
}

it.each(['onPressIn', 'onPress'] as const)(
  'does not call %s of a control that replaces another during a double tap',
  (callbackName) => {
    const replacement = createControl();

    createControl().tapAfter(1000);
    replacement.tapAfter(399);

    expect(replacement[callbackName]).not.toHaveBeenCalled();
  },
);

it('presses the replacing control after 400 ms', () => {
  const replacement = createControl();

  createControl().tapAfter(1000);
  replacement.tapAfter(400);

  expect(replacement.onPress).toHaveBeenCalledTimes(1);
});

it('presses one control twice for two quick taps', () => {
  const control = createControl();

  control.tapAfter(1000);
  control.tapAfter(80);

  expect(control.onPress).toHaveBeenCalledTimes(2);
});

it('presses an adjacent control 2 points from the previous tap', () => {
  const adjacent = createControl(44);

  createControl().tapAfter(1000, 43);
  adjacent.tapAfter(80, 45);

  expect(adjacent.onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press without a touch after an ignored tap', () => {
  const replacement = createControl();
  createControl().tapAfter(1000);
  replacement.tapAfter(80);

  replacement.handlers.onPress?.({ nativeEvent: {} } as GestureResponderEvent);

  expect(replacement.onPress).toHaveBeenCalledTimes(1);
});

import { type ReactNode, useRef } from 'react';

import { Button, type ButtonProps } from '../ui/Button';

/** Larger than any screen: a finger that left and re-entered would repeat `onPressIn`. */
const PRESS_RETENTION_OFFSET = 10_000;

type TouchDownButtonProps = Omit<ButtonProps, 'onPress' | 'onPressIn'> & {
  /** `touchTimestampMs` is absent when a screen reader or a keyboard presses the button. */
  onTouchDown(touchTimestampMs?: number): void;
};

/** A button that acts at touch-down, not on release. */
export function TouchDownButton({ onTouchDown, ...buttonProps }: TouchDownButtonProps): ReactNode {
  const isPressHandledRef = useRef(false);
  return (
    <Button
      {...buttonProps}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={(event) => {
        isPressHandledRef.current = true;
        onTouchDown(event.nativeEvent?.timestamp);
      }}
      onPress={() => {
        if (!isPressHandledRef.current) onTouchDown();
        isPressHandledRef.current = false;
      }}
    />
  );
}

import { memo, type ReactNode, useEffect, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getLocalFrameIntervalMs } from '@/domain/timing/frameTable';
import { calculateHoldRate } from '@/domain/timing/holdRate';
import { colors, radii, sizes } from '@/theme';

import { stepFrames, type Transport } from './Transport';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const HOLD_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 16;

const DIRECTIONS = {
  back: { sign: -1, icon: 'chevron-back', label: 'Previous frame' },
  forward: { sign: 1, icon: 'chevron-forward', label: 'Next frame' },
} as const;

/** Steps once and then repeatedly, until the returned function is called. */
function startRepeating(transport: Transport, sign: 1 | -1): () => void {
  transport.setScrubbing(true);
  stepFrames(transport, sign);

  let holdDurationMs = 0;
  let dueFrameCount = 0;
  const timer = setInterval(() => {
    const { frameIndex } = transport.getState();
    const frameIntervalMs = getLocalFrameIntervalMs(transport.frameTable, frameIndex);
    holdDurationMs += REPEAT_INTERVAL_MS;
    dueFrameCount +=
      (calculateHoldRate(holdDurationMs, frameIntervalMs) * REPEAT_INTERVAL_MS) / 1000;
    if (dueFrameCount >= 1) stepFrames(transport, sign * Math.floor(dueFrameCount));
    dueFrameCount %= 1;
  }, REPEAT_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    transport.setScrubbing(false);
  };
}

type FrameButtonProps = {
  transport: Transport;
  direction: keyof typeof DIRECTIONS;
  style?: StyleProp<ViewStyle>;
};

/** A tap steps one frame, and holding repeats. */
export const FrameButton = memo(function FrameButton({
  transport,
  direction,
  style,
}: FrameButtonProps): ReactNode {
  const { sign, icon, label } = DIRECTIONS[direction];
  const stopRepeatingRef = useRef<(() => void) | null>(null);

  function stopRepeating(): void {
    stopRepeatingRef.current?.();
    stopRepeatingRef.current = null;
  }
  useEffect(() => stopRepeating, [transport]);

  return (
    <Touchable
      aria-label={label}
      testID={`frame-${direction}`}
      delayLongPress={HOLD_DELAY_MS}
      style={[styles.button, style]}
      onPress={() => stepFrames(transport, sign)}
      onLongPress={() => {
        stopRepeating();
        stopRepeatingRef.current = startRepeating(transport, sign);
      }}
      onPressOut={stopRepeating}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceControl,
  },
});

import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import { colors, radii, sizes } from '@/theme';

import { stepFrames, type Transport } from './Transport';
import { useScrubGesture } from './useScrubGesture';
import { useTransportSharedValue } from './useTransportState';

/** The drag distance of one frame. */
const TICK_SPACING = 11;
const TICKS_PER_PERIOD = 4;
const PERIOD_WIDTH = TICK_SPACING * TICKS_PER_PERIOD;
const TICK_TIMING = { duration: 70, easing: Easing.linear };

const CLEAR_FILL = `${colors.surfaceRaised}00`;
const FADE_COLORS = [colors.surfaceRaised, CLEAR_FILL, colors.surfaceRaised] as const;

function getFrameIndex(transport: Transport): number {
  return transport.getState().frameIndex;
}

type JogWheelProps = { transport: Transport; style?: StyleProp<ViewStyle> };

/** Dragging right advances one frame per tick. Screen readers use the frame buttons instead. */
export const JogWheel = memo(function JogWheel({ transport, style }: JogWheelProps): ReactNode {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const lastStepXRef = useRef(0);

  const gesture = useScrubGesture(transport, {
    testID: 'jog-wheel-pan',
    onBegin({ x }) {
      lastStepXRef.current = x;
    },
    onUpdate({ x }) {
      const frameCount = Math.trunc((x - lastStepXRef.current) / TICK_SPACING);
      if (frameCount === 0) return;
      lastStepXRef.current += frameCount * TICK_SPACING;
      if (stepFrames(transport, frameCount)) haptics.playFeedback('tick');
    },
  });

  const frameIndex = useTransportSharedValue(transport, getFrameIndex);
  const offset = useDerivedValue(() => withTiming(frameIndex.get() * TICK_SPACING, TICK_TIMING));
  const ticksStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() % PERIOD_WIDTH }],
  }));
  // The pattern repeats, so one extra period on each side covers every offset.
  const tickCount = 2 * (Math.ceil(width / 2 / PERIOD_WIDTH) + 1) * TICKS_PER_PERIOD + 1;

  return (
    <View
      aria-hidden
      testID="jog-wheel"
      style={[styles.wheel, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.content}>
          <Animated.View style={[styles.ticks, { width: tickCount * TICK_SPACING }, ticksStyle]}>
            {Array.from({ length: tickCount }, (_, index) => (
              <View
                key={index}
                style={[styles.tick, index % TICKS_PER_PERIOD === 0 && styles.majorTick]}
              />
            ))}
          </Animated.View>
          <LinearGradient
            colors={FADE_COLORS}
            start={[0, 0]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.indicator} />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  wheel: {
    height: sizes.button,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ticks: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  tick: {
    width: 2,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurfaceMuted,
  },
  majorTick: { height: 20, backgroundColor: colors.onSurfaceSecondary },
  indicator: { width: 3, height: 32, borderRadius: radii.pill, backgroundColor: colors.accent },
});

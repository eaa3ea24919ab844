import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/theme';

import { ignoreRetargetedTaps } from './retargetedTaps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control. With Reduce Motion on, Reanimated skips the transition. */
export function Touchable({ style, onPressOut, ...pressableProps }: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { onPressIn, ...pressHandlers } = ignoreRetargetedTaps(pressableProps);

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      {...pressHandlers}
      style={[style, pressableProps.disabled && styles.disabled, scaleStyle]}
      onPressIn={(event) => {
        onPressIn?.(event);
        scale.set(withTiming(PRESSED_SCALE, { duration: durationsMs.fast / 2 }));
      }}
      onPressOut={(event) => {
        onPressOut?.(event);
        scale.set(withTiming(1, { duration: durationsMs.fast }));
      }}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });

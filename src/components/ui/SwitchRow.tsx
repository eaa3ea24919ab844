import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 19;

type SwitchRowProps = Omit<ListRowProps, 'trailing' | 'value' | 'onPress'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** A ListRow that is one switch, so the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 25, height: 25, borderRadius: radii.pill, backgroundColor: colors.onSurface },
});

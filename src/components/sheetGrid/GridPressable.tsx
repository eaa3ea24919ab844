import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import { colors } from '@/theme';

import { ignoreRetargetedTaps } from '../ui/retargetedTaps';
import type { TouchableProps } from '../ui/Touchable';

/** A cell or a header. Hundreds are mounted at once, so it has none of Touchable's animation. */
export function GridPressable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.box, style, pressed && styles.pressed]}
      {...pressableProps}
      {...ignoreRetargetedTaps(pressableProps)}
    />
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.card },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { Glow } from './Glow';

type ScreenProps = ViewProps & {
  hasGlow?: boolean;
  /** The edges padded by the safe area. A tab omits `bottom` and uses useTabBarLayout. */
  edges?: readonly Edge[];
};

export function Screen({
  hasGlow = false,
  edges = ['top', 'right', 'bottom', 'left'],
  style,
  ...viewProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  const margins = {
    marginTop: getInset('top'),
    marginRight: getInset('right'),
    marginBottom: getInset('bottom'),
    marginLeft: getInset('left'),
  };
  return (
    <View style={styles.background}>
      {hasGlow && <Glow />}
      <View style={[styles.content, margins, style]} {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1 },
});

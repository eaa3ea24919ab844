import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const GRADIENTS = [
  { color: colors.accent, opacity: 0.22, cx: '0%', radius: '95%' },
  { color: colors.glowSecondary, opacity: 0.15, cx: '100%', radius: '80%' },
];

/** The two radial gradients at the top of tab and form screens. */
export function Glow(): ReactNode {
  const id = useId();
  return (
    <View style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          {GRADIENTS.map(({ color, opacity, cx, radius }, index) => (
            <RadialGradient
              key={cx}
              id={`${id}${index}`}
              cx={cx}
              cy="0%"
              fx={cx}
              fy="0%"
              r={radius}
            >
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map(({ cx }, index) => (
          <Rect key={cx} width="100%" height="100%" fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 400,
    pointerEvents: 'none',
  },
});

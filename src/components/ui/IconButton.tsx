import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorToken, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  /** `overlay` is for buttons drawn over video. */
  variant?: 'plain' | 'filled' | 'accent' | 'overlay';
  color?: ColorToken;
  size?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'onSurface',
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: {},
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.overlay },
});

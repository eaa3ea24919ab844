import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, type ColorToken, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceControl', border: 'border', text: 'onSurface' },
  destructive: { fill: 'errorTint', border: 'errorTint', text: 'error' },
  text: { fill: 'transparent', border: 'transparent', text: 'accentText' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorToken>>;

/** A dimmed accent fill would hide its dark label, so a disabled primary button is neutral. */
const DISABLED_PRIMARY = VARIANTS.secondary;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Overrides the variant's label and icon color. */
  color?: ColorToken;
  size?: 'regular' | 'large';
  isLoading?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  color,
  size = 'regular',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { fill, border, text } =
    disabled && variant === 'primary' ? DISABLED_PRIMARY : VARIANTS[variant];
  const contentColor = color ?? text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={contentColor}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

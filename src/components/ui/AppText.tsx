import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorToken, MAX_FONT_SCALE, type TextVariant, textVariants } from '@/theme';

/** Text of this size is already larger than scaled body text, and sits in fixed layouts. */
const MIN_UNSCALED_FONT_SIZE = 28;

export type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorToken };

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= MIN_UNSCALED_FONT_SIZE ? 1 : MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors, type ColorToken } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'onSurface' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

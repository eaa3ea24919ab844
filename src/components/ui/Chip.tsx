import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ChipProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a menu. */
  hasMenu?: boolean;
  isSelected?: boolean;
  /** Both sizes have a full-height touch target. */
  size?: 'regular' | 'large';
};

export function Chip({
  label,
  icon,
  hasMenu = false,
  isSelected,
  size = 'regular',
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const color = isSelected ? 'accentText' : 'onSurfaceSecondary';
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isLarge && styles.large, isSelected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={isLarge ? 17 : 15} color={isLarge ? 'accentText' : color} />
        )}
        <AppText variant="labelStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
});

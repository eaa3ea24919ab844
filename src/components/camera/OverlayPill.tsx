import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

type OverlayPillProps = Omit<TouchableProps, 'children'> & {
  label: string;
  isSelected?: boolean;
  hasMenu?: boolean;
};

/** A text button that stays readable over any camera image. */
export function OverlayPill({
  label,
  isSelected = false,
  hasMenu = false,
  style,
  ...touchableProps
}: OverlayPillProps): ReactNode {
  return (
    <Touchable style={[styles.pill, isSelected && styles.selected, style]} {...touchableProps}>
      <AppText
        variant="labelStrong"
        color={isSelected ? 'surface' : 'onSurface'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  selected: { backgroundColor: colors.onSurface },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorToken, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  description?: string;
  icon?: IconName;
  /** Tints the title and the icon. */
  color?: ColorToken;
  value?: string;
  /** Replaces the chevron that a pressable row shows. Pass null for neither. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  description,
  icon,
  color,
  value,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isPressable = Boolean(touchableProps.onPress);
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'onSurfaceMuted'} />}
      <View style={styles.text}>
        <AppText color={color} numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="label" color="onSurfaceMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="label" color="onSurfaceMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-forward" size={16} color="onSurfaceMuted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!isPressable) {
    return (
      <View style={[styles.row, style]} testID={touchableProps.testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '45%' },
});

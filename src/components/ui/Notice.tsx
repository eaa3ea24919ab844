import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, type ColorToken, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  info: { icon: 'information-circle', color: 'onSurfaceSecondary' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'alert-circle', color: 'error' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

export type NoticeProps = {
  message: string;
  kind?: keyof typeof KINDS;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** An inline status message with an optional action. */
export function Notice({ message, kind = 'info', action, style, testID }: NoticeProps): ReactNode {
  return (
    <View style={[styles.notice, style]} testID={testID}>
      <Icon name={KINDS[kind].icon} color={KINDS[kind].color} />
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} style={styles.action} onPress={() => action.onPress()}>
          <AppText variant="labelStrong" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceControl,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});

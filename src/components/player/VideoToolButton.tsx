import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, type ColorToken, radii, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import type { TouchableProps } from '../ui/Touchable';

type VideoToolButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  iconColor?: ColorToken;
  /** The accessibility label. */
  label: string;
  text?: string;
};

/** A button over video. It is drawn smaller than its touch target, to hide less of the frame. */
export function VideoToolButton({
  icon,
  iconColor,
  label,
  text,
  style,
  ...pressableProps
}: VideoToolButtonProps): ReactNode {
  return (
    // Not a Touchable, whose animation is too costly for a button that a frame step can mount.
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={styles.content}>
        <Icon name={icon} size={18} color={pressableProps.disabled ? 'track' : iconColor} />
        {text ? (
          <AppText variant="captionStrong" numberOfLines={1} style={styles.text}>
            {text}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  content: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  text: { flexShrink: 1 },
});

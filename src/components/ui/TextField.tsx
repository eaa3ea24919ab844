import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, where the icon and placeholder name the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  errorMessage?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  errorMessage,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} size={17} color="onSurfaceMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.accent}
          selectionColor={colors.accentText}
          keyboardAppearance="dark"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <AppText role="alert" aria-live="polite" variant="label" color="error">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.onSurface,
    fontFamily: fontFamilies.text,
    fontSize: 15,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { colors, durationsMs, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ignoreRetargetedTaps } from './retargetedTaps';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** The height of the header, one text field and the footer. */
const MIN_FULL_PANEL_HEIGHT = 260;

/** Returns true while a landscape keyboard leaves less than MIN_FULL_PANEL_HEIGHT. */
function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return width > height && keyboardHeight > 0 && height - keyboardHeight < MIN_FULL_PANEL_HEIGHT;
}

type BottomSheetProps = {
  title: string;
  onClose(): void;
  /** Scrollable content. */
  children?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  testID?: string;
};

/**
 * A modal panel. Render the component that contains it inside an Overlay. Above a phone's landscape
 * keyboard it shows only `children`.
 */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  testID,
}: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const focusedInputScrollProps = useFocusedInputScroll();
  useBackButton(onClose);

  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      testID={testID}
    >
      <Animated.View entering={FadeIn.duration(durationsMs.normal)} style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          {...ignoreRetargetedTaps({ onPress: () => onClose() })}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area, which the panel already pads.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Animated.View
          entering={FadeInDown.duration(durationsMs.normal)}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={[styles.header, isCompact && styles.hidden]}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              variant="filled"
              testID="close-sheet"
              onPress={() => onClose()}
            />
          </View>
          <ScrollView
            {...focusedInputScrollProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={[styles.footer, isCompact && styles.hidden]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surfaceRaised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
  compactContent: { paddingTop: spacing.md },
  hidden: { display: 'none' },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
});

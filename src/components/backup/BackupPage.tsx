import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

/** Leaves room for two lines of a field's error above the keyboard. */
const KEYBOARD_OFFSET = 96;

type BackupPageProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The button pinned to the bottom. */
  action: ReactNode;
  children: ReactNode;
};

/** A scrolling form under an introduction. */
export function BackupPage({ icon, title, message, action, children }: BackupPageProps): ReactNode {
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        <View style={styles.heading}>
          <IconTile icon={icon} size={52} />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText color="onSurfaceSecondary">{message}</AppText>
        {children}
      </KeyboardAwareScrollView>
      <View style={styles.section}>{action}</View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Screen } from './Screen';

type TabScreenProps = { title: string; action?: ReactNode; children?: ReactNode };

/** A tab's frame. Its content extends under the tab bar: pad it with useTabBarLayout. */
export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  return (
    <Screen hasGlow edges={['top', 'left', 'right']}>
      <View style={styles.header}>
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.md,
  },
  action: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});

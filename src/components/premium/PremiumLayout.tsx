import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

/** In a shorter window the heading moves beside the close button, to keep the features in view. */
const MIN_LARGE_HEADING_WINDOW_HEIGHT = 800;

type PremiumLayoutProps = {
  title: string;
  /** Scrollable content. */
  children: ReactNode;
  /** Pinned to the bottom, or beside the content in landscape. */
  footer: ReactNode;
  testID: string;
};

export function PremiumLayout({ title, children, footer, testID }: PremiumLayoutProps): ReactNode {
  const goBack = useGoBack();
  const isLandscape = useIsLandscape();
  const isCompact = useWindowDimensions().height < MIN_LARGE_HEADING_WINDOW_HEIGHT;

  const heading = (
    <View style={styles.heading}>
      <AppText variant="overline" color="accentText">
        Splitframe Premium
      </AppText>
      <AppText role="heading" variant="title" style={!isCompact && styles.largeTitle}>
        {title}
      </AppText>
    </View>
  );

  return (
    <Screen hasGlow style={isLandscape && styles.columns} testID={testID}>
      <View style={styles.main}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label="Close"
            variant="filled"
            testID="close-premium"
            onPress={goBack}
          />
          {isCompact && heading}
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {!isCompact && heading}
          {children}
        </ScrollView>
      </View>
      <View style={[styles.footer, isLandscape && styles.sideFooter]}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  main: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  heading: { flexShrink: 1, paddingHorizontal: spacing.sm },
  largeTitle: { maxWidth: 280, marginVertical: spacing.xs, fontSize: 46, lineHeight: 50 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  sideFooter: { width: '48%', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="onSurfaceMuted"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accent}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: spacing.xl } });

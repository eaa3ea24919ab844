import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTargetSheet } from './useTargetSheet';
import { Chip } from '../ui/Chip';

export function TargetSheetChip(): ReactNode {
  const { isLoading, targetName, showTargetMenu } = useTargetSheet();
  if (isLoading) return null;
  return (
    <Chip
      label={targetName}
      aria-label={`Log runs to ${targetName}`}
      icon="grid-outline"
      hasMenu
      testID="stopwatch-target"
      style={styles.chip}
      onPress={showTargetMenu}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });

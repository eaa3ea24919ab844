import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import type { CellInput } from './useCellEditing';
import { IconButton } from '../ui/IconButton';

export function ClearButton({ input }: { input: CellInput }): ReactNode {
  return (
    <IconButton
      icon="close-circle"
      label="Clear"
      color="onSurfaceMuted"
      style={styles.button}
      onPress={() => input.changeText('')}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.sm } });

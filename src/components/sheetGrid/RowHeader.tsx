import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ROW_HEIGHT } from '@/domain/grid/gridGeometry';

import { GridPressable } from './GridPressable';
import { AppText } from '../ui/AppText';

type RowHeaderProps = {
  row: number;
  rowIndex: number;
  isSelected: boolean;
  onPress(row: number): void;
};

export const RowHeader = memo(function RowHeader({
  row,
  rowIndex,
  isSelected,
  onPress,
}: RowHeaderProps): ReactNode {
  return (
    <GridPressable
      aria-label={`Row ${rowIndex + 1} options`}
      testID={`row-header-${rowIndex}`}
      style={[styles.header, { top: rowIndex * ROW_HEIGHT }]}
      onPress={() => onPress(row)}
    >
      <AppText variant="caption" color={isSelected ? 'accentText' : 'onSurfaceMuted'}>
        {rowIndex + 1}
      </AppText>
    </GridPressable>
  );
});

const styles = StyleSheet.create({ header: { left: 0, right: 0, justifyContent: 'center' } });

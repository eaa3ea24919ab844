import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '@/domain/grid/gridGeometry';

import { GridPressable } from './GridPressable';
import { AppText } from '../ui/AppText';

type RowHeaderProps = {
  row: number;
  rowIndex: number;
  isSelected: boolean;
  isInteractive: boolean;
  onPress(row: number): void;
};

export const RowHeader = memo(function RowHeader({
  row,
  rowIndex,
  isSelected,
  isInteractive,
  onPress,
}: RowHeaderProps): ReactNode {
  return (
    <View style={[styles.header, { top: rowIndex * ROW_HEIGHT }]}>
      <AppText aria-hidden variant="caption" color={isSelected ? 'accentText' : 'onSurfaceMuted'}>
        {rowIndex + 1}
      </AppText>
      {isInteractive && (
        <GridPressable
          aria-label={`Row ${rowIndex + 1} options`}
          testID={`row-header-${rowIndex}`}
          style={StyleSheet.absoluteFill}
          onPress={() => onPress(row)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

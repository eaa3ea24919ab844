import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColumnFrame } from '@/domain/grid/gridGeometry';
import type { Column } from '@/domain/sheets/types';
import { spacing } from '@/theme';

import { COLUMN_TYPE_ICONS } from './columnTypes';
import { GridPressable } from './GridPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type ColumnHeaderProps = { frame: ColumnFrame; isSelected: boolean; onPress(column: Column): void };

export const ColumnHeader = memo(function ColumnHeader({
  frame: { column, left, width },
  isSelected,
  onPress,
}: ColumnHeaderProps): ReactNode {
  return (
    <GridPressable
      aria-label={`${column.title}, ${column.type} column options`}
      testID={`column-header-${column.index}`}
      style={[styles.header, { left, width }]}
      onPress={() => onPress(column)}
    >
      <Icon name={COLUMN_TYPE_ICONS[column.type]} size={13} color="onSurfaceMuted" />
      <AppText
        variant="labelStrong"
        color={isSelected ? 'accentText' : 'onSurface'}
        numberOfLines={1}
        style={styles.title}
      >
        {column.title}
      </AppText>
    </GridPressable>
  );
});

const styles = StyleSheet.create({
  header: { gap: 5, paddingLeft: 10, paddingRight: spacing.xs },
  title: { flexShrink: 1 },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColumnFrame } from '@/domain/grid/gridGeometry';
import type { CellAddress, Column, ColumnType } from '@/domain/sheets/types';
import { type CellDisplay, getCellDisplay } from '@/domain/sheets/values/getCellDisplay';
import { colors, type ColorToken, spacing } from '@/theme';

import { GridPressable } from './GridPressable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const COMMENT_MARKER_SIZE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'comment', label: 'Comment' }];

export type CellHandlers = {
  onPressCell(address: CellAddress): void;
  onLongPressCell(address: CellAddress): void;
};

/** The content is passed as primitives, so that loading another window re-renders no cell. */
type GridCellProps = CellHandlers & {
  row: number;
  rowIndex: number;
  frame: ColumnFrame;
  value: string;
  type: ColumnType;
  hasComment: boolean;
  isBestTime: boolean;
};

function getTextColor(display: CellDisplay, column: Column, isBestTime: boolean): ColorToken {
  if (display.mismatchMessage !== null) return 'error';
  if (isBestTime) return 'success';
  if (column.role === 'source') return 'onSurfaceMuted';
  return display.type === 'date' ? 'onSurfaceSecondary' : 'onSurface';
}

export const GridCell = memo(function GridCell({
  row,
  rowIndex,
  frame: { column, left, width },
  value,
  type,
  hasComment,
  isBestTime,
  onPressCell,
  onLongPressCell,
}: GridCellProps): ReactNode {
  const address = { row, col: column.key };
  const display = getCellDisplay(value, type);
  const isFlagged = display.mismatchMessage !== null;
  const labelParts = [
    `${column.title}, row ${rowIndex + 1}`,
    display.text || 'empty',
    isFlagged && `not a ${type}`,
    isBestTime && 'best time',
    hasComment && 'has a comment',
  ];

  return (
    <GridPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      testID={`cell-${rowIndex}-${column.index}`}
      style={[styles.cell, { left, width }, display.type === 'time' && styles.timeCell]}
      onPress={() => onPressCell(address)}
      onLongPress={() => onLongPressCell(address)}
      onAccessibilityAction={() => onLongPressCell(address)}
    >
      {isFlagged && <Icon name="alert-circle" size={14} color="error" />}
      {display.text !== '' && (
        <AppText
          variant={display.type === 'time' ? 'timeSmall' : 'body'}
          color={getTextColor(display, column, isBestTime)}
          numberOfLines={1}
          style={styles.text}
        >
          {display.text}
        </AppText>
      )}
      {hasComment && <View testID="comment-marker" style={styles.commentMarker} />}
    </GridPressable>
  );
});

const styles = StyleSheet.create({
  cell: { gap: spacing.xs, paddingHorizontal: 10 },
  timeCell: { justifyContent: 'flex-end' },
  text: { flexShrink: 1, userSelect: 'none' },
  // The corner where a coloured and a transparent border meet draws a triangle.
  commentMarker: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopWidth: COMMENT_MARKER_SIZE,
    borderLeftWidth: COMMENT_MARKER_SIZE,
    borderTopColor: colors.warning,
    borderLeftColor: colors.transparent,
  },
});

import { memo, type ReactNode } from 'react';

import type { CellAddress } from '@/domain/sheets/types';
import { getCellDisplay } from '@/domain/sheets/values/getCellDisplay';

import type { GridCellProps } from './GridCell';
import { GridPressable } from './GridPressable';

const ACCESSIBILITY_ACTIONS = [{ name: 'comment', label: 'Comment' }];

export type CellHandlers = {
  onPressCell(address: CellAddress): void;
  onLongPressCell(address: CellAddress): void;
};

type CellButtonProps = GridCellProps & CellHandlers & { row: number };

/** The touch target and accessibility element of a cell. It is transparent and covers GridCell. */
export const CellButton = memo(function CellButton({
  row,
  rowIndex,
  frame: { column, left, width },
  value,
  type,
  hasComment,
  isBestTime,
  onPressCell,
  onLongPressCell,
}: CellButtonProps): ReactNode {
  const address = { row, col: column.key };
  const display = getCellDisplay(value, type);
  const labelParts = [
    `${column.title}, row ${rowIndex + 1}`,
    display.text || 'empty',
    display.mismatchMessage !== null && `not a ${type}`,
    isBestTime && 'best time',
    hasComment && 'has a comment',
  ];

  return (
    <GridPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      testID={`cell-${rowIndex}-${column.index}`}
      style={{ top: 0, left, width }}
      onPress={() => onPressCell(address)}
      onLongPress={() => onLongPressCell(address)}
      onAccessibilityAction={() => onLongPressCell(address)}
    />
  );
});

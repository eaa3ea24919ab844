import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type ColumnFrame, ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import type { RowCells } from '@/domain/sheets/types';
import { colors } from '@/theme';

import { CellButton, type CellHandlers } from './CellButton';
import { GridCell, type GridCellProps } from './GridCell';

type GridRowProps = CellHandlers & {
  row: number;
  rowIndex: number;
  frames: readonly ColumnFrame[];
  /** The columns that get a CellButton, or null for none. */
  interactiveFrames: readonly ColumnFrame[] | null;
  cells: RowCells | undefined;
  bestTimeColumnKeys: readonly number[] | undefined;
};

/** Compares the mounted `cells` by value, because each loaded window has its own objects. */
function arePropsEqual(previous: GridRowProps, next: GridRowProps): boolean {
  if (previous.cells === next.cells) return shallowEqual(previous, next);
  return (
    shallowEqual(previous, { ...next, cells: previous.cells }) &&
    next.frames.every(({ column: { key } }) =>
      shallowEqual(previous.cells?.[key], next.cells?.[key]),
    )
  );
}

export const GridRow = memo(function GridRow({
  row,
  rowIndex,
  frames,
  interactiveFrames,
  cells,
  bestTimeColumnKeys,
  onPressCell,
  onLongPressCell,
}: GridRowProps): ReactNode {
  function getCellProps(frame: ColumnFrame): GridCellProps {
    const { key, type } = frame.column;
    const cell = cells?.[key];
    return {
      rowIndex,
      frame,
      value: cell?.value ?? '',
      type: cell?.type ?? type,
      hasComment: Boolean(cell?.comment),
      isBestTime: bestTimeColumnKeys?.includes(key) ?? false,
    };
  }

  const filledFrames = frames.filter(({ column }) => cells?.[column.key]);
  return (
    <View style={[styles.row, { top: rowIndex * ROW_HEIGHT }]}>
      {filledFrames.map((frame) => (
        <GridCell key={frame.column.key} {...getCellProps(frame)} />
      ))}
      {interactiveFrames?.map((frame) => (
        <CellButton
          key={frame.column.key}
          row={row}
          onPressCell={onPressCell}
          onLongPressCell={onLongPressCell}
          {...getCellProps(frame)}
        />
      ))}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColumnFrame, getFramesSpan, ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import type { RowCells } from '@/domain/sheets/types';
import { colors } from '@/theme';

import { type CellHandlers, GridCell } from './GridCell';

type GridRowProps = CellHandlers & {
  row: number;
  rowIndex: number;
  frames: readonly ColumnFrame[];
  cells: RowCells | undefined;
  bestTimeColumnKeys: readonly number[] | undefined;
};

export const GridRow = memo(function GridRow({
  frames,
  cells,
  bestTimeColumnKeys,
  ...cellProps
}: GridRowProps): ReactNode {
  const { offset, length } = getFramesSpan(frames);
  return (
    <View style={[styles.row, { top: cellProps.rowIndex * ROW_HEIGHT }]} testID="grid-row">
      <View style={[styles.line, { left: offset, width: length }]} />
      {frames.map((frame) => {
        const { key, type } = frame.column;
        const cell = cells?.[key];
        return (
          <GridCell
            key={key}
            frame={frame}
            value={cell?.value ?? ''}
            type={cell?.type ?? type}
            hasComment={Boolean(cell?.comment)}
            isBestTime={bestTimeColumnKeys?.includes(key) ?? false}
            {...cellProps}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
  line: { position: 'absolute', bottom: 0, height: 1, backgroundColor: colors.divider },
});

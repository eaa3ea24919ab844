import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColumnFrame,
  getFramesSpan,
  type IndexRange,
  ROW_HEIGHT,
} from '@/domain/grid/gridGeometry';
import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, CellWindow } from '@/domain/sheets/types';
import { colors } from '@/theme';

import type { CellHandlers } from './GridCell';
import { GridRow } from './GridRow';

type GridPaneProps = CellHandlers & {
  width: number;
  /** The mounted columns. */
  frames: readonly ColumnFrame[];
  rowKeys: readonly number[];
  /** The mounted rows. */
  rowRange: IndexRange;
  visibleRowRange: IndexRange;
  cellWindow: CellWindow | undefined;
  bestTimeColumnKeysByRow: ReadonlyMap<number, readonly number[]>;
  selection: EditTarget | null;
  matches: readonly CellAddress[] | undefined;
};

/** The pinned or the scrolling cells. Highlights lie behind the rows, so they re-render none. */
export function GridPane({
  width,
  frames,
  rowKeys,
  rowRange,
  visibleRowRange,
  cellWindow,
  bestTimeColumnKeysByRow,
  selection,
  matches,
  ...cellHandlers
}: GridPaneProps): ReactNode {
  const mountedRowKeys = rowKeys.slice(rowRange.start, rowRange.end);
  const deferredFrames = useDeferredValue(frames);

  /** During horizontal scrolling, rows outside the window update at low priority. */
  function getRowFrames(rowIndex: number): readonly ColumnFrame[] {
    const isVisible = rowIndex >= visibleRowRange.start && rowIndex < visibleRowRange.end;
    return isVisible ? frames : deferredFrames;
  }

  /** Returns the mounted part of a cell, a row or a column, or null if there is none. */
  function findBounds({ row, col }: EditTarget): ViewStyle | null {
    const firstIndex = row === null ? 0 : mountedRowKeys.indexOf(row);
    if (firstIndex === -1) return null;
    const span = getFramesSpan(frames.filter(({ column }) => col === null || column.key === col));
    if (span.length === 0) return null;
    return {
      top: (rowRange.start + firstIndex) * ROW_HEIGHT,
      height: (row === null ? mountedRowKeys.length : 1) * ROW_HEIGHT,
      left: span.offset,
      width: span.length,
    };
  }

  const selectionBounds = selection && findBounds(selection);
  const lineBounds = {
    top: rowRange.start * ROW_HEIGHT,
    height: mountedRowKeys.length * ROW_HEIGHT,
  };

  return (
    <View style={{ width, height: rowKeys.length * ROW_HEIGHT }}>
      {frames.map((frame) => (
        <View
          key={frame.column.key}
          style={[styles.line, lineBounds, { left: frame.left + frame.width - 1 }]}
        />
      ))}
      {matches?.map((match, index) => {
        const bounds = findBounds(match);
        return bounds && <View key={index} style={[styles.highlight, bounds]} />;
      })}
      {selectionBounds && (
        <View
          testID="selection"
          style={[
            styles.highlight,
            selection.row !== null && selection.col !== null && styles.selectedCell,
            selectionBounds,
          ]}
        />
      )}
      {mountedRowKeys.map((row, index) => (
        <GridRow
          key={row}
          row={row}
          rowIndex={rowRange.start + index}
          frames={getRowFrames(rowRange.start + index)}
          cells={cellWindow?.[row]}
          bestTimeColumnKeys={bestTimeColumnKeysByRow.get(row)}
          {...cellHandlers}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 1, backgroundColor: colors.divider },
  highlight: { position: 'absolute', backgroundColor: colors.accentTint },
  selectedCell: { borderWidth: 2, borderColor: colors.accent },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColumnFrame,
  containsIndex,
  getFramesSpan,
  type IndexRange,
  ROW_HEIGHT,
} from '@/domain/grid/gridGeometry';
import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, CellWindow } from '@/domain/sheets/types';
import { colors } from '@/theme';

import type { CellHandlers } from './CellButton';
import { GridRow } from './GridRow';

type GridPaneProps = CellHandlers & {
  width: number;
  /** The mounted columns. */
  frames: readonly ColumnFrame[];
  interactiveFrames: readonly ColumnFrame[];
  rowKeys: readonly number[];
  /** The mounted rows. */
  rowRange: IndexRange;
  interactiveRowRange: IndexRange;
  cellWindow: CellWindow | undefined;
  bestTimeColumnKeysByRow: ReadonlyMap<number, readonly number[]>;
  selection: EditTarget | null;
  matches: readonly CellAddress[] | undefined;
};

const ColumnLine = memo(function ColumnLine({ frame }: { frame: ColumnFrame }): ReactNode {
  return <View style={[styles.line, { left: frame.left + frame.width - 1 }]} />;
});

/** The pinned or the scrolling cells. Highlights lie behind the rows, so they re-render none. */
export function GridPane({
  width,
  frames,
  interactiveFrames,
  rowKeys,
  rowRange,
  interactiveRowRange,
  cellWindow,
  bestTimeColumnKeysByRow,
  selection,
  matches,
  onPressCell,
  onLongPressCell,
}: GridPaneProps): ReactNode {
  const mountedRowKeys = rowKeys.slice(rowRange.start, rowRange.end);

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

  return (
    <View style={{ width, height: rowKeys.length * ROW_HEIGHT }}>
      {frames.map((frame) => (
        <ColumnLine key={frame.column.key} frame={frame} />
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
          frames={frames}
          interactiveFrames={
            containsIndex(interactiveRowRange, rowRange.start + index) ? interactiveFrames : null
          }
          cells={cellWindow?.[row]}
          bestTimeColumnKeys={bestTimeColumnKeysByRow.get(row)}
          onPressCell={onPressCell}
          onLongPressCell={onLongPressCell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.divider },
  highlight: { position: 'absolute', backgroundColor: colors.accentTint },
  selectedCell: { borderWidth: 2, borderColor: colors.accent },
});

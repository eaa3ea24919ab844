import { memo, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';

import { containsIndex, ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, SheetLayout } from '@/domain/sheets/types';
import { colors, sizes, spacing } from '@/theme';

import type { CellHandlers } from './CellButton';
import { type ColumnHandlers, GridHeader } from './GridHeader';
import { GridPane } from './GridPane';
import { RowHeader } from './RowHeader';
import { useGridContent } from './useGridContent';
import { ADD_BUTTON_SIZE, useGridViewport } from './useGridViewport';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateMessage } from '../ui/StateMessage';

export type SheetGridHandle = { scrollToTop(): void };

export type GridHandlers = CellHandlers &
  ColumnHandlers & { onPressRow(row: number): void; onAddRow(): void };

type SheetGridProps = GridHandlers & {
  sheet: SheetLayout;
  /** A cell, a row or a column. Each new object is scrolled into view. */
  selection: EditTarget | null;
  matches: readonly CellAddress[] | undefined;
  ref: Ref<SheetGridHandle>;
};

/**
 * The grid, virtualized on both axes. The horizontal scroll view lies inside the vertical one,
 * beside the row numbers and the pinned column, so those need no synchronization. Pass handlers of
 * constant identity.
 */
export const SheetGrid = memo(function SheetGrid({
  sheet,
  selection,
  matches,
  ref,
  onPressCell,
  onLongPressCell,
  onPressRow,
  onAddRow,
  ...columnHandlers
}: SheetGridProps): ReactNode {
  const viewport = useGridViewport(sheet, selection);
  const { frames, rowRange, interactiveRowRange, horizontalAxis, verticalAxis } = viewport;
  const { isLoading, isError, refetch, ...content } = useGridContent(sheet, viewport);
  const horizontalOffset = useSharedValue(0);
  useImperativeHandle(ref, () => ({ scrollToTop: () => verticalAxis.scrollToOffset(0) }));

  const { rowKeys } = sheet;
  const paneProps = {
    ...content,
    rowKeys,
    rowRange,
    interactiveRowRange,
    selection,
    matches,
    onPressCell,
    onLongPressCell,
  };

  return (
    <View style={styles.fill} testID="sheet-grid">
      <GridHeader
        pinnedFrames={frames.pinned}
        mountedFrames={viewport.mountedFrames}
        columnScale={viewport.columnScale}
        rowHeaderWidth={viewport.rowHeaderWidth}
        pinnedWidth={viewport.pinnedWidth}
        scrollingWidth={viewport.scrollingWidth}
        scrollOffset={horizontalOffset}
        isLoading={isLoading}
        selectedColumnKey={selection?.col ?? null}
        {...columnHandlers}
      />
      <ScrollView indicatorStyle="white" style={styles.fill} {...verticalAxis.scrollViewProps}>
        <View style={styles.body}>
          <View style={[styles.rowHeaders, { width: viewport.rowHeaderWidth }]}>
            {rowKeys.slice(rowRange.start, rowRange.end).map((row, index) => (
              <RowHeader
                key={row}
                row={row}
                rowIndex={rowRange.start + index}
                isSelected={row === selection?.row}
                isInteractive={containsIndex(interactiveRowRange, rowRange.start + index)}
                onPress={onPressRow}
              />
            ))}
          </View>
          {sheet.isFirstColumnPinned && (
            <View style={styles.pinnedPane}>
              <GridPane
                width={viewport.pinnedWidth}
                frames={frames.pinned}
                interactiveFrames={frames.pinned}
                {...paneProps}
              />
            </View>
          )}
          <Animated.ScrollView
            // Android's stretch effect would allocate a layer as tall as the whole sheet.
            overScrollMode="never"
            bounces={false}
            showsHorizontalScrollIndicator={false}
            scrollsToTop={false}
            style={styles.fill}
            scrollViewOffset={horizontalOffset}
            {...horizontalAxis.scrollViewProps}
          >
            <GridPane
              width={viewport.scrollingWidth}
              frames={viewport.mountedFrames}
              interactiveFrames={viewport.interactiveFrames}
              {...paneProps}
            />
          </Animated.ScrollView>
        </View>
        {rowKeys.length > 0 && (
          <Button
            label="New row"
            icon="add"
            variant="text"
            testID="append-row"
            style={styles.addButton}
            onPress={onAddRow}
          />
        )}
      </ScrollView>
      {rowKeys.length === 0 && (
        <View style={styles.emptyState}>
          <StateMessage
            icon="grid"
            title="No rows yet"
            message="Type results in yourself, or save them to this sheet from a video or the stopwatch."
          >
            <Button label="Add the first row" icon="add" testID="append-row" onPress={onAddRow} />
          </StateMessage>
        </View>
      )}
      {isError && (
        <Notice
          kind="error"
          message="These cells could not be loaded."
          action={{ label: 'Try again', onPress: refetch }}
          style={styles.notice}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flexDirection: 'row' },
  rowHeaders: { backgroundColor: colors.surfaceRaised },
  pinnedPane: { backgroundColor: colors.surfaceRaised },
  addButton: { height: ADD_BUTTON_SIZE, alignSelf: 'flex-start', paddingLeft: spacing.md },
  emptyState: { position: 'absolute', top: ROW_HEIGHT, right: 0, bottom: 0, left: 0 },
  notice: { margin: sizes.screenMargin },
});

import { Fragment, memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type ColumnFrame, ROW_HEIGHT } from '@/domain/grid/gridGeometry';
import type { Column } from '@/domain/sheets/types';
import { colors, durationsMs } from '@/theme';

import { ColumnHeader } from './ColumnHeader';
import { ColumnResizeHandle } from './ColumnResizeHandle';
import type { GridViewport } from './useGridViewport';
import { IconButton } from '../ui/IconButton';

export type ColumnHandlers = {
  onPressColumn(column: Column): void;
  onAddColumn(): void;
  /** If set, the selected column has a resize handle. */
  onResizeColumn?(col: number, width: number): void;
};

type GridHeaderProps = ColumnHandlers &
  Pick<
    GridViewport,
    'mountedFrames' | 'columnScale' | 'rowHeaderWidth' | 'pinnedWidth' | 'scrollingWidth'
  > & {
    pinnedFrames: readonly ColumnFrame[];
    scrollOffset: SharedValue<number>;
    isLoading: boolean;
    selectedColumnKey: number | null;
  };

/** The column titles. They follow the horizontal scroll offset on the UI thread. */
export const GridHeader = memo(function GridHeader({
  pinnedFrames,
  mountedFrames,
  columnScale,
  rowHeaderWidth,
  pinnedWidth,
  scrollingWidth,
  scrollOffset,
  isLoading,
  selectedColumnKey,
  onPressColumn,
  onAddColumn,
  onResizeColumn,
}: GridHeaderProps): ReactNode {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));

  function renderHeader(frame: ColumnFrame): ReactNode {
    const isSelected = frame.column.key === selectedColumnKey;
    return (
      <Fragment key={frame.column.key}>
        <ColumnHeader frame={frame} isSelected={isSelected} onPress={onPressColumn} />
        {isSelected && onResizeColumn && (
          <ColumnResizeHandle frame={frame} columnScale={columnScale} onResize={onResizeColumn} />
        )}
      </Fragment>
    );
  }

  return (
    <View style={styles.header}>
      <View style={[styles.corner, { width: rowHeaderWidth }]}>
        {isLoading && (
          <Animated.View entering={FadeIn.delay(durationsMs.normal)}>
            <ActivityIndicator aria-label="Loading cells" color={colors.accent} />
          </Animated.View>
        )}
      </View>
      <View style={[styles.pinnedPane, { width: pinnedWidth }]}>
        {pinnedFrames.map(renderHeader)}
      </View>
      <View style={styles.clip}>
        <Animated.View style={[styles.pane, { width: scrollingWidth }, scrollStyle]}>
          {mountedFrames.map(renderHeader)}
          <IconButton
            icon="add"
            label="Add column"
            color="accentText"
            testID="add-column"
            style={styles.addButton}
            onPress={onAddColumn}
          />
        </Animated.View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: ROW_HEIGHT, flexDirection: 'row', backgroundColor: colors.surfaceRaised },
  corner: { justifyContent: 'center' },
  // A dragged resize handle passes over the scrolling pane.
  pinnedPane: { zIndex: 1 },
  clip: { flex: 1, overflow: 'hidden' },
  pane: { height: ROW_HEIGHT },
  addButton: { position: 'absolute', right: 4 },
});

import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clamp } from '@/domain/clamp';
import {
  type ColumnFrame,
  type ColumnFrames,
  createColumnFrames,
  getFrameRange,
  getFramesSpan,
  getRowRange,
  type IndexRange,
  ROW_HEIGHT,
  type Span,
} from '@/domain/grid/gridGeometry';
import type { EditTarget } from '@/domain/sheets/edits';
import type { SheetLayout } from '@/domain/sheets/types';
import { MAX_FONT_SCALE, sizes } from '@/theme';

import { type ScrollAxis, useScrollAxis } from './useScrollAxis';

/** The space after the last row and after the last column, which holds an Add button. */
export const ADD_BUTTON_SIZE = 52;

export type GridViewport = {
  frames: ColumnFrames;
  /** The mounted part of `frames.scrolling`. */
  mountedFrames: readonly ColumnFrame[];
  /** The part of `mountedFrames` that has buttons. */
  interactiveFrames: readonly ColumnFrame[];
  loadedFrameRange: IndexRange;
  loadedRowRange: IndexRange;
  /** The mounted rows. */
  rowRange: IndexRange;
  interactiveRowRange: IndexRange;
  columnScale: number;
  rowHeaderWidth: number;
  pinnedWidth: number;
  scrollingWidth: number;
  horizontalAxis: ScrollAxis;
  verticalAxis: ScrollAxis;
};

function useFramesInSpan(frames: readonly ColumnFrame[], span: Span): readonly ColumnFrame[] {
  const { start, end } = getFrameRange(span, frames);
  return useMemo(() => frames.slice(start, end), [frames, start, end]);
}

/** Lays out the columns, decides which rows and columns are mounted, and reveals `selection`. */
export function useGridViewport(
  { columns, rowKeys, isFirstColumnPinned }: SheetLayout,
  selection: EditTarget | null,
): GridViewport {
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const columnScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const frames = useMemo(
    () => createColumnFrames(columns, { isFirstColumnPinned, fontScale: columnScale, windowWidth }),
    [columns, isFirstColumnPinned, columnScale, windowWidth],
  );
  const scrollingWidth = getFramesSpan(frames.scrolling).length + ADD_BUTTON_SIZE;

  const selectedColumnSpan = useMemo(() => {
    const frame = selection && frames.scrolling.find(({ column }) => column.key === selection.col);
    return frame ? getFramesSpan([frame]) : null;
  }, [frames, selection]);
  const selectedRowSpan = useMemo(() => {
    const rowIndex = selection?.row ? rowKeys.indexOf(selection.row) : -1;
    return rowIndex === -1 ? null : { offset: rowIndex * ROW_HEIGHT, length: ROW_HEIGHT };
  }, [rowKeys, selection]);

  const horizontalAxis = useScrollAxis({
    axis: 'x',
    contentLength: scrollingWidth,
    windowLength: windowWidth,
    selectedSpan: selectedColumnSpan,
  });
  const verticalAxis = useScrollAxis({
    axis: 'y',
    contentLength: rowKeys.length * ROW_HEIGHT + ADD_BUTTON_SIZE,
    windowLength: windowHeight,
    selectedSpan: selectedRowSpan,
  });

  const mountedFrames = useFramesInSpan(frames.scrolling, horizontalAxis.mountedSpan);
  const interactiveFrames = useFramesInSpan(frames.scrolling, horizontalAxis.interactiveSpan);

  return {
    frames,
    mountedFrames,
    interactiveFrames,
    loadedFrameRange: getFrameRange(horizontalAxis.loadedSpan, frames.scrolling),
    loadedRowRange: getRowRange(verticalAxis.loadedSpan, rowKeys.length),
    rowRange: getRowRange(verticalAxis.mountedSpan, rowKeys.length),
    interactiveRowRange: getRowRange(verticalAxis.interactiveSpan, rowKeys.length),
    columnScale,
    rowHeaderWidth: sizes.touchTarget * (rowKeys.length < 1000 ? 1 : columnScale),
    pinnedWidth: getFramesSpan(frames.pinned).length,
    scrollingWidth,
    horizontalAxis,
    verticalAxis,
  };
}

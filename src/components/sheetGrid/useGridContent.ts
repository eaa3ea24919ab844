import { useMemo } from 'react';

import { extendToBlocks } from '@/domain/grid/gridGeometry';
import type { CellWindow, SheetLayout } from '@/domain/sheets/types';
import { useGetBestTimesQuery } from '@/store/trends/trendsApi';

import { useCellWindow } from './useCellWindow';
import type { GridViewport } from './useGridViewport';

const ROW_BLOCK_SIZE = 24;
const COLUMN_BLOCK_SIZE = 4;

type GridContent = {
  cellWindow: CellWindow | undefined;
  bestTimeColumnKeysByRow: ReadonlyMap<number, readonly number[]>;
  /** True while the mounted rows wait for their values, as after a long jump. */
  isLoading: boolean;
  isError: boolean;
  refetch(): unknown;
};

/** Loads the mounted cells and a margin around them, so that cells have values when they mount. */
export function useGridContent(
  sheet: SheetLayout,
  { frames, rowRange, loadedRowRange, loadedFrameRange }: GridViewport,
): GridContent {
  const rows = extendToBlocks(loadedRowRange, ROW_BLOCK_SIZE);
  const columns = extendToBlocks(loadedFrameRange, COLUMN_BLOCK_SIZE);
  const request = useMemo(() => {
    const windowFrames = [...frames.pinned, ...frames.scrolling.slice(columns.start, columns.end)];
    return {
      sheetId: sheet.id,
      rowKeys: sheet.rowKeys.slice(rows.start, rows.end),
      columnKeys: windowFrames.map((frame) => frame.column.key),
    };
  }, [sheet.id, sheet.rowKeys, frames, rows.start, rows.end, columns.start, columns.end]);

  const { cellWindow, isFetching, isError, refetch } = useCellWindow(request);
  const hasMountedValues = sheet.rowKeys
    .slice(rowRange.start, rowRange.end)
    .some((row) => cellWindow?.[row]);

  const { data: bestTimes } = useGetBestTimesQuery(sheet.id, {
    selectFromResult: ({ data }) => ({ data }),
  });
  const bestTimeColumnKeysByRow = useMemo(() => {
    const columnKeysByRow = new Map<number, number[]>();
    for (const { row, col } of bestTimes?.cells ?? []) {
      columnKeysByRow.set(row, [...(columnKeysByRow.get(row) ?? []), col]);
    }
    return columnKeysByRow;
  }, [bestTimes]);

  return {
    cellWindow,
    bestTimeColumnKeysByRow,
    isLoading: isFetching && !hasMountedValues,
    isError,
    refetch,
  };
}

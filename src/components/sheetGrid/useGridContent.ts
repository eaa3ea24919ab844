import { useEffect, useMemo } from 'react';

import { type ColumnFrames, extendToBlocks, type IndexRange } from '@/domain/grid/gridGeometry';
import type { CellWindow, SheetLayout } from '@/domain/sheets/types';
import { sheetsApi } from '@/store/sheets/sheetsApi';
import { useGetBestTimeCellsQuery } from '@/store/trends/trendsApi';

const ROW_BLOCK_SIZE = 24;
const COLUMN_BLOCK_SIZE = 4;

type GridContent = {
  /** While a window loads, this is the previous one, which overlaps it. */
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
  frames: ColumnFrames,
  rowRange: IndexRange,
  frameRange: IndexRange,
): GridContent {
  const rows = extendToBlocks(rowRange, ROW_BLOCK_SIZE);
  const columns = extendToBlocks(frameRange, COLUMN_BLOCK_SIZE);
  const request = useMemo(() => {
    const windowFrames = [...frames.pinned, ...frames.scrolling.slice(columns.start, columns.end)];
    return {
      sheetId: sheet.id,
      rowKeys: sheet.rowKeys.slice(rows.start, rows.end),
      columnKeys: windowFrames.map((frame) => frame.column.key),
    };
  }, [sheet.id, sheet.rowKeys, frames, rows.start, rows.end, columns.start, columns.end]);

  // One read at a time: a fast fling skips the windows that it has passed instead of queueing them.
  const [loadWindow, { data: cellWindow, isFetching, isError }, { lastArg: lastRequest }] =
    sheetsApi.useLazyGetCellWindowQuery();
  useEffect(() => {
    if (!isFetching && request !== lastRequest) loadWindow(request, true);
  }, [isFetching, request, lastRequest, loadWindow]);
  const hasMountedValues = sheet.rowKeys
    .slice(rowRange.start, rowRange.end)
    .some((row) => cellWindow?.[row]);

  const { data: bestTimeCells } = useGetBestTimeCellsQuery(sheet.id, {
    selectFromResult: ({ data }) => ({ data }),
  });
  const bestTimeColumnKeysByRow = useMemo(() => {
    const columnKeysByRow = new Map<number, number[]>();
    for (const { row, col } of bestTimeCells ?? []) {
      columnKeysByRow.set(row, [...(columnKeysByRow.get(row) ?? []), col]);
    }
    return columnKeysByRow;
  }, [bestTimeCells]);

  return {
    cellWindow,
    bestTimeColumnKeysByRow,
    isLoading: isFetching && !hasMountedValues,
    isError,
    refetch: () => loadWindow(request),
  };
}

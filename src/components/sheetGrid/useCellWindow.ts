import { useState } from 'react';

import type { CellWindow, WindowKeys } from '@/domain/sheets/types';
import { useGetCellWindowQuery } from '@/store/sheets/sheetsApi';

type WindowRequest = WindowKeys & { sheetId: string };

type CellWindowState = {
  /** While a window loads, this is the previous one, which overlaps it. */
  cellWindow: CellWindow | undefined;
  isFetching: boolean;
  isError: boolean;
  refetch(): unknown;
};

/**
 * Reads one window at a time, so a fling skips the windows that it has passed instead of queueing
 * them. `latestRequest` must be memoized.
 */
export function useCellWindow(latestRequest: WindowRequest): CellWindowState {
  const [request, setRequest] = useState(latestRequest);
  const [previousWindow, setPreviousWindow] = useState<CellWindow>();
  const { currentData, isFetching, isError, refetch } = useGetCellWindowQuery(request, {
    // The start of a read changes none of these, so only its result re-renders the grid.
    selectFromResult: (result) => ({
      currentData: result.currentData,
      isFetching: result.isFetching || result.isUninitialized,
      isError: result.isError,
    }),
  });
  const cellWindow = currentData ?? previousWindow;

  if (!isFetching && request !== latestRequest) {
    setRequest(latestRequest);
    setPreviousWindow(cellWindow);
  }
  return { cellWindow, isFetching, isError, refetch };
}

import type { Cell } from '@/domain/sheets/types';

import type { AppThunk } from '../types';
import { sheetsApi } from './sheetsApi';

/** Writes a committed `cell` to the cached windows that contain it. Other rows keep their identity. */
export function patchCachedWindows(
  sheetId: string,
  { row, col, ...content }: Cell,
): AppThunk<void> {
  return (dispatch, getState) => {
    const isBlank = content.value === '' && content.comment === null;
    for (const args of sheetsApi.util.selectCachedArgsForQuery(getState(), 'getCellWindow')) {
      const containsCell =
        args.sheetId === sheetId && args.rowKeys.includes(row) && args.columnKeys.includes(col);
      if (!containsCell) continue;
      dispatch(
        sheetsApi.util.updateQueryData('getCellWindow', args, (cellWindow) => {
          if (isBlank) delete cellWindow[row]?.[col];
          else (cellWindow[row] ??= {})[col] = content;
        }),
      );
    }
  };
}

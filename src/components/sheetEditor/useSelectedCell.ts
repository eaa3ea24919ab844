import { skipToken } from '@reduxjs/toolkit/query';

import { extendToBlocks } from '@/domain/grid/gridGeometry';
import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, Column, ColumnType, SheetLayout } from '@/domain/sheets/types';
import { useGetCellWindowQuery } from '@/store/sheets/sheetsApi';

const ROW_BLOCK_SIZE = 100;

export type SelectedCell = {
  address: CellAddress;
  column: Column;
  rowIndex: number;
  /** Such as "Time · row 7". */
  title: string;
  value: string;
  type: ColumnType;
  comment: string | null;
  /** The values above and below the cell, in row order. */
  nearbyValues: string[];
};

/** Loads the selected cell with part of its column, so that moving down has no delay. */
export function useSelectedCell(
  sheet: SheetLayout,
  selection: EditTarget | null,
): SelectedCell | null {
  const column = sheet.columns.find(({ key }) => key === selection?.col);
  const rowIndex = selection?.row ? sheet.rowKeys.indexOf(selection.row) : -1;
  const hasCell = column !== undefined && rowIndex !== -1;
  const { start, end } = extendToBlocks({ start: rowIndex, end: rowIndex + 1 }, ROW_BLOCK_SIZE);
  const rowKeys = sheet.rowKeys.slice(start, end);
  const { data: cellWindow } = useGetCellWindowQuery(
    hasCell ? { sheetId: sheet.id, rowKeys, columnKeys: [column.key] } : skipToken,
  );
  if (!hasCell) return null;

  const address = { row: sheet.rowKeys[rowIndex], col: column.key };
  const content = cellWindow?.[address.row]?.[column.key];
  return {
    address,
    column,
    rowIndex,
    title: `${column.title} · row ${rowIndex + 1}`,
    value: content?.value ?? '',
    type: content?.type ?? column.type,
    comment: content?.comment ?? null,
    nearbyValues: rowKeys.map((row) => cellWindow?.[row]?.[column.key]?.value ?? ''),
  };
}

import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, Column, SheetLayout } from '@/domain/sheets/types';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { HeaderHandlers } from './SheetHeader';
import { type CellEditing, useCellEditing } from './useCellEditing';
import { useColumnActions } from './useColumnActions';
import { type Find, useFind } from './useFind';
import { useRowActions } from './useRowActions';
import { type SheetEdits, useSheetEdits } from './useSheetEdits';
import type { GridHandlers } from '../sheetGrid/SheetGrid';

/** A panel belongs to its selection, so selecting something else closes it. */
type Selection = EditTarget & { panel?: 'comment' | 'columnLayout' };

export type SheetEditorController = {
  edits: SheetEdits;
  cellEditing: CellEditing;
  find: Find;
  /** Both sets of handlers keep their identity, so typing re-renders neither grid nor header. */
  gridHandlers: GridHandlers;
  headerHandlers: HeaderHandlers;
  /** The column that is being resized or moved. */
  layoutColumn: Column | undefined;
  isCommentOpen: boolean;
  closePanel(): void;
};

type SheetEditorOptions = {
  sheet: SheetLayout;
  initialSelection: EditTarget | null;
  onSorted(): void;
};

/** Connects the selection, the cell editor, find and the menus of one sheet. */
export function useSheetEditor({
  sheet,
  initialSelection,
  onSorted,
}: SheetEditorOptions): SheetEditorController {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<Selection | null>(initialSelection);
  const edits = useSheetEdits(sheet.id, setSelection);
  const find = useFind(sheet.id, setSelection);
  const context = { sheet, edits, onSelect: setSelection };
  const cellEditing = useCellEditing({ ...context, selection });
  const rowActions = useRowActions({ ...context, onEditCell: cellEditing.openEditor });
  const columnActions = useColumnActions({
    ...context,
    onSorted,
    onAdjustLayout: (col) => setSelection({ row: null, col, panel: 'columnLayout' }),
  });
  const layoutColumn =
    selection?.panel === 'columnLayout'
      ? sheet.columns.find((column) => column.key === selection.col)
      : undefined;
  const { finishEditing } = cellEditing;

  function closePanel(): void {
    setSelection((current) => current && { row: current.row, col: current.col });
  }

  function openComment(address: CellAddress): void {
    haptics.playFeedback('impact');
    setSelection({ ...address, panel: 'comment' });
  }

  const resizeColumn = useStableCallback((col: number, width: number) =>
    edits.applyEdit({ kind: 'resizeColumn', col, width }),
  );
  const gridHandlers: GridHandlers = {
    onPressCell: useStableCallback((address) =>
      finishEditing(() => cellEditing.openEditor(address)),
    ),
    onLongPressCell: useStableCallback((address) => finishEditing(() => openComment(address))),
    onPressRow: useStableCallback((row) => finishEditing(() => rowActions.showRowMenu(row))),
    onPressColumn: useStableCallback((column) =>
      finishEditing(() => columnActions.showColumnMenu(column)),
    ),
    onAddRow: useStableCallback(() => finishEditing(rowActions.insertRow)),
    onAddColumn: useStableCallback(() => finishEditing(columnActions.showNewColumnMenu)),
    onResizeColumn: layoutColumn && resizeColumn,
  };
  const headerHandlers: HeaderHandlers = {
    finishEditing: useStableCallback(finishEditing),
    onFind: useStableCallback(() => find.setText('')),
    onGoToRow: useStableCallback(rowActions.showGoToRowPrompt),
    onAddColumn: gridHandlers.onAddColumn,
    onPinFirstColumn: useStableCallback((isPinned) =>
      edits.applyEdit({ kind: 'setFirstColumnPinned', isPinned }),
    ),
  };

  function closeTopmostControl(): void {
    if (cellEditing.input) finishEditing();
    else if (layoutColumn) closePanel();
    else find.setText(null);
  }
  const hasOpenControl = Boolean(cellEditing.input || layoutColumn) || find.text !== null;
  useBackButton(closeTopmostControl, useIsFocused() && hasOpenControl);

  return {
    edits,
    cellEditing,
    find,
    gridHandlers,
    headerHandlers,
    layoutColumn,
    isCommentOpen: selection?.panel === 'comment',
    closePanel,
  };
}

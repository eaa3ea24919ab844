import type { EditResult, EditTarget, SheetEdit } from '@/domain/sheets/edits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetEditsApi } from '@/store/sheets/sheetEditsApi';
import { sheetsApi } from '@/store/sheets/sheetsApi';
import { hideToast, showToast } from '@/store/toastSlice';

const { editSheet, undoSheetEdit, redoSheetEdit } = sheetEditsApi.endpoints;

export type SheetEdits = {
  /** Rejects if the edit fails, so that a form can stay open. */
  submitEdit(edit: SheetEdit): Promise<EditResult>;
  /** Resolves to null if the edit fails. `undoMessage` is shown in a toast that offers Undo. */
  applyEdit(edit: SheetEdit, undoMessage?: string): Promise<EditResult | null>;
  undoEdit(): Promise<void>;
  redoEdit(): Promise<void>;
};

/** `onSelect` receives the cell, row or column that an undo or a redo changed. */
export function useSheetEdits(
  sheetId: string,
  onSelect: (target: EditTarget | null) => void,
): SheetEdits {
  const dispatch = useAppDispatch();

  async function applyHistoryStep(endpoint: typeof undoSheetEdit): Promise<void> {
    dispatch(hideToast());
    const { data: result } = await dispatch(endpoint.initiate(sheetId, { track: false }));
    if (result) onSelect(result.row === null && result.col === null ? null : result);
  }

  const undoEdit = (): Promise<void> => applyHistoryStep(undoSheetEdit);
  const redoEdit = (): Promise<void> => applyHistoryStep(redoSheetEdit);

  async function submitEdit(edit: SheetEdit): Promise<EditResult> {
    // The Undo button of an earlier toast would now undo this edit instead of its own.
    dispatch(hideToast());
    const result = await dispatch(editSheet.initiate({ sheetId, edit }, { track: false })).unwrap();
    // Callers select the new row or column, which must be in the layout by then.
    await dispatch(sheetsApi.util.getRunningQueryThunk('getSheet', sheetId));
    return result;
  }

  async function applyEdit(edit: SheetEdit, undoMessage?: string): Promise<EditResult | null> {
    // The store reports every failed mutation in a toast.
    const result = await submitEdit(edit).catch(() => null);
    if (result && undoMessage) {
      dispatch(showToast({ message: undoMessage, action: { label: 'Undo', onPress: undoEdit } }));
    }
    return result;
  }

  return { submitEdit, applyEdit, undoEdit, redoEdit };
}

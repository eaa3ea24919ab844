import { router } from 'expo-router';

import { formatCount } from '@/domain/format/formatQuantity';
import { validateName } from '@/domain/names';
import type { SheetSummary } from '@/domain/sheets/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useEditSheetMutation } from '@/store/sheets/sheetEditsApi';
import { useDeleteSheetMutation, useDuplicateSheetMutation } from '@/store/sheets/sheetsApi';
import { showToast } from '@/store/toastSlice';

type TargetSheet = Pick<SheetSummary, 'id' | 'name' | 'isManualLog' | 'rowCount'>;

export type SheetActions = {
  renameSheet(sheet: TargetSheet): void;
  duplicateSheet(sheet: TargetSheet): Promise<void>;
  /** Asks for confirmation, and resolves to true if the sheet was deleted. */
  deleteSheet(sheet: TargetSheet): Promise<boolean>;
};

function describeDeletion({ rowCount, isManualLog }: TargetSheet): string {
  const loss =
    rowCount === 0
      ? 'It has no rows.'
      : `Its ${formatCount(rowCount, 'row')} and any comments will be lost. Your videos stay.`;
  return isManualLog ? `${loss} The stopwatch starts a new log when it needs one.` : loss;
}

export function useSheetActions(): SheetActions {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const [editSheet] = useEditSheetMutation();
  const [requestDuplicate] = useDuplicateSheetMutation();
  const [requestDeletion] = useDeleteSheetMutation();

  function renameSheet(sheet: TargetSheet): void {
    dialogs.showPrompt({
      title: 'Rename sheet',
      label: 'Sheet name',
      initialValue: sheet.name,
      validateText: validateName,
      onSubmit: (name) =>
        editSheet({ sheetId: sheet.id, edit: { kind: 'renameSheet', name } }).unwrap(),
    });
  }

  const [duplicateSheet] = useExclusiveAction(async (sheet: TargetSheet) => {
    // A sheet with a million cells takes seconds to copy.
    dispatch(showToast({ message: `Copying “${sheet.name}”…` }));
    const { data: copy } = await requestDuplicate(sheet.id);
    if (!copy) return;
    dispatch(
      showToast({
        kind: 'success',
        message: `Created “${copy.name}”`,
        action: { label: 'Open', onPress: () => router.navigate(`/sheet/${copy.id}`) },
      }),
    );
  });

  async function deleteSheet(sheet: TargetSheet): Promise<boolean> {
    const isConfirmed = await dialogs.showConfirmation({
      title: `Delete “${sheet.name}”?`,
      message: describeDeletion(sheet),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { error } = await requestDeletion(sheet.id);
    return error === undefined;
  }

  return { renameSheet, duplicateSheet, deleteSheet };
}

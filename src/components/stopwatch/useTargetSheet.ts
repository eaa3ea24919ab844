import { createSheetMenuItem } from '@/components/sheetPicker/createSheetMenuItem';
import { validateName } from '@/domain/names';
import { MANUAL_LOG_NAME } from '@/domain/stopwatch/stopwatchState';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { type MenuItem, useDialogs } from '@/hooks/useDialogs';
import { useCreateSheetMutation, useListSheetsQuery } from '@/store/sheets/sheetsApi';
import { selectTargetSheetId, setTargetSheet } from '@/store/stopwatch/stopwatchSlice';

type TargetSheet = {
  /** While true, neither the name nor the menu reflects the stored sheets. */
  isLoading: boolean;
  targetName: string;
  showTargetMenu(): void;
};

/** Returns the name of the sheet that the stopwatch logs to, and a menu that changes it. */
export function useTargetSheet(): TargetSheet {
  const dispatch = useAppDispatch();
  const { showMenu, showPrompt } = useDialogs();
  const { data: sheets = [], isLoading } = useListSheetsQuery();
  const [createSheet] = useCreateSheetMutation();
  const targetSheetId = useAppSelector(selectTargetSheetId);

  const manualLog = sheets.find((sheet) => sheet.isManualLog);
  const choices = [
    { name: MANUAL_LOG_NAME, rowCount: 0, isManualLog: true, ...manualLog, id: null },
    ...sheets.filter((sheet) => !sheet.isManualLog),
  ];
  const target = choices.find(({ id }) => id === targetSheetId) ?? choices[0];

  function showNewSheetPrompt(): void {
    showPrompt({
      title: 'New sheet',
      label: 'Sheet name',
      submitLabel: 'Create',
      validateText: validateName,
      async onSubmit(name) {
        const sheet = await createSheet({ name, templateId: 'lapSplits' }).unwrap();
        dispatch(setTargetSheet(sheet.id));
      },
    });
  }

  function showTargetMenu(): void {
    const sheetItems = choices.map((sheet): MenuItem => ({
      ...createSheetMenuItem(sheet),
      isSelected: sheet === target,
      onPress: () => dispatch(setTargetSheet(sheet.id)),
    }));
    showMenu({
      title: 'Log runs to',
      items: [...sheetItems, { label: 'New sheet', icon: 'add', onPress: showNewSheetPrompt }],
    });
  }

  return { isLoading, targetName: target.name, showTargetMenu };
}

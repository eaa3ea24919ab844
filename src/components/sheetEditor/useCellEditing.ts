import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, ColumnType, SheetLayout } from '@/domain/sheets/types';
import { parseCellValue } from '@/domain/sheets/values/parseCellValue';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';

import { useSaveOnLeave } from './useSaveOnLeave';
import { type SelectedCell, useSelectedCell } from './useSelectedCell';
import type { SheetEdits } from './useSheetEdits';

type Draft = {
  address: CellAddress;
  /** Null until the user types. An untouched draft is never saved. */
  text: string | null;
  /** Null unless the user chose a type. */
  type: ColumnType | null;
  /** Input is often invalid halfway, so its error stays hidden until it is submitted. */
  isSubmitted: boolean;
};

/** The state and the actions of the open cell editor. */
export type CellInput = {
  text: string | null;
  type: ColumnType;
  errorMessage: string | null;
  changeText(text: string): void;
  changeType(type: ColumnType): void;
  /** Saves and closes, or shows the error. */
  submitText(): void;
  /** Saves and moves down. After the last row it adds a row, unless the cell is blank. */
  moveToNextRow(): void;
};

export type CellEditing = {
  selection: EditTarget | null;
  cell: SelectedCell | null;
  input: CellInput | null;
  openEditor(address: CellAddress): void;
  /** Saves, closes and runs `nextAction`. For invalid text it asks, and the user may keep editing. */
  finishEditing(nextAction?: () => unknown): Promise<void>;
};

type CellEditingOptions = {
  sheet: SheetLayout;
  edits: SheetEdits;
  selection: EditTarget | null;
  onSelect(target: EditTarget): void;
};

export function useCellEditing({
  sheet,
  edits,
  onSelect,
  ...options
}: CellEditingOptions): CellEditing {
  const dialogs = useDialogs();
  const { haptics } = useServices();
  const [draft, setDraft] = useState<Draft | null>(null);
  const selection = draft?.address ?? options.selection;
  const cell = useSelectedCell(sheet, selection);

  const text = draft?.text ?? null;
  const type = draft?.type ?? cell?.type ?? 'text';
  const parseResult = parseCellValue(text ?? '', type);
  const errorMessage = parseResult.isValid ? null : parseResult.errorMessage;

  function updateDraft(changes: Partial<Draft>): void {
    setDraft((current) => current && { ...current, isSubmitted: false, ...changes });
  }

  function openEditor(address: CellAddress, chosenType: ColumnType | null = null): void {
    onSelect(address);
    setDraft({ address, text: null, type: chosenType, isSubmitted: false });
  }

  // Typing continues while the row is written. Until then the draft has no cell to be saved to.
  const [continueInNewRow, isAddingRow] = useExclusiveAction(
    async (col: number, newType: ColumnType) => {
      updateDraft({ text: '', type: newType });
      const result = await edits.applyEdit({ kind: 'insertRow' });
      if (!result?.row) return setDraft(null);
      const address = { row: result.row, col };
      onSelect(address);
      updateDraft({ address });
    },
  );

  /** Nothing waits for this write, so a failure offers the text again in a dialog. */
  async function writeText(valueType: ColumnType): Promise<void> {
    if (!cell || text === null) return;
    const edit = { kind: 'setCellValue', ...cell.address, value: text, type: valueType } as const;
    if (await edits.applyEdit(edit)) return;
    const isDiscarded = await dialogs.showConfirmation({
      title: `${cell.title} was not saved`,
      message: text.trim() === '' ? undefined : `You typed “${text}”.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Try again',
      isDestructive: true,
    });
    if (!isDiscarded) await writeText(valueType);
  }

  function saveDraft(): void {
    if (errorMessage === null && !isAddingRow) writeText(type);
  }

  function validateAndSave(): boolean {
    if (isAddingRow) return false;
    saveDraft();
    if (errorMessage === null) return true;
    haptics.playFeedback('error');
    updateDraft({ isSubmitted: true });
    return false;
  }

  /** Resolves to false if the user keeps editing. */
  async function resolveInvalidText(): Promise<boolean> {
    updateDraft({ isSubmitted: true });
    const choice = await dialogs.showChoice({
      title: `Check this ${type}`,
      message: `You typed “${text}”. ${errorMessage}`,
      choices: [
        { label: 'Save as text', value: 'saveAsText' },
        { label: 'Discard', value: 'discard', isDestructive: true },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === 'saveAsText') writeText('text');
    return choice !== null;
  }

  // Valid text takes no await, so moving to another cell keeps the field and the keyboard open.
  async function finishEditing(nextAction?: () => unknown): Promise<void> {
    if (isAddingRow) return;
    if (errorMessage !== null && !(await resolveInvalidText())) return;
    saveDraft();
    setDraft(null);
    nextAction?.();
  }

  function moveToNextRow(): void {
    if (!cell || !validateAndSave()) return;
    const { column, rowIndex, value } = cell;
    // In a time or date column, another type is an exception for one cell.
    const nextType = (column.type === 'text' && draft?.type) || null;
    if (rowIndex + 1 < sheet.rowKeys.length) {
      openEditor({ row: sheet.rowKeys[rowIndex + 1], col: column.key }, nextType);
    } else if ((text ?? value).trim() !== '') {
      continueInNewRow(column.key, nextType ?? column.type);
    } else {
      setDraft(null);
    }
  }

  function changeType(newType: ColumnType): void {
    // Choosing a type for a flagged value counts as an edit, which resolves the flag.
    const isFlagged = cell !== null && !parseCellValue(cell.value, cell.type).isValid;
    updateDraft({ type: newType, text: text ?? (isFlagged ? cell.value : null) });
  }

  useSaveOnLeave(saveDraft);
  usePreventRemove(errorMessage !== null, ({ repeat }) => finishEditing(repeat));

  const input: CellInput | null = draft && {
    text,
    type,
    errorMessage: draft.isSubmitted ? errorMessage : null,
    changeText: (newText) => updateDraft({ text: newText }),
    changeType,
    submitText: () => validateAndSave() && setDraft(null),
    moveToNextRow,
  };
  return { selection, cell, input, openEditor, finishEditing };
}

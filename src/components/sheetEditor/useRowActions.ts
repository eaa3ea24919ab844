import { formatInteger } from '@/domain/format/formatQuantity';
import { parseRowIndex } from '@/domain/grid/parseRowIndex';
import type { EditTarget } from '@/domain/sheets/edits';
import type { CellAddress, SheetLayout } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import type { SheetEdits } from './useSheetEdits';

type RowActionOptions = {
  sheet: SheetLayout;
  edits: SheetEdits;
  onSelect(target: EditTarget): void;
  onEditCell(address: CellAddress): void;
};

export type RowActions = {
  /** Inserts at `index`, or appends, and edits the first cell of the new row. */
  insertRow(index?: number): Promise<void>;
  showRowMenu(row: number): void;
  showGoToRowPrompt(): void;
};

export function useRowActions({
  sheet,
  edits,
  onSelect,
  onEditCell,
}: RowActionOptions): RowActions {
  const dialogs = useDialogs();

  const [insertRow] = useExclusiveAction(async (index?: number) => {
    const result = await edits.applyEdit({ kind: 'insertRow', index });
    if (result?.row) onEditCell({ row: result.row, col: sheet.columns[0].key });
  });

  function showRowMenu(row: number): void {
    const index = sheet.rowKeys.indexOf(row);
    const title = `Row ${index + 1}`;
    onSelect({ row, col: null });
    dialogs.showMenu({
      title,
      items: [
        { label: 'Insert row above', icon: 'arrow-up', onPress: () => insertRow(index) },
        { label: 'Insert row below', icon: 'arrow-down', onPress: () => insertRow(index + 1) },
        {
          label: 'Delete row',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => edits.applyEdit({ kind: 'deleteRow', row }, `${title} deleted`),
        },
      ],
    });
  }

  function showGoToRowPrompt(): void {
    const rowCount = sheet.rowKeys.length;
    dialogs.showPrompt({
      title: 'Go to row',
      label: 'Row number',
      submitLabel: 'Go',
      keyboardType: 'number-pad',
      validateText: (text) =>
        parseRowIndex(text, rowCount) === null
          ? `Enter a number from 1 to ${formatInteger(rowCount)}.`
          : null,
      onSubmit: (text) => {
        const index = parseRowIndex(text, rowCount);
        if (index !== null) onSelect({ row: sheet.rowKeys[index], col: null });
      },
    });
  }

  return { insertRow, showRowMenu, showGoToRowPrompt };
}

import { validateName } from '@/domain/names';
import { createColumnTitle } from '@/domain/sheets/columns';
import type { EditTarget } from '@/domain/sheets/edits';
import { assertColumnCount } from '@/domain/sheets/limits';
import {
  type Column,
  COLUMN_TYPES,
  type ColumnType,
  type SheetLayout,
  type SortDirection,
} from '@/domain/sheets/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type MenuItem, useDialogs } from '@/hooks/useDialogs';
import { showErrorToast } from '@/store/toastSlice';

import type { SheetEdits } from './useSheetEdits';
import { COLUMN_TYPE_ICONS, COLUMN_TYPE_LABELS } from '../sheetGrid/columnTypes';

const SORT_LABELS: Record<ColumnType, Record<SortDirection, string>> = {
  text: { ascending: 'A to Z', descending: 'Z to A' },
  date: { ascending: 'oldest first', descending: 'newest first' },
  time: { ascending: 'fastest first', descending: 'slowest first' },
};

type ColumnActionOptions = {
  sheet: SheetLayout;
  edits: SheetEdits;
  onSelect(target: EditTarget): void;
  onSorted(): void;
  onAdjustLayout(col: number): void;
};

export type ColumnActions = {
  /** Asks for a type and a name, and inserts at `index` or appends. */
  showNewColumnMenu(index?: number): void;
  showColumnMenu(column: Column): void;
};

function createTypeItems(
  onChoose: (type: ColumnType) => unknown,
  currentType?: ColumnType,
): MenuItem[] {
  return COLUMN_TYPES.map((type) => ({
    label: COLUMN_TYPE_LABELS[type],
    icon: COLUMN_TYPE_ICONS[type],
    isSelected: currentType && type === currentType,
    onPress: () => onChoose(type),
  }));
}

export function useColumnActions({
  sheet,
  edits,
  onSelect,
  onSorted,
  onAdjustLayout,
}: ColumnActionOptions): ColumnActions {
  const dialogs = useDialogs();
  const dispatch = useAppDispatch();

  function showNamePrompt(
    title: string,
    initialValue: string,
    onSubmit: (name: string) => unknown,
  ): void {
    dialogs.showPrompt({
      title,
      label: 'Column name',
      initialValue,
      validateText: validateName,
      onSubmit,
    });
  }

  function showNewColumnMenu(index?: number): void {
    // The limit is reported before the user chooses a type and a name.
    try {
      assertColumnCount(sheet.columns.length + 1);
    } catch (error) {
      dispatch(showErrorToast(error));
      return;
    }
    const items = createTypeItems((type) =>
      showNamePrompt(`New ${type} column`, createColumnTitle(sheet.columns), async (title) =>
        onSelect(await edits.submitEdit({ kind: 'insertColumn', index, title, type })),
      ),
    );
    dialogs.showMenu({ title: 'New column', message: 'What will it hold?', items });
  }

  function showTypeMenu(column: Column): void {
    dialogs.showMenu({
      title: 'Column type',
      message: 'A value that does not fit the new type stays as it is, and is flagged.',
      items: createTypeItems(
        (type) => edits.applyEdit({ kind: 'setColumnType', col: column.key, type }),
        column.type,
      ),
    });
  }

  function createSortItem(column: Column, direction: SortDirection): MenuItem {
    const orderLabel = SORT_LABELS[column.type][direction];
    const undoMessage = `Sorted by ${column.title}, ${orderLabel}`;
    return {
      label: `Sort ${orderLabel}`,
      icon: direction === 'ascending' ? 'arrow-up' : 'arrow-down',
      onPress: async () => {
        const edit = { kind: 'sortRows', col: column.key, direction } as const;
        if (await edits.applyEdit(edit, undoMessage)) onSorted();
      },
    };
  }

  function showColumnMenu(column: Column): void {
    const { key: col, index, title, type } = column;
    onSelect({ row: null, col });
    dialogs.showMenu({
      title,
      items: [
        createSortItem(column, 'ascending'),
        createSortItem(column, 'descending'),
        {
          label: 'Rename',
          icon: 'create-outline',
          onPress: () =>
            showNamePrompt('Rename column', title, (newTitle) =>
              edits.submitEdit({ kind: 'renameColumn', col, title: newTitle }),
            ),
        },
        {
          label: 'Change type',
          icon: COLUMN_TYPE_ICONS[type],
          onPress: () => showTypeMenu(column),
        },
        { label: 'Resize or move', icon: 'swap-horizontal', onPress: () => onAdjustLayout(col) },
        {
          label: 'Insert column left',
          icon: 'arrow-back',
          onPress: () => showNewColumnMenu(index),
        },
        {
          label: 'Insert column right',
          icon: 'arrow-forward',
          onPress: () => showNewColumnMenu(index + 1),
        },
        {
          label: 'Delete column',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => edits.applyEdit({ kind: 'deleteColumn', col }, `“${title}” deleted`),
        },
      ],
    });
  }

  return { showNewColumnMenu, showColumnMenu };
}

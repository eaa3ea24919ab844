import { COLUMN_TYPE_ICONS } from '@/components/sheetGrid/columnTypes';
import { getNameKey } from '@/domain/names';
import type { ColumnTarget } from '@/domain/results/types';
import type { Column } from '@/domain/sheets/types';
import { type MenuItem, useDialogs } from '@/hooks/useDialogs';

/** A menu is not virtualized, so further columns are found by title. */
const MAX_LISTED_COLUMN_COUNT = 40;

type ColumnTargetMenu = {
  title: string;
  columns: readonly Column[];
  selectedTarget: ColumnTarget | undefined;
  canSkip: boolean;
  onSelect(target: ColumnTarget): void;
};

/** Returns a function that shows the targets that one field of a result can be saved to. */
export function useColumnTargetMenu(): (menu: ColumnTargetMenu) => void {
  const { showMenu, showPrompt } = useDialogs();

  function showColumnSearch(menu: ColumnTargetMenu): void {
    const findColumns = (query: string): Column[] =>
      menu.columns.filter(({ title }) => getNameKey(title).includes(getNameKey(query)));
    showPrompt({
      title: 'Find a column',
      label: 'Column name',
      submitLabel: 'Find',
      validateText: (query) => (findColumns(query).length > 0 ? null : 'No column has that name.'),
      onSubmit: (query) => showTargetMenu({ ...menu, columns: findColumns(query) }),
    });
  }

  function showTargetMenu(menu: ColumnTargetMenu): void {
    const { title, columns, selectedTarget, canSkip, onSelect } = menu;

    function createItem(target: ColumnTarget, label: string, icon: MenuItem['icon']): MenuItem {
      return {
        label,
        icon,
        isSelected: target === selectedTarget,
        onPress: () => onSelect(target),
      };
    }

    const items = [createItem('new', 'New column', 'add')];
    if (canSkip) items.push(createItem('skip', 'Skip', 'remove-circle-outline'));
    if (columns.length > MAX_LISTED_COLUMN_COUNT) {
      items.push({ label: 'Find a column', icon: 'search', onPress: () => showColumnSearch(menu) });
    }
    for (const column of columns.slice(0, MAX_LISTED_COLUMN_COUNT)) {
      items.push(createItem(column.key, column.title, COLUMN_TYPE_ICONS[column.type]));
    }
    showMenu({ title, items });
  }

  return showTargetMenu;
}

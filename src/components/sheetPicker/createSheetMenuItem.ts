import { formatCount } from '@/domain/format/formatQuantity';
import type { SheetSummary } from '@/domain/sheets/types';
import type { MenuItem } from '@/hooks/useDialogs';

export function createSheetMenuItem(
  sheet: Pick<SheetSummary, 'name' | 'rowCount' | 'isManualLog'>,
): Pick<MenuItem, 'label' | 'description' | 'icon'> {
  return {
    label: sheet.name,
    description: formatCount(sheet.rowCount, 'row'),
    icon: sheet.isManualLog ? 'stopwatch-outline' : 'grid-outline',
  };
}

import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useSheetActions } from '@/components/sheets/useSheetActions';
import { formatCount } from '@/domain/format/formatQuantity';
import type { SheetLayout } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useGoBack } from '@/hooks/useGoBack';

import type { CellEditing } from './useCellEditing';
import { ExportCsvButton } from '../csvExport/ExportCsvButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export type HeaderHandlers = Pick<CellEditing, 'finishEditing'> & {
  onFind(): void;
  onGoToRow(): void;
  onAddColumn(): void;
  onPinFirstColumn(isPinned: boolean): void;
};

type SheetHeaderProps = HeaderHandlers & { sheet: SheetLayout };

export const SheetHeader = memo(function SheetHeader({
  sheet,
  finishEditing,
  onFind,
  onGoToRow,
  onAddColumn,
  onPinFirstColumn,
}: SheetHeaderProps): ReactNode {
  const dialogs = useDialogs();
  const goBack = useGoBack('/sheets');
  const { renameSheet, duplicateSheet, deleteSheet } = useSheetActions();
  const rowCount = sheet.rowKeys.length;

  function showSheetMenu(): void {
    const summary = { ...sheet, rowCount };
    const isPinned = sheet.isFirstColumnPinned;
    dialogs.showMenu({
      title: sheet.name,
      items: [
        {
          label: 'Go to row',
          icon: 'locate-outline',
          isDisabled: rowCount === 0,
          onPress: onGoToRow,
        },
        { label: 'Add column', icon: 'add', onPress: onAddColumn },
        {
          label: isPinned ? 'Unpin first column' : 'Pin first column',
          icon: 'pin-outline',
          onPress: () => onPinFirstColumn(!isPinned),
        },
        { label: 'Rename sheet', icon: 'create-outline', onPress: () => renameSheet(summary) },
        { label: 'Duplicate sheet', icon: 'copy-outline', onPress: () => duplicateSheet(summary) },
        {
          label: 'Delete sheet',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: async () => (await deleteSheet(summary)) && goBack(),
        },
      ],
    });
  }

  return (
    <ScreenHeader
      title={sheet.name}
      subtitle={`${formatCount(rowCount, 'row')} · ${formatCount(sheet.columns.length, 'column')}`}
      onBack={goBack}
    >
      <IconButton icon="search" label="Find" testID="find" onPress={() => finishEditing(onFind)} />
      <IconButton
        icon="trending-up"
        label="Trends"
        testID="open-trends"
        onPress={() => finishEditing(() => router.navigate(`/sheet/${sheet.id}/trends`))}
      />
      <ExportCsvButton sheetId={sheet.id} finishEditing={finishEditing} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Sheet options"
        testID="sheet-menu"
        onPress={() => finishEditing(showSheetMenu)}
      />
    </ScreenHeader>
  );
});

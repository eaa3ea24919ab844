import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format/formatQuantity';
import type { SheetLayout } from '@/domain/sheets/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useGoBack } from '@/hooks/useGoBack';
import { useSheetActions } from '@/hooks/useSheetActions';

import type { SheetEditorController } from './useSheetEditor';
import { ExportCsvButton } from '../csvExport/ExportCsvButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

type SheetHeaderProps = { sheet: SheetLayout; editor: SheetEditorController };

export function SheetHeader({ sheet, editor }: SheetHeaderProps): ReactNode {
  const dialogs = useDialogs();
  const goBack = useGoBack('/sheets');
  const { renameSheet, duplicateSheet, deleteSheet } = useSheetActions();
  const { finishEditing } = editor.cellEditing;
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
          onPress: editor.showGoToRowPrompt,
        },
        { label: 'Add column', icon: 'add', onPress: editor.gridHandlers.onAddColumn },
        {
          label: isPinned ? 'Unpin first column' : 'Pin first column',
          icon: 'pin-outline',
          onPress: () =>
            editor.edits.applyEdit({ kind: 'setFirstColumnPinned', isPinned: !isPinned }),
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
      <IconButton
        icon="search"
        label="Find"
        testID="find"
        onPress={() => finishEditing(() => editor.find.setText(''))}
      />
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
}

import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NewSheetPanel } from '@/components/sheets/NewSheetPanel';
import { NoSheetsState } from '@/components/sheets/NoSheetsState';
import { SheetList } from '@/components/sheets/SheetList';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Overlay } from '@/components/ui/Overlay';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useListSheetsQuery } from '@/store/sheets/sheetsApi';

export function SheetsScreen(): ReactNode {
  // The screen stays mounted under the editor, where each edit would reload the list.
  const { data: sheets, error, refetch } = useListSheetsQuery(undefined, { skip: !useIsFocused() });
  const { stateStyle } = useTabBarLayout();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const sheetNames = sheets?.map((sheet) => sheet.name) ?? [];
  const hasSheets = sheetNames.length > 0;

  function openCreatedSheet(sheetId: string): void {
    setIsPanelOpen(false);
    router.navigate(`/sheet/${sheetId}`);
  }

  function renderContent(): ReactNode {
    if (error)
      return (
        <ErrorState
          title="Could not load sheets"
          error={error}
          onRetry={refetch}
          style={stateStyle}
        />
      );
    if (!sheets) return <LoadingState />;
    if (!hasSheets) return <NoSheetsState onCreate={() => setIsPanelOpen(true)} />;
    return <SheetList sheets={sheets} />;
  }

  const newSheetButton = (
    <IconButton
      icon="add"
      label="New sheet"
      variant="filled"
      testID="new-sheet"
      onPress={() => setIsPanelOpen(true)}
    />
  );

  return (
    <TabScreen title="Sheets" action={hasSheets && newSheetButton}>
      {renderContent()}
      {isPanelOpen && (
        <Overlay>
          <NewSheetPanel
            existingNames={sheetNames}
            onCreated={openCreatedSheet}
            onClose={() => setIsPanelOpen(false)}
          />
        </Overlay>
      )}
    </TabScreen>
  );
}

import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePremiumGate } from '@/hooks/usePremiumGate';

import { CsvExportPanel } from './CsvExportPanel';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';

export function ExportCsvButton({ sheetId }: { sheetId: string }): ReactNode {
  const runWithAccess = usePremiumGate();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function openPanel(): void {
    Keyboard.dismiss();
    runWithAccess({ feature: 'csvExport' }, () => setIsPanelOpen(true));
  }

  return (
    <>
      <IconButton icon="share-outline" label="Export CSV" testID="export-csv" onPress={openPanel} />
      {isPanelOpen && (
        <Overlay>
          <CsvExportPanel sheetId={sheetId} onClose={() => setIsPanelOpen(false)} />
        </Overlay>
      )}
    </>
  );
}

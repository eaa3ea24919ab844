import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePremiumGate } from '@/components/premium/usePremiumGate';

import { CsvExportPanel } from './CsvExportPanel';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';

type ExportCsvButtonProps = {
  sheetId: string;
  /** Saves a value that is being typed, so that it is exported, and then calls `onFinished`. */
  finishEditing(onFinished: () => void): unknown;
};

export function ExportCsvButton({ sheetId, finishEditing }: ExportCsvButtonProps): ReactNode {
  const runWithAccess = usePremiumGate();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function openPanel(): void {
    Keyboard.dismiss();
    runWithAccess({ feature: 'csvExport' }, () => setIsPanelOpen(true));
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Export CSV"
        testID="export-csv"
        onPress={() => finishEditing(openPanel)}
      />
      {isPanelOpen && (
        <Overlay>
          <CsvExportPanel sheetId={sheetId} onClose={() => setIsPanelOpen(false)} />
        </Overlay>
      )}
    </>
  );
}

import { useEffect, useRef, useState } from 'react';

import type { CsvFormat } from '@/domain/csv/csvFormat';
import { findUserMessage } from '@/domain/errors';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { exportSheetCsv } from '@/store/csvExport/exportSheetCsv';

const FAILURE_MESSAGE = 'The sheet could not be exported. Check your free storage and try again.';

type CsvExport = {
  isExporting: boolean;
  exportedRowCount: number;
  errorMessage: string | null;
  startExport(format: CsvFormat): Promise<void>;
  cancelExport(): void;
};

/** Calls `onShared` when the share sheet closes. Unmounting cancels a running export. */
export function useCsvExport(sheetId: string, onShared: () => void): CsvExport {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController>(null);
  const [exportedRowCount, setExportedRowCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [startExport, isExporting] = useExclusiveAction(async (format: CsvFormat) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setExportedRowCount(0);
    setErrorMessage(null);
    try {
      await dispatch(exportSheetCsv({ sheetId, format, signal, onProgress: setExportedRowCount }));
      if (!signal.aborted) onShared();
    } catch (error) {
      setErrorMessage(findUserMessage(error) ?? FAILURE_MESSAGE);
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isExporting,
    exportedRowCount,
    errorMessage,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}

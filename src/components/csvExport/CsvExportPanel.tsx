import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type DecimalMark, formatTimeField } from '@/domain/csv/csvFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectSettings } from '@/store/settings/settingsSlice';
import { updateSettings } from '@/store/settings/settingsThunks';
import { useGetSheetQuery } from '@/store/sheets/sheetsApi';
import { spacing } from '@/theme';

import { CsvExportProgress } from './CsvExportProgress';
import { useCsvExport } from './useCsvExport';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { RadioRow } from '../ui/RadioRow';
import { SectionLabel } from '../ui/SectionLabel';

const EXAMPLE_TIME_MS = 62_340;

const TIME_FORMAT_OPTIONS = [
  { timeFormat: 'display', title: 'As displayed', description: 'Easy to read' },
  { timeFormat: 'seconds', title: 'Plain seconds', description: 'For sums and charts' },
] as const;

const SEPARATOR_DESCRIPTIONS: Record<DecimalMark, string> = {
  '.': 'commas between columns and a decimal point',
  ',': 'semicolons between columns and a decimal comma',
};

export function CsvExportPanel({
  sheetId,
  onClose,
}: {
  sheetId: string;
  onClose(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const decimalMark = useServices().locale.getDecimalMark();
  const { csvTimeFormat } = useAppSelector(selectSettings);
  const rowCount = useGetSheetQuery(sheetId).data?.rowKeys.length ?? 0;
  const csvExport = useCsvExport(sheetId, onClose);

  const footer = csvExport.isExporting ? (
    <CsvExportProgress
      exportedRowCount={csvExport.exportedRowCount}
      rowCount={rowCount}
      onCancel={csvExport.cancelExport}
    />
  ) : (
    <>
      {csvExport.errorMessage !== null && <Notice kind="error" message={csvExport.errorMessage} />}
      <Button
        label="Share CSV"
        icon="share-outline"
        testID="share-csv"
        onPress={() => csvExport.startExport({ decimalMark, timeFormat: csvTimeFormat })}
      />
    </>
  );

  return (
    <BottomSheet title="Export CSV" testID="csv-export-panel" onClose={onClose} footer={footer}>
      <SectionLabel style={styles.heading}>Times</SectionLabel>
      <ListGroup role="radiogroup" aria-label="Times">
        {TIME_FORMAT_OPTIONS.map(({ timeFormat, ...labels }) => (
          <RadioRow
            key={timeFormat}
            {...labels}
            value={formatTimeField(EXAMPLE_TIME_MS, { decimalMark, timeFormat })}
            testID={`time-format-${timeFormat}`}
            isSelected={timeFormat === csvTimeFormat}
            disabled={csvExport.isExporting}
            onPress={() => dispatch(updateSettings({ csvTimeFormat: timeFormat }))}
          />
        ))}
      </ListGroup>
      <AppText variant="label" color="onSurfaceMuted" style={styles.note}>
        {`To match your phone’s region, the file has ${SEPARATOR_DESCRIPTIONS[decimalMark]}. Comments get a column of their own.`}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 0 },
  note: { marginTop: spacing.md },
});

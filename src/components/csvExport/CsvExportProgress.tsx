import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@/domain/format/formatQuantity';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

type CsvExportProgressProps = { exportedRowCount: number; rowCount: number; onCancel(): void };

export function CsvExportProgress({
  exportedRowCount,
  rowCount,
  onCancel,
}: CsvExportProgressProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label" color="onSurfaceSecondary" style={styles.count}>
          {`${formatInteger(exportedRowCount)} of ${formatCount(rowCount, 'row')}`}
        </AppText>
        <ProgressBar label="Exporting" progress={exportedRowCount / Math.max(rowCount, 1)} />
      </View>
      <Button
        label="Cancel"
        variant="secondary"
        testID="cancel-export"
        onPress={() => onCancel()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  count: { fontVariant: ['tabular-nums'] },
});

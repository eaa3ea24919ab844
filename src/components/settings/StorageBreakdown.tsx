import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, formatCount } from '@/domain/format/formatQuantity';
import type { StorageUsage } from '@/store/storage/storageApi';
import { radii, seriesColors, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function StorageBreakdown({ usage }: { usage: StorageUsage }): ReactNode {
  const categories = [
    { title: formatCount(usage.clipCount, 'video'), sizeBytes: usage.clipBytes },
    { title: 'Sheets and marks', sizeBytes: usage.databaseBytes },
    { title: 'Thumbnails and other files', sizeBytes: usage.otherBytes },
  ];
  return (
    <View style={styles.breakdown}>
      <View accessible>
        <AppText variant="timeDisplay">{formatBytes(usage.totalBytes)}</AppText>
        <AppText variant="label" color="onSurfaceMuted">
          {formatBytes(usage.freeBytes)} free on this phone
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {categories.map(
          ({ title, sizeBytes }, index) =>
            sizeBytes > 0 && (
              <View
                key={title}
                style={[styles.segment, { flex: sizeBytes, backgroundColor: seriesColors[index] }]}
              />
            ),
        )}
      </View>
      <ListGroup>
        {categories.map(({ title, sizeBytes }, index) => (
          <ListRow
            key={title}
            title={title}
            value={formatBytes(sizeBytes)}
            trailing={<View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.lg },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});

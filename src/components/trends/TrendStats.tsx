import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '@/domain/format/formatQuantity';
import { formatTime } from '@/domain/format/formatTime';
import type { TrendSummary } from '@/domain/trends/statistics';
import { spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function StatCard({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card accessible aria-label={`${label}, ${value}`} style={styles.card}>
      <AppText variant="caption" color="onSurfaceMuted">
        {label}
      </AppText>
      <AppText variant="timeLarge">{value}</AppText>
    </Card>
  );
}

export function TrendStats({ summary }: { summary: TrendSummary }): ReactNode {
  return (
    <View style={styles.row}>
      <StatCard label="Latest" value={formatTime(summary.latest.timeMs)} />
      <StatCard label="Average" value={formatTime(summary.averageMs)} />
      <StatCard label="Runs" value={formatInteger(summary.count)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 10 },
  card: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
